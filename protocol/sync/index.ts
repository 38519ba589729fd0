export * from './fields';
export * from './merge';
export * from './samples';
