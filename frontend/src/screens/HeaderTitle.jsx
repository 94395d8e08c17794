import { StyleSheet, View, useWindowDimensions } from 'react-native';
import AppText from '../components/AppText';
import { COLORS, SPACING, TOUCH_TARGET } from '../constants/theme';

/** Two lines for the navigation header, between the back button and `actionCount` buttons. */
export default function HeaderTitle({ title, subtitle, actionCount = 1 }) {
  const { width } = useWindowDimensions();
  return (
    <View style={{ maxWidth: width - (1 + actionCount) * TOUCH_TARGET - 2 * SPACING.page }}>
      <AppText
        variant="title"
        role="heading"
        color={COLORS.lime}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="caption" color={COLORS.tint} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 20, lineHeight: 24 } });
