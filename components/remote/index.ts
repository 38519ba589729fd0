export * from './ConfirmRequest';
export * from './Paging';
export * from './Remote';
export * from './queries';
