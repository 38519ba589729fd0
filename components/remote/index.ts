export * from './ConfirmRequest';
export * from './Paging';
export * from './Remote';
export * from './queries';
export {useRefetchOnReturn as useFresh} from './queries';
