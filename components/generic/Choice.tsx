import type {ReactElement} from 'react';
import {View} from 'react-native';
import {layout, radius, themed} from '../../stylesheets';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

export type Option<Value> = {value: Value; label: string};

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Leaves the label to screen readers. */
  bare?: boolean;
};

/** One of a few, all in view. */
export const Choice = <Value,>({
  label,
  options,
  value,
  onChange,
  bare,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View style={layout.tight}>
      {!bare && <AppText kind="label">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.option, chosen && styles.chosen]}>
              <AppText
                centred
                colour={chosen ? 'onBrand' : 'text'}
                style={[styles.text, chosen && styles.chosenText]}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = themed(palette => ({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  option: {
    ...layout.centred,
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  chosen: {backgroundColor: palette.brand, borderColor: palette.accent},
  text: {fontSize: 15},
  chosenText: {fontWeight: '700'},
}));
