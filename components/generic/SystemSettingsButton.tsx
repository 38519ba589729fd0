import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import {Button} from './Button';

/** For a refused permission. A browser has no such settings. */
export const SystemSettingsButton = (): ReactElement | null => {
  const {t} = useTranslation();
  return Platform.OS === 'web' ? null : (
    <Button
      kind="danger"
      label={t('devices.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
};
