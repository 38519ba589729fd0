import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Place, PlaceKind} from '../../models';
import {LinkRow, Sheet} from '../generic';
import {PinMap} from '../map';
import {useDegrees} from '../map/useDegrees';
import {asPins} from './useSpotPins';

type Props = {kind: PlaceKind; place: Place};

/** Where a spot or a shop lies. A tap shows it on the map. */
export const PositionRow = ({kind, place}: Props): ReactElement => {
  const degrees = useDegrees();
  const [open, setOpen] = useState(false);
  const pins = useMemo(() => asPins(kind, [place]), [kind, place]);
  const close = () => setOpen(false);
  return (
    <>
      <LinkRow
        icon="pin"
        title={degrees.position(place)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={place.name} onClose={close}>
          <View style={styles.map}>
            <PinMap pins={pins} onPinPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({map: {height: 360}});
