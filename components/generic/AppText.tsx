import {memo, type ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {themed} from '../../stylesheets';

const useColours = themed(palette => ({
  text: {color: palette.text},
  accent: {color: palette.accent},
  muted: {color: palette.muted},
  success: {color: palette.success},
  caution: {color: palette.caution},
  danger: {color: palette.danger},
  onBrand: {color: palette.onBrand},
  onScrim: {color: palette.onScrim},
}));

type Colour = keyof ReturnType<typeof useColours>;

const kinds = StyleSheet.create({
  heading: {fontSize: 25, fontWeight: '700'},
  section: {fontSize: 18, fontWeight: '700'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  label: {fontSize: 14},
  small: {fontSize: 14},
});

const colourOfKind: Record<keyof typeof kinds, Colour> = {
  heading: 'accent',
  section: 'text',
  strong: 'text',
  body: 'text',
  label: 'accent',
  small: 'muted',
};

type Props = TextProps & {
  kind?: keyof typeof kinds;
  colour?: Colour;
  centred?: boolean;
};

/** All of the app's text. */
export const AppText = memo(
  ({kind = 'body', colour, centred, style, ...props}: Props): ReactElement => {
    const coloured = useColours()[colour ?? colourOfKind[kind]];
    return (
      <Text
        role={kind === 'heading' || kind === 'section' ? 'heading' : undefined}
        style={[kinds[kind], coloured, centred && styles.centred, style]}
        {...props}
      />
    );
  },
);

const styles = StyleSheet.create({centred: {textAlign: 'center'}});
