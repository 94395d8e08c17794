import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, READABLE_STYLE, SPACING } from '../constants/theme';
import { useLayoutSize } from '../hooks/useLayoutSize';
import AppModal from './AppModal';
import SheetPanel from './SheetPanel';

/** Height of SheetPanel's handle, header and padding, in points. */
const FRAME_HEIGHT = 86;

function SheetContent({ isFullHeight = false, children, ...panelProps }) {
  const insets = useSafeAreaInsets();
  const [containerSize, onContainerLayout] = useLayoutSize();
  const [contentSize, onContentLayout] = useLayoutSize();
  const maxHeight = containerSize.height - insets.top - 2 * SPACING.large;
  const fittedHeight = contentSize.height + FRAME_HEIGHT + insets.bottom;
  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => panelProps.onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container} onLayout={onContainerLayout}>
          {maxHeight > 0 ? (
            <SheetPanel
              height={isFullHeight ? maxHeight : Math.min(maxHeight, fittedHeight)}
              {...panelProps}
            >
              <View style={styles.content} onLayout={onContentLayout}>
                {children}
              </View>
            </SheetPanel>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/**
 * A modal bottom sheet with `title` and `onClose`, as tall as its content unless `isFullHeight`.
 * Open a system picker while the sheet is open or from `onClosed`, never while it is closing.
 */
export default function Sheet({ isOpen, onClosed, ...sheetProps }) {
  return (
    <AppModal
      isOpen={isOpen}
      label={sheetProps.title}
      onRequestClose={sheetProps.onClose}
      onClosed={onClosed}
    >
      <SheetContent {...sheetProps} />
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  container: { ...READABLE_STYLE, flex: 1, pointerEvents: 'box-none' },
  content: { gap: SPACING.medium },
});
