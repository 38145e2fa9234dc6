import { useIsOnline } from '../../hooks/useSession';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function OfflineBanner() {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="wifi-off" tone="page" size={16} />
      <Text variant="badge" tone="page">
        You are offline. Search and booking are off.
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.text,
  },
}));
