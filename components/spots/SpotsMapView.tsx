import {useMemo, type ReactElement} from 'react';
import {useFormat} from '../format';
import {Button, Loading, Note} from '../generic';
import {PinMap} from '../map';
import type {ScreenProps} from '../navigation/routes';
import {asPins} from '../places/useSpotPins';
import {OnlinePage, QueryStatus, usePlaces} from '../remote';

export const SpotsMapView = ({
  navigation,
}: ScreenProps<'SpotsMap'>): ReactElement => {
  const {t} = useFormat();
  const spots = usePlaces('spot');
  const shops = usePlaces('shop');
  const pins = useMemo(
    () => [
      ...asPins('spot', spots.currentData),
      ...asPins('shop', shops.currentData),
    ],
    [spots.currentData, shops.currentData],
  );
  const loaded = [spots, shops].every(
    query => query.currentData || query.error,
  );
  return (
    <OnlinePage
      list={loaded}
      footer={
        <>
          {loaded && <QueryStatus query={spots.error ? spots : shops} />}
          {spots.currentData?.length === 0 && (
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
    </OnlinePage>
  );
};
