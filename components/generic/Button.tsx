import {memo, type ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import type {IconName} from '../../assets/icons';
import {layout, radius, themed, usePalette} from '../../stylesheets';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {AppText} from './AppText';

/** `onBrand` and `onBrandPlain` are for the blue screens. */
const textColours = {
  main: 'onBrand',
  plain: 'accent',
  quiet: 'accent',
  danger: 'danger',
  onBrand: 'onScrim',
  onBrandPlain: 'onBrand',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof textColours;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = memo(
  ({
    label,
    onPress,
    kind = 'plain',
    icon,
    busy,
    disabled,
    spoken,
    style,
  }: Props): ReactElement => {
    const styles = useStyles();
    const color = usePalette()[textColours[kind]];
    return (
      <Touchable
        aria-label={spoken ?? label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        style={[styles.button, styles[kind], style]}>
        {busy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <AppText
          kind="strong"
          colour={textColours[kind]}
          centred
          style={layout.shrink}>
          {label}
        </AppText>
      </Touchable>
    );
  },
);

const useStyles = themed(palette => ({
  button: {
    ...layout.row,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.clear,
  },
  main: {backgroundColor: palette.brand},
  plain: {borderColor: palette.accent},
  quiet: {},
  danger: {borderColor: palette.danger},
  onBrand: {backgroundColor: palette.onBrand},
  onBrandPlain: {borderColor: palette.onBrand},
}));
