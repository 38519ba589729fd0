export * from './saga';
export * from './selectors';
export {pushCancelled, warningsAccepted, type PushRun} from './slice';
