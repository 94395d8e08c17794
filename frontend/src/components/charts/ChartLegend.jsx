import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';

/** `items` are `{ label, color, shape }`, where `shape` is line, dashed, square or dot. */
export default function ChartLegend({ items }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, shape }) => (
        <View key={label} style={styles.item}>
          <View style={[styles[shape], { backgroundColor: color }]} />
          {shape === 'dashed' ? <View style={[styles.dashed, { backgroundColor: color }]} /> : null}
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.page, rowGap: SPACING.tiny },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  label: { flexShrink: 1, marginLeft: 3 },
  line: { width: 17, height: 3, borderRadius: 2 },
  dashed: { width: 7, height: 2 },
  square: { width: 11, height: 11, borderRadius: 3 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
