import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  readComputer,
  selectComputerState,
  selectLinkPhase,
  useAppSelector,
  useCommand,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Banner, IconButton} from '../generic';
import {RadioBanner} from './RadioBanner';

/** Reads the computer as its screen opens, and says how old the figures shown are. */
export const FreshReading = ({deviceId}: {deviceId: string}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {run, busy, failure} = useCommand(readComputer);
  const {readAt, reading} = useAppSelector(state =>
    selectComputerState(state, deviceId),
  );
  const searching = useAppSelector(
    state => selectLinkPhase(state, deviceId) === 'scanning',
  );
  useEffect(() => {
    run(deviceId);
  }, [deviceId, run]);
  return (
    <View style={layout.tight}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText kind="small">
            {readAt
              ? t('devices.readAt', {when: format.dateTime(readAt)})
              : t('push.notReadYet')}
          </AppText>
          {busy && (
            <AppText kind="label">
              {t(searching ? 'devices.searching' : 'devices.reading')}
            </AppText>
          )}
        </View>
        <IconButton
          icon="sync"
          label={t('devices.readAgain')}
          disabled={busy}
          onPress={() => run(deviceId)}
        />
      </View>
      <RadioBanner failure={failure} />
      {reading?.diveInProgress && (
        <Banner tone="caution" text={t('devices.diving')} />
      )}
    </View>
  );
};
