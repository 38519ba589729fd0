export * from './routes';
export * from './Stack';
