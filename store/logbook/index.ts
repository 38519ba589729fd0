export * from './diveReport';
export * from './dives';
export * from './import/importDives';
export {listRefusedDives} from './import/refusedDives';
export * from './selectors';
export {
  importDismissed,
  importSteps,
  type DiveImport,
  type RefusedDive,
} from './slice';
export * from './useLoad';
