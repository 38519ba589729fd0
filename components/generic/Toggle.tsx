import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout, themed} from '../../stylesheets';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  spoken?: string;
};

/** The whole row is the switch, for a gloved or wet thumb. */
export const Toggle = ({
  label,
  value,
  onChange,
  spoken,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={spoken ?? label}
      onPress={() => onChange(!value)}
      style={layout.row}>
      <AppText colour="accent" style={layout.fill}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
};

const useStyles = themed(palette => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: palette.brand,
    borderColor: palette.accent,
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: palette.outline,
  },
  knobOn: {backgroundColor: palette.onBrand},
}));
