import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createThemedStyles, PANEL_GLOW, RADIUS, SIZE, SPACE } from '../../theme';

export const COLLAPSED_SHEET_HEIGHT = 250;
const SNAP_POINTS = [COLLAPSED_SHEET_HEIGHT, '98%'];

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

export function HomeSheet({ isExpanded, onExpandedChange, children }) {
  const styles = useStyles();
  useAndroidBack(isExpanded, () => onExpandedChange(false));
  return (
    <BottomSheet
      index={isExpanded ? 1 : 0}
      snapPoints={SNAP_POINTS}
      onChange={(index) => onExpandedChange(index === 1)}
      enableDynamicSizing={false}
      animateOnMount={false}
      // The default groups the whole sheet into one element for screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  background: {
    marginHorizontal: -SIZE.panelEdge,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderWidth: SIZE.panelEdge,
    borderBottomWidth: 0,
    borderColor: palette.accent,
    backgroundColor: palette.page,
    boxShadow: PANEL_GLOW,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
}));
