import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { createThemedStyles, RADIUS, SPACE } from '../../theme';
import { Button } from './Button';
import { Text } from './Text';

/** Visible while mounted. `children` hold the content and the confirming action. */
export function ConfirmDialog({ title, dismissLabel = 'Not now', onDismiss, children }) {
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
              <Button label={dismissLabel} variant="link" isCompact onPress={onDismiss} />
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACE.lg,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.card,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
}));
