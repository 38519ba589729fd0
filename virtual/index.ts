export * from './computer';
export * from './link';
export * from './models';
export * from './wire';
