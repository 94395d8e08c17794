import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import AppText from './AppText';

/** Clears the tab bar and screen footers. */
const BOTTOM_OFFSET = 84;

export default function Toast({ text }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.toast, { bottom: BOTTOM_OFFSET + insets.bottom }]}
    >
      <AppText variant="label" color={COLORS.onPrimary}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.button,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
    ...SHADOWS.floating,
  },
});
