import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Platform} from 'react-native';
import type {FailureCode, RadioState} from '../../models';
import {
  selectRadio,
  useAppDispatch,
  useAppSelector,
  watchRadio,
} from '../../store';
import {Button, FailureBanner} from '../generic';

/** A browser has no such settings. */
export const PermissionButton = (): ReactElement | null => {
  const {t} = useTranslation();
  return Platform.OS === 'web' ? null : (
    <Button
      kind="danger"
      label={t('devices.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
};

const radioFailures: Partial<Record<RadioState, FailureCode>> = {
  off: 'bluetoothOff',
  denied: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** What is wrong with Bluetooth, or else the given failure. */
export const RadioBanner = ({
  failure,
}: {
  failure?: FailureCode | null;
}): ReactElement => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(watchRadio());
  }, [dispatch]);
  const shown = radioFailures[useAppSelector(selectRadio)] ?? failure;
  return (
    <FailureBanner failure={shown}>
      {shown === 'permissionDenied' && <PermissionButton />}
    </FailureBanner>
  );
};
