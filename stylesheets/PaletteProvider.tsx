import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import {dark, light, type Palette} from './palette';

const PaletteContext = createContext<Palette>(light);

/** Follows the system's dark mode once, so that each text and icon need not. */
export const PaletteProvider = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <PaletteContext value={useColorScheme() === 'dark' ? dark : light}>
    {children}
  </PaletteContext>
);

export const usePalette = (): Palette => useContext(PaletteContext);
