import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';

/** A layer's result in two lines, so that the map keeps its height. */
export default function SummaryCard({ caption, text, hasWarning = false, ...touchableProps }) {
  return (
    <Touchable style={styles.card} {...touchableProps}>
      <View style={styles.texts}>
        <AppText variant="caption" color={COLORS.label} numberOfLines={1}>
          {caption}
        </AppText>
        <AppText variant="strong">{text}</AppText>
      </View>
      {hasWarning ? (
        <Icon name="warning-outline" size={18} color={COLORS.warning} />
      ) : (
        <Icon name="chevron-forward" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.small,
    borderRadius: RADII.input,
    backgroundColor: COLORS.tint,
  },
  texts: { flex: 1 },
});
