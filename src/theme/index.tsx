import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { provider } from '../config/provider';
import type { ThemeChoice } from '../services/preferences';
import { buildPalette, type Palette } from './palette';

export type { Palette, Tone } from './palette';

const PALETTES = {
  light: buildPalette('light', provider.colors.light),
  dark: buildPalette('dark', provider.colors.dark),
};

const PaletteContext = createContext(PALETTES.light);
const LargeTextContext = createContext(false);

export function ThemeProvider(props: {
  choice: ThemeChoice;
  children: ReactNode;
}) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = props.choice === 'system' ? system : props.choice;
  const { width, fontScale } = useWindowDimensions();
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <LargeTextContext value={width / fontScale < 250}>
        {props.children}
      </LargeTextContext>
    </PaletteContext>
  );
}

export const usePalette = () => useContext(PaletteContext);

/** Builds styles once for each palette, and returns the hook that picks them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const light = StyleSheet.create(build(PALETTES.light));
  const dark = StyleSheet.create(build(PALETTES.dark));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}

/** The soft background of each tone. */
export const useTints = themedStyles(palette => ({
  primary: { backgroundColor: palette.primary.tint },
  good: { backgroundColor: palette.good.tint },
  warning: { backgroundColor: palette.warning.tint },
  fault: { backgroundColor: palette.fault.tint },
  neutral: { backgroundColor: palette.neutral.tint },
}));

/** Whether the text is so large for this screen that decoration must give way. */
export const useLargeText = () => useContext(LargeTextContext);
