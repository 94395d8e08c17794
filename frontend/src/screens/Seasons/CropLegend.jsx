import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CropSwatch from '../../components/seasons/CropSwatch';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** One row whatever the number of `cropGroups`, so that a tap never resizes the map beneath it. */
export default function CropLegend({ cropGroups, cropColors }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  return (
    <ScrollView horizontal tabIndex={0} style={styles.legend}>
      <View role="list" aria-label={t('seasons.legend')} style={styles.items}>
        {cropGroups.map(({ cropKey, crop, areaHa }) => (
          <View key={cropKey ?? ''} accessible role="listitem" style={styles.item}>
            <CropSwatch color={cropColors.get(cropKey)} />
            <View>
              <AppText variant="caption">{crop ?? t('seasons.noCrop')}</AppText>
              <AppText variant="label">{formatArea(areaHa)}</AppText>
            </View>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 0, flexShrink: 0, backgroundColor: COLORS.card },
  items: {
    flexDirection: 'row',
    gap: SPACING.page,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
