import {memo, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {layout, usePalette} from '../../stylesheets';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  open: boolean;
  onPress: () => void;
  /** A blue label above it. */
  caption?: string;
  /** Marks that there is a warning inside. */
  tone?: 'caution' | 'danger';
  style?: StyleProp<ViewStyle>;
};

/** A line that opens and closes what stands below it. */
export const Disclosure = memo(
  ({label, open, onPress, caption, tone, style}: Props): ReactElement => {
    const palette = usePalette();
    return (
      <Touchable
        aria-expanded={open}
        onPress={() => onPress()}
        style={[layout.row, style]}>
        {tone && <Icon name={tone} size={18} color={palette[tone]} />}
        <View style={layout.shrink}>
          {caption ? <AppText kind="label">{caption}</AppText> : null}
          <AppText kind="strong" colour={tone ?? (caption ? 'text' : 'accent')}>
            {label}
          </AppText>
        </View>
        <Icon name={open ? 'collapse' : 'expand'} size={18} />
      </Touchable>
    );
  },
);
