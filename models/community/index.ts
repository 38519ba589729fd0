export * from './benefits';
export * from './limits';
export * from './people';
export * from './posts';
