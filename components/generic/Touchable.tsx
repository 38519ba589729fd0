import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {layout, touchTarget} from '../../stylesheets';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Anything that is tapped: a thumb's size, and it shows the press. */
export const Touchable = ({style, ...props}: Props): ReactElement => (
  <Pressable
    role="button"
    {...props}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && layout.pressed,
      props.disabled && layout.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: touchTarget, minWidth: touchTarget},
});
