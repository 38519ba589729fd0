import {useContext, type ReactElement, type ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  StyleSheet,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {layout, touchTarget} from '../../stylesheets';
import {Busy} from './busy';
import {memoWrapper} from './memoWrapper';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** For a control that stays in place and is meant to be tapped quickly, such as zoom. */
  repeatable?: boolean;
};

/** The systems' own limits for a double tap, and half a touch target. */
const secondTap = {withinMs: 500, withinPoints: touchTarget / 2};

let lastTap = {atMs: -Infinity, x: NaN, y: NaN};

/**
 * Whether this tap only repeats the last one, on whatever has since moved under
 * the finger. A keyboard or screen reader gives no position, so it never does.
 */
export const isSecondTap = (
  event: GestureResponderEvent | undefined,
): boolean => {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  const tap = {atMs: event?.timeStamp ?? NaN, x: pageX || NaN, y: pageY || NaN};
  const second =
    Math.abs(tap.atMs - lastTap.atMs) < secondTap.withinMs &&
    Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < secondTap.withinPoints;
  lastTap = second ? lastTap : tap;
  return second;
};

/** Anything that is tapped: a thumb's size, and it shows the press. */
export const Touchable = ({
  style,
  onPress,
  repeatable,
  ...props
}: Props): ReactElement => {
  const disabled = useContext(Busy) || props.disabled;
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={event => (!isSecondTap(event) || repeatable) && onPress?.(event)}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && layout.pressed,
        disabled && layout.disabled,
      ]}
    />
  );
};

/** For content that changes at each keystroke. Its other props must keep their identity. */
export const MemoTouchable = memoWrapper(Touchable);

const styles = StyleSheet.create({
  target: {minHeight: touchTarget, minWidth: touchTarget},
});
