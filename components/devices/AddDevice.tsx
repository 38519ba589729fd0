import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
import {AppText, Button, LinkRow, LiveText, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {RadioBanner} from './RadioBanner';

export const AddDevice = ({
  navigation,
}: ScreenProps<'AddDevice'>): ReactElement => {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const dispatch = useAppDispatch();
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
      if ((await pairing.run(address)).ok && navigation.isFocused()) {
        navigation.goBack();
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
    <Page>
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
    </Page>
  );
};
