import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastChanged } from '../../store/slices/device';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Text, useAnnouncement } from '../ui';

const TOAST_DURATION_MS = 4000;

// Below the title row, so that it never covers Back or SOS.
const TOP_OFFSET = 72;

export function Toast() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const message = useSelector(selectToast);
  const { top } = useSafeAreaInsets();

  useAnnouncement(message);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => dispatch(toastChanged(null)), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, dispatch]);

  if (!message) return null;
  return (
    <View style={[styles.toast, { top: top + TOP_OFFSET }]}>
      <Text variant="smallStrong" tone="page">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    padding: SPACE.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
