import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlacesQuery} from '../../store';
import {Button, Loading, Note, Page} from '../generic';
import {PinMap} from '../map';
import type {ScreenProps} from '../navigation/routes';
import {asPins} from '../places/useSpotPins';
import {QueryStatus, useFresh} from '../remote';

export const SpotsMapView = ({
  navigation,
}: ScreenProps<'SpotsMap'>): ReactElement => {
  const {t} = useTranslation();
  const spots = useFresh(usePlacesQuery('spot'));
  const shops = useFresh(usePlacesQuery('shop'));
  const pins = useMemo(
    () => [...asPins('spot', spots.data), ...asPins('shop', shops.data)],
    [spots.data, shops.data],
  );
  const loaded = !spots.isLoading && !shops.isLoading;
  const status = {
    ...(shops.isSuccess ? spots : shops),
    refetch: () => [spots.refetch(), shops.refetch()],
  };
  return (
    <Page
      list={loaded}
      footer={
        <>
          {loaded && <QueryStatus query={status} />}
          {spots.data?.length === 0 && (
            <Note tone="info" text={t('spots.none')} />
          )}
          <Button
            kind="main"
            icon="plus"
            label={t('spots.add')}
            onPress={() => navigation.push('SpotEditor')}
          />
        </>
      }>
      {loaded ? (
        <PinMap
          pins={pins}
          onPinPress={({kind, id}) =>
            kind === 'spot'
              ? navigation.push('Spot', {spotId: id})
              : navigation.push('Person', {userId: id})
          }
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
};
