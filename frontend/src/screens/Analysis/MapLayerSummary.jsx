import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoicePicker from '../../components/ChoicePicker';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

const MIN_WHOLE_FIELD_SHARE = 0.95;

/** An uploaded map's mean and name. Where its day has several maps, the name chooses among them. */
export default function MapLayerSummary({ field, layerState: { layer, updateSelection } }) {
  const { t } = useTranslation();
  const { formatQuantity, formatSummaryValue } = useFormatters();
  const { metric, period } = layer;
  const measured = layer.summary.field;
  const dayMaps = metric.periods.filter(({ firstDayKey }) => firstDayKey === period.firstDayKey);
  const getMeanLabel = ({ areaHa }) =>
    areaHa < MIN_WHOLE_FIELD_SHARE * field.areaHa
      ? t('rasters.partialMean', { area: formatQuantity(areaHa, 'ha', 1) })
      : t('readings.fieldMean');

  return (
    <View style={styles.summary}>
      {measured ? (
        <AppText variant="label" color={COLORS.text}>
          {`${getMeanLabel(measured)}: ${formatSummaryValue(layer, measured.mean)}`}
        </AppText>
      ) : null}
      {dayMaps.length > 1 ? (
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('rasters.map')}
          options={dayMaps.map(({ id, label }) => ({ value: id, label }))}
          value={period.id}
          onChange={(periodId) => updateSelection({ dayKey: period.firstDayKey, periodId })}
          style={styles.name}
        />
      ) : (
        <AppText variant="caption" numberOfLines={1} style={styles.name}>
          {period.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  name: { flex: 1, minWidth: 140 },
});
