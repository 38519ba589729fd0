import {
  memo,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  PixelRatio,
  Platform,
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
import {useFormat} from '../format/useFormat';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {Busy} from './busy';
import {memoWrapper} from './memoWrapper';
import {FieldContext} from './ScrollArea';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  ref?: Ref<TextInput>;
  /** Takes the focus, as `autoFocus` does, at each new object. */
  focusRequest?: object | false;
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

/** Android's own `selectTextOnFocus` selects again at the next resize, and so loses typed digits. */
const selectsByCommand = Platform.OS === 'android';

type FrameProps = Pick<
  TextFieldProps,
  'label' | 'unit' | 'hint' | 'error' | 'style'
> & {
  ref: Ref<View>;
  focused: boolean;
  children: ReactNode;
};

const Frame = memoWrapper(
  ({label, unit, hint, error, style, ref, focused, children}: FrameProps) => {
    const styles = useStyles();
    return (
      <View
        ref={ref}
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
          <View style={styles.entry}>{children}</View>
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

export const TextField = memo(
  ({
    label,
    spoken,
    unit,
    hint,
    error,
    style,
    ref,
    autoFocus,
    focusRequest,
    selectTextOnFocus,
    onFocus,
    onBlur,
    ...props
  }: TextFieldProps): ReactElement => {
    const {t} = useFormat();
    const styles = useStyles();
    const {muted} = usePalette();
    const [focused, setFocused] = useState(false);
    const name = spoken ?? label;
    const busy = useContext(Busy);
    const {canFocus, focusedField} = useContext(FieldContext);
    const field = useRef<View>(null);
    const input = useRef<TextInput>(null);
    useImperativeHandle(ref, () => input.current as TextInput, []);

    // On iOS `focus()` selects the text, and the input's own `autoFocus` doesn't.
    const wantsFocus = focusRequest || autoFocus;
    useEffect(() => {
      if (wantsFocus && canFocus) {
        input.current?.focus();
      }
    }, [wantsFocus, canFocus]);

    return (
      <Frame ref={field} {...{label, unit, hint, error, style, focused}}>
        <TextInput
          ref={input}
          aria-label={unit ? `${name} (${unit})` : name}
          aria-invalid={Boolean(error)}
          placeholderTextColor={muted}
          readOnly={busy || props.editable === false}
          selectTextOnFocus={selectTextOnFocus && !selectsByCommand}
          // iOS puts this key above a number pad, which has no return key.
          inputAccessoryViewButtonLabel={t('common.done')}
          onFocus={event => {
            setFocused(true);
            focusedField.current = field.current;
            if (selectTextOnFocus && selectsByCommand) {
              input.current?.setSelection(0, props.value?.length ?? 0);
            }
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            if (focusedField.current === field.current) {
              focusedField.current = null;
            }
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
      </Frame>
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
  // A browser lays out a flex item's whole row again at each key.
  entry: {flex: 1, ...Platform.select({web: {display: 'block' as 'flex'}})},
  input: {
    width: '100%',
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
