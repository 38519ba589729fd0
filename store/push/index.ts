export * from './saga';
export * from './selectors';
export {
  pushCancelled,
  warningsAccepted,
  type PushOrder,
  type PushRun,
} from './slice';
