import {memo, useState, type ReactElement, type Ref} from 'react';
import {
  PixelRatio,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  layout,
  radius,
  themed,
  touchTarget,
  usePalette,
} from '../../stylesheets';
import {AppText} from './AppText';
import {Banner} from './Banner';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  ref?: Ref<TextInput>;
  /** For screen readers, where several fields share a label. */
  spoken?: string;
  /** Shown inside the field, after the text. */
  unit?: string;
  hint?: string;
  /** `true` marks the field, for a message that stands elsewhere. */
  error?: string | boolean | null;
  style?: StyleProp<ViewStyle>;
};

/** With their unit. In less room, large text would show 100% as 10%. */
const threeDigits = 76;

export const TextField = memo(
  ({
    label,
    spoken,
    unit,
    hint,
    error,
    style,
    onFocus,
    onBlur,
    ...input
  }: TextFieldProps): ReactElement => {
    const styles = useStyles();
    const {muted} = usePalette();
    const [focused, setFocused] = useState(false);
    const name = spoken ?? label;
    return (
      <View
        style={[
          layout.tight,
          {minWidth: threeDigits * PixelRatio.getFontScale()},
          style,
        ]}>
        <AppText kind="label">{label}</AppText>
        <View
          style={[
            styles.frame,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}>
          <TextInput
            aria-label={unit ? `${name} (${unit})` : name}
            aria-invalid={Boolean(error)}
            placeholderTextColor={muted}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.multiline]}
            {...input}
          />
          {unit ? (
            <AppText kind="small" style={styles.unit}>
              {unit}
            </AppText>
          ) : null}
        </View>
        {typeof error === 'string' ? (
          <Banner tone="danger" text={error} />
        ) : null}
        {hint && !error ? <AppText kind="small">{hint}</AppText> : null}
      </View>
    );
  },
);

const useStyles = themed(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  focused: {
    borderColor: palette.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.accent,
  },
  invalid: {borderColor: palette.danger, outlineColor: palette.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: 10,
    fontSize: 17,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 110, paddingVertical: 10, textAlignVertical: 'top'},
  unit: {paddingRight: 10},
}));
