import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_STYLE, SPACING } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import KeyboardScreen from './KeyboardScreen';
import ScreenFooter from './ScreenFooter';

/** A scrolling page of readable width, with children 16 points apart and a fixed `footer`. */
export default function ScrollScreen({ footer, contentStyle, ...scrollProps }) {
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.page + (footer ? 0 : bottomInset);
  return (
    <KeyboardScreen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        {...scrollProps}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_STYLE, flexGrow: 1, gap: SPACING.page, padding: SPACING.page },
});
