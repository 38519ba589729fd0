export * from './conversation';
export * from './frames';
export * from './gatt';
export * from './ids';
export * from './reading';
