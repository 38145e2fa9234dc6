import { ScrollView, StyleSheet } from 'react-native';
import { SERVED_CITIES } from '../../../functions/domain/area/places.js';
import { SPACE } from '../../theme';
import { Button } from '../ui';

export function CityShortcuts({ onSelect, style }) {
  return (
    <ScrollView
      testID="city-shortcuts"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      {SERVED_CITIES.map((city) => (
        <Button
          key={city.name}
          label={city.name}
          variant="outline"
          isCompact
          onPress={() => onSelect(city)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
