import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

export function Column({ gap = 'sm', fills, style, ...props }) {
  return <View style={[{ gap: SPACE[gap] }, fills && styles.fill, style]} {...props} />;
}

export function Row({ isSpread, wraps, style, ...props }) {
  return (
    <Column
      style={[styles.row, isSpread && styles.spread, wraps && styles.wrap, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
