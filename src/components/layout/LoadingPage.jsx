import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme';

export function LoadingPage() {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.gold}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}
    />
  );
}
