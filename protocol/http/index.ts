export * from './account';
export * from './community';
export * from './media';
export * from './route';
export * from './sync';
