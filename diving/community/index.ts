export * from './achievements';
export * from './benefits';
export * from './shippedTips';
export * from './spots';
export * from './tipRanking';
