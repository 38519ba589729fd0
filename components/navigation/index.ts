export * from './routes';
export * from './Stack';
export * from './useCloseWhen';
