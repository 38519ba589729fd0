export * from './deviceName';
export * from './diveText';
export * from './format';
export * from './FormatProvider';
export * from './profileText';
export * from './settingText';
export * from './useFormat';
