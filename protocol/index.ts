export * from './agreedReading';
export * from './deviceClient';
export * from './frames';
export * from './gatt';
export * from './ids';
export * from './reading';
