import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

export * from './tokens';

export const usePalette = () => (useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE);

/** Returns a hook that yields `buildStyles(palette)` for the system's colour scheme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
