import { StyleSheet, View } from 'react-native';
import { COLORS, READABLE_STYLE, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';

/** The bar that holds a screen's main action above the home indicator. */
export default function ScreenFooter({ children }) {
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1, borderTopColor: COLORS.inputBorder, backgroundColor: COLORS.card },
  content: {
    ...READABLE_STYLE,
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
});
