import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import AppText from './AppText';

/** Two to four `items` of { label, value } side by side. */
export default function StatisticRow({ items, style }) {
  return (
    <View style={[styles.row, style]}>
      {items.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.item, index > 0 && styles.divided]}>
          <AppText variant="title" color={color} style={styles.text}>
            {value}
          </AppText>
          <AppText variant="caption" style={styles.text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  item: { flex: 1, paddingHorizontal: SPACING.tiny },
  divided: { borderLeftWidth: 1, borderLeftColor: COLORS.inputBorder },
  text: { textAlign: 'center' },
});
