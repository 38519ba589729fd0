export * from './saga';
export * from './selectors';
export {scanStopped, type LinkPhase} from './slice';
