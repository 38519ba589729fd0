import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {advertises, type Advert} from '../../models';
import {
  pairComputer,
  scanForComputers,
  scanStopped,
  selectPairedDevices,
  selectRadio,
  selectScan,
  useAppDispatch,
  useAppSelector,
  useCommand,
} from '../../store';
import {layout, usePalette} from '../../stylesheets';
import {useFormat} from '../format';
import {AppText, Button, LinkRow, LiveText} from '../generic';
import {useAppNavigation} from '../navigation';
import {RadioBanner} from './RadioBanner';

/** Looks for computers while it is shown, and pairs the one that is tapped. */
export const NearbyComputers = ({
  onPaired,
}: {
  onPaired: (deviceId: string) => void;
}): ReactElement => {
  const {t} = useFormat();
  const {accent} = usePalette();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {running, found, failure} = useAppSelector(selectScan);
  const radioUsable = useAppSelector(state =>
    ['on', 'unknown'].includes(selectRadio(state)),
  );
  const paired = useAppSelector(selectPairedDevices);
  const pairing = useCommand(pairComputer);
  const [chosen, setChosen] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (radioUsable) {
        dispatch(scanForComputers());
      }
      return () => dispatch(scanStopped());
    }, [dispatch, radioUsable]),
  );

  const pair = async ({address}: Advert): Promise<void> => {
    if (!pairing.busy) {
      setChosen(address);
      const result = await pairing.run(address);
      if (result.ok && navigation.isFocused()) {
        onPaired(result.value);
      }
    }
  };
  const stateOf = (advert: Advert): 'pairing' | 'paired' | 'tapToPair' => {
    if (pairing.busy && chosen === advert.address) {
      return 'pairing';
    }
    return paired.some(device => advertises(advert, device.serial))
      ? 'paired'
      : 'tapToPair';
  };

  return (
    <>
      <RadioBanner failure={failure ?? pairing.failure} />
      <AppText>{t('devices.scan.hint')}</AppText>
      <View>
        {found.map(advert => (
          <LinkRow
            key={advert.address}
            icon="bluetooth"
            title={advert.name}
            onPress={() => pair(advert)}>
            <LiveText kind="small">
              {t(`devices.scan.${stateOf(advert)}`)}
            </LiveText>
          </LinkRow>
        ))}
      </View>
      {running ? (
        <View style={layout.row}>
          <ActivityIndicator color={accent} aria-hidden />
          <AppText colour="muted" style={layout.fill}>
            {t('devices.scan.running')}
          </AppText>
        </View>
      ) : (
        <Button
          icon="sync"
          label={t('devices.scan.again')}
          onPress={() => dispatch(scanForComputers())}
        />
      )}
    </>
  );
};
