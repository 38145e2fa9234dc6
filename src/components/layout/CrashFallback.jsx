import { useEffect } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, SPACE } from '../../theme';
import { Button, StatusMessage } from '../ui';

export function CrashFallback({ resetErrorBoundary }) {
  const styles = useStyles();
  const { splashScreen } = useServices();
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <View role="alert" style={styles.page}>
      <StatusMessage
        icon="alert-circle-outline"
        title="This screen stopped working"
        message="Your bookings and payments are not affected."
      >
        <Button label="Back to Home" onPress={() => resetErrorBoundary()} />
      </StatusMessage>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.gutter, backgroundColor: palette.page },
}));
