import {useEffect, type ReactElement} from 'react';
import type {FailureCode, RadioState} from '../../models';
import {
  selectRadio,
  useAppDispatch,
  useAppSelector,
  watchRadio,
} from '../../store';
import {FailureBanner, SystemSettingsButton} from '../generic';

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
      {shown === 'permissionDenied' && <SystemSettingsButton />}
    </FailureBanner>
  );
};
