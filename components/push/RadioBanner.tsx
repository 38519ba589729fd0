import {useEffect, type ReactElement} from 'react';
import {radioFailures, type FailureCode} from '../../models';
import {
  selectRadio,
  useAppDispatch,
  useAppSelector,
  watchRadio,
} from '../../store';
import {FailureBanner, SystemSettingsButton} from '../generic';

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
