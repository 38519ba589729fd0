export * from './codecs';
export * from './DateField';
export * from './draft';
export * from './fields';
export * from './FormScreen';
export * from './ParsedField';
export * from './useEditForm';
export * from './useLeaveGuard';
