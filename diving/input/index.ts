export * from './foldText';
export * from './typedDate';
export * from './typedNumber';
export * from './typedShop';
export * from './units';
