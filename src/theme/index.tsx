import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { provider } from '../config/provider';
import type { ThemeChoice } from '../services/preferences';
import { buildPalette } from './palette';

export type { Palette, Tone } from './palette';

const PALETTES = {
  light: buildPalette('light', provider.colors.light),
  dark: buildPalette('dark', provider.colors.dark),
};

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider(props: {
  choice: ThemeChoice;
  children: ReactNode;
}) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = props.choice === 'system' ? system : props.choice;
  return (
    <PaletteContext value={PALETTES[scheme]}>{props.children}</PaletteContext>
  );
}

export const usePalette = () => useContext(PaletteContext);

/** Whether the text is so large for this screen that decoration must give way. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 250;
}
