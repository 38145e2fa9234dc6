import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, usePalette } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone }) {
  return (
    <View style={[styles.badge, { borderColor: usePalette()[tone] }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
