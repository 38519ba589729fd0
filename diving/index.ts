export * from './computer';
export * from './gases';
export * from './input';
export * from './logbook';
