import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin cannot map MD3DarkTheme: importing it would bundle the whole library.
import { DefaultTheme as baseTheme } from 'react-native-paper';

export function buildPaperTheme(palette) {
  return {
    ...baseTheme,
    dark: palette.isDark,
    colors: {
      ...baseTheme.colors,
      primary: palette.gold,
      background: palette.card,
      surface: palette.card,
      surfaceVariant: palette.divider,
      onSurface: palette.text,
      backdrop: palette.backdrop,
    },
  };
}

export const buildNavigationTheme = (palette) => ({
  ...DefaultTheme,
  dark: palette.isDark,
  colors: {
    primary: palette.gold,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.divider,
    notification: palette.dangerFill,
  },
});

export const buildGoogleMapStyle = (palette) => [
  { elementType: 'geometry', stylers: [{ color: palette.mapGround }] },
  { elementType: 'labels.text.fill', stylers: [{ color: palette.text }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapGround }] },
  { elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapWater }] },
];
