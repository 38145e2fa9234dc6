import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPOGRAPHY, usePalette } from '../../theme';

/** `variant` is a key of TYPOGRAPHY and `tone` a key of the palette. */
export function Text({ variant = 'body', tone = 'text', isCentered, style, ...props }) {
  const color = usePalette()[tone];
  return (
    <NativeText
      style={[styles.base, TYPOGRAPHY[variant], { color }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
