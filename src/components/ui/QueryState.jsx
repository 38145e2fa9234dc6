import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

export function StatusMessage({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.status}>
      <Avatar icon={icon} size={72} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text variant="small" tone="secondary" isCentered>
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

function Skeleton({ rowCount }) {
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeleton} />
      ))}
    </Column>
  );
}

/**
 * Renders `children(data)` once `query` has loaded; otherwise a skeleton, or its error with Retry.
 */
export function QueryState({ query, skeletonRows = 3, children }) {
  if (query.isError && !query.isFetching) {
    const icon = query.error.reason === 'no_network' ? 'wifi-off' : 'alert-circle-outline';
    return (
      <StatusMessage icon={icon} title="Could not load this" message={query.error.message}>
        <Button
          label="Retry"
          icon="refresh"
          variant="outline"
          isCompact
          onPress={() => query.refetch()}
        />
      </StatusMessage>
    );
  }
  return query.currentData === undefined ? (
    <Skeleton rowCount={skeletonRows} />
  ) : (
    children(query.currentData)
  );
}

const useStyles = createThemedStyles((palette) => ({
  status: { alignItems: 'center', paddingVertical: SPACE.xl },
  skeleton: { height: 96, borderRadius: RADIUS.card, backgroundColor: palette.divider },
}));
