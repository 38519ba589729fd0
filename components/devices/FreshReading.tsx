import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  readComputer,
  selectComputerState,
  selectLinkFailure,
  selectLinkPhase,
  selectRadio,
  useAppSelector,
  useCommand,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {Banner, Button} from '../generic';
import {RadioBanner} from '../push/RadioBanner';

const retryMs = 10_000;

/** Reads the computer as its screen opens, and again for as long as it is away or diving. */
export const FreshReading = ({deviceId}: {deviceId: string}): ReactElement => {
  const {t} = useFormat();
  const {run, busy} = useCommand(readComputer);
  const failure = useAppSelector(state => selectLinkFailure(state, deviceId));
  const diving =
    useAppSelector(
      state =>
        selectComputerState(state, deviceId).contents?.reading.diveInProgress,
    ) && !failure;
  const searching = useAppSelector(
    state => selectLinkPhase(state, deviceId) === 'scanning',
  );
  // Asking again for a permission that was refused would only nag.
  const waiting =
    useIsFocused() &&
    !busy &&
    (diving || failure === 'notFound' || failure === 'bluetoothOff');

  useEffect(() => {
    run(deviceId);
  }, [deviceId, run]);
  useEffect(() => {
    if (waiting) {
      const timer = setTimeout(() => run(deviceId), retryMs);
      return () => clearTimeout(timer);
    }
  }, [deviceId, run, waiting]);

  const radioOn = useAppSelector(selectRadio) === 'on';
  return (
    <View style={layout.tight}>
      <RadioBanner
        failure={failure === 'bluetoothOff' && radioOn ? null : failure}
      />
      {diving && <Banner tone="caution" text={t('devices.diving')} />}
      <Button
        kind="quiet"
        icon="sync"
        label={t(
          !busy
            ? 'devices.readAgain'
            : searching
              ? 'devices.searching'
              : 'devices.reading',
        )}
        busy={busy}
        onPress={() => run(deviceId)}
      />
    </View>
  );
};
