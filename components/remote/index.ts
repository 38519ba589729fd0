export * from './Paging';
export * from './Remote';
export * from './useRefetchOnReturn';
