export * from './Photo';
export * from './PhotoPicker';
export * from './PhotoStrip';
