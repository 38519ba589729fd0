import type {ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {useFormat} from '../format/useFormat';
import {Button} from './Button';

/** For a refused permission. A browser has no such settings. */
export const SystemSettingsButton = (): ReactElement | null => {
  const {t} = useFormat();
  return Platform.OS === 'web' ? null : (
    <Button
      kind="danger"
      label={t('devices.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
};
