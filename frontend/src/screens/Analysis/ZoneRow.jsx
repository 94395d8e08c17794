import { NO_DATA_ZONE_NUMBER } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** A zone's colour, name and area, with `children` on the right. */
export default function ZoneRow({ zone, children }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { zoneNumber, category, areaHa, color = COLORS.noData } = zone;
  return (
    <View style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <View accessible style={styles.name}>
        <AppText variant="strong">
          {zoneNumber === NO_DATA_ZONE_NUMBER
            ? t('common.noData')
            : (category ?? t('analysis.zones.name', { zoneNumber }))}
        </AppText>
        <AppText variant="secondary">{formatArea(areaHa)}</AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  swatch: { width: 14, height: 38, borderRadius: 5 },
  name: { flex: 2 },
  content: { flex: 3 },
});
