export * from './days';
export * from './foldText';
export * from './typedNumber';
export * from './typedShop';
export * from './units';
