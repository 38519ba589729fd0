export * from './benefits';
export * from './maker';
export * from './people';
export * from './posts';
