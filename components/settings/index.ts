export * from './settingDraft';
export * from './SettingsForm';
export * from './useSetupEditor';
