import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[useStyles().card, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

export function DetailRow({ label, value, valueVariant = 'smallStrong' }) {
  const styles = useStyles();
  return (
    <Row isSpread gap="lg">
      <Text variant="small" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant={valueVariant} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  divider: { height: 1, backgroundColor: palette.divider },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
}));
