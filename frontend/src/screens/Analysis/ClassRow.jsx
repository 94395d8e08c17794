import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';

/** The colour, name and area of a zone or a legend's class, with the text `value` on the right. */
export default function ClassRow({ color, label, areaHa, note, value }) {
  const { formatArea } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View style={styles.name}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="secondary">{joinParts([formatArea(areaHa), note])}</AppText>
      </View>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  swatch: { width: 14, height: 38, borderRadius: 5 },
  name: { flex: 1 },
});
