import { BUSHEL_UNIT } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useFormatters } from '../../hooks/useFormatters';

/** The field's mean, or its rainfall total, and the readings that no cell shows. */
export default function ReadingsLayerSummary({ layerState }) {
  const { t } = useTranslation();
  const { formatNumber, formatSummaryValue } = useFormatters();
  const formatPeriod = useFormatPeriod();
  const { metric, period, summary } = layerState.layer;
  const { cells, field, rainfall, usesCellGround } = summary;
  const isSingleDay = period.firstDayKey === period.lastDayKey;
  const formatCount = (key, count) => t(key, { count, number: formatNumber(count) });

  let headline = null;
  if (rainfall?.gaugeCount > 0) {
    headline = {
      label: t(isSingleDay ? 'readings.rainfall.dayTotal' : 'readings.rainfall.periodTotal'),
      value: rainfall.fieldTotal,
      basis: t('readings.rainfall.gaugeCount', { count: rainfall.gaugeCount }),
    };
  } else if (field) {
    headline = {
      label: t('readings.fieldMean'),
      value: field.mean,
      basis: formatCount('readings.readingCount', field.readingCount),
    };
  }

  return (
    <View style={styles.summary}>
      {headline ? (
        <>
          <AppText variant="label" color={COLORS.text}>
            {`${headline.label}: ${formatSummaryValue(layerState.layer, headline.value)}`}
          </AppText>
          <AppText variant="caption">{headline.basis}</AppText>
        </>
      ) : null}
      {isSingleDay ? null : <AppText variant="caption">{formatPeriod(period)}</AppText>}
      {metric.unit === BUSHEL_UNIT &&
      period.operationType === 'harvest' &&
      !metric.columns[0].dataset.isStandardFormat ? (
        <AppText variant="caption">{t('operations.bushelHint')}</AppText>
      ) : null}
      {cells.outsideCount > 0 ? (
        <AppText variant="caption" color={COLORS.warning}>
          {formatCount(
            usesCellGround ? 'readings.outsideFieldCount' : 'readings.outsideCount',
            cells.outsideCount,
          )}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.small,
  },
});
