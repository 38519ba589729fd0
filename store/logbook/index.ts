export * from './dives';
export * from './guestDives';
export * from './importDives';
export * from './selectors';
export {importDismissed, importSteps, type DiveImport} from './slice';
