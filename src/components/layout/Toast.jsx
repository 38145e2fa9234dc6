import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { selectToast, toastChanged } from '../../store/slices/device';
import { RADIUS } from '../../theme';

const TOAST_DURATION_MS = 3500;

// Below the title row, so that it never covers Back or SOS.
const TOP_OFFSET = 60;

export function Toast() {
  const dispatch = useDispatch();
  const message = useSelector(selectToast);
  const { top } = useSafeAreaInsets();
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => dispatch(toastChanged(null))}
      wrapperStyle={{ top: top + TOP_OFFSET }}
      style={styles.capsule}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADIUS.dialog },
});
