export {syncNow} from './now';
export * from './selectors';
