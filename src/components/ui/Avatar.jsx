import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS } from '../../theme';
import { Icon } from './Icon';

export function Avatar({ photoUrl, icon = 'account', size = 48 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      {photoUrl ? (
        <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={icon} size={size * 0.55} tone="gold" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
}));
