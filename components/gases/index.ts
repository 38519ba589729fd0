export * from './findingText';
export * from './Findings';
export * from './gasDraft';
export * from './GasList';
export * from './groupFindings';
export * from './MixFields';
export * from './WorstWarning';
