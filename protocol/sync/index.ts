export * from './fields';
export * from './merge';
export * from './privacy';
export * from './samples';
export * from './stamps';
