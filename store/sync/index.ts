export {syncNow} from './now';
export * from './selectors';
export {syncRequested} from './slice';
