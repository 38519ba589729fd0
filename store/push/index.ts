export * from './saga';
export * from './selectors';
export {
  pushCancelled,
  pushConfirmed,
  type PushOrder,
  type PushRequest,
  type PushRun,
} from './slice';
