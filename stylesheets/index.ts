import {Platform, PixelRatio, StyleSheet} from 'react-native';
import {dark, light, type Palette} from './palette';
import {usePalette} from './PaletteProvider';

export {PaletteProvider, usePalette} from './PaletteProvider';
export type {Palette};

export const touchTarget = 48;
export const gutter = 16;
export const radius = {button: 5, sheet: 10} as const;

/** SVG text has no font of its own in a browser. */
export const chartFont = Platform.select({
  web: 'system-ui, Roboto, sans-serif',
});

/** Builds both style sheets once, and returns the hook that picks one. */
export const themed = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): (() => Styles) => {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles() {
    return usePalette() === dark ? darkStyles : lightStyles;
  };
};

const textScale = PixelRatio.getFontScale();

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  rigid: {flexShrink: 0},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  /** Fields side by side, which wrap when the text is large. */
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
  },
  column: {flexGrow: 1, flexBasis: 110 * textScale},
  narrowColumn: {flexGrow: 1, flexBasis: 76 * textScale},
  wideColumn: {flexGrow: 2, flexBasis: 190 * textScale},
  /** As wide as its words need, and then its share of the row. */
  grow: {flexGrow: 1, maxWidth: '100%'},
  /** Within `wrap`: shares a line while its words fit, else takes its own. */
  share: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
  bottomRow: {flexDirection: 'row', alignItems: 'flex-end'},
  stack: {gap: 12},
  tight: {gap: 4},
  padded: {padding: gutter},
  centred: {alignItems: 'center', justifyContent: 'center'},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
