import {useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Coordinates} from '../../models';
import {radius, themed} from '../../stylesheets';
import {useFormat} from '../format';
import {Button, LiveText} from '../generic';
import {DrawnMap} from './DrawnMap';
import {lacksMapKey, SystemMap} from './SystemMap';
import type {Pin} from './types';
import {useDegrees} from './useDegrees';
import {boundsOf, roundPosition} from './viewport';

type Props = {
  value: Coordinates | null;
  onChange: (position: Coordinates) => void;
  pins?: Pin[];
  onPinPress?: (pin: Pin) => void;
};

const noPins: Pin[] = [];
const Surface = lacksMapKey ? DrawnMap : SystemMap;

export const PositionPicker = ({
  value,
  onChange,
  pins = noPins,
  onPinPress,
}: Props): ReactElement => {
  const {t} = useFormat();
  const styles = useStyles();
  const degrees = useDegrees();
  const centre = useRef<Coordinates | null>(null);
  const choose = (position: Coordinates): void =>
    onChange(roundPosition(position));
  return (
    <View style={styles.picker}>
      <View style={styles.frame}>
        <Surface
          pins={pins}
          onPinPress={onPinPress ?? choose}
          chosen={value}
          onChoose={choose}
          onCentreChange={position => {
            centre.current = position;
          }}
        />
      </View>
      <LiveText kind="small">
        {value
          ? t('map.chosen', {
              latitude: degrees.lat(value.lat),
              longitude: degrees.lng(value.lng),
            })
          : t('map.choose')}
      </LiveText>
      <Button
        kind="quiet"
        icon="pin"
        label={t('map.useCentre')}
        onPress={() => choose(centre.current ?? value ?? boundsOf(pins).centre)}
      />
    </View>
  );
};

const useStyles = themed(palette => ({
  picker: {gap: 4},
  frame: {
    height: 280,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outline,
  },
}));
