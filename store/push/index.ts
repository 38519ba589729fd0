export * from './saga';
export * from './selectors';
export {
  pushCancelled,
  pushConfirmed,
  type PushOrder,
  type PushQuestion,
  type PushRun,
} from './slice';
