import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACE } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';
import { OfflineBanner } from './OfflineBanner';

/**
 * The frame of a screen: title, offline banner, body and a footer that stays above the keyboard.
 * `kind` is 'stack' (with a back button), 'root' (without) or 'tab' (above the tab bar).
 */
export function Screen({
  title,
  kind = 'stack',
  onBack,
  headerAction,
  toolbar,
  footer,
  isScrollable = true,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const safePadding = { paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column gap="xxs" fills style={safePadding}>
        <Column style={styles.header}>
          <Row gap="md" style={styles.titleRow}>
            {kind === 'stack' && (
              <IconButton
                icon="arrow-left"
                label="Back"
                onPress={onBack ?? (() => navigation.goBack())}
              />
            )}
            <Text
              role="heading"
              variant="title"
              tone={kind === 'tab' ? 'gold' : 'text'}
              style={styles.title}
            >
              {title}
            </Text>
            {headerAction}
          </Row>
          <OfflineBanner />
          {toolbar}
        </Column>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <Column style={styles.footer}>{footer}</Column>}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  titleRow: { minHeight: 48 },
  title: { flex: 1 },
  body: { gap: SPACE.lg, padding: SPACE.gutter, paddingTop: SPACE.xs },
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
