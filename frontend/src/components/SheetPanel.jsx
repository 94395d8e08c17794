import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import PanelHeader from './PanelHeader';

// The library's own handle and background announce themselves as untranslated sliders.
const renderHandle = () => <View style={styles.handle} />;
const renderBackground = ({ style }) => <View style={[style, styles.background]} />;

/** A bottom sheet of `height` points over its parent, open for as long as it is mounted. */
export default function SheetPanel({ height, footer, onClose, children, ...headerProps }) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      snapPoints={[height]}
      enableDynamicSizing={false}
      enablePanDownToClose
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={renderHandle}
      backgroundComponent={renderBackground}
      onClose={onClose}
    >
      <PanelHeader onClose={onClose} {...headerProps} />
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[styles.content, { paddingBottom: SPACING.page + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>{footer}</View>
      ) : null}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.small,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.noData,
  },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
    ...SHADOWS.floating,
  },
  footer: { borderTopWidth: 1, borderTopColor: COLORS.inputBorder },
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.page, paddingTop: 2 },
});
