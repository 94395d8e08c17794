import { createMetricSelection, listMetricPeriods } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoicePicker from '../../components/ChoicePicker';
import { SPACING } from '../../constants/theme';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';

const getPeriodValue = ({ firstDayKey, lastDayKey }) => `${firstDayKey}/${lastDayKey}`;

/** Chooses the metric, period and statistic of a layer from `useAnalysisLayer`. */
export default function LayerPicker({ label, catalog, layerState }) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { metric, period, selection, statistics, select } = layerState;

  const periodOptions = useMemo(
    () =>
      listMetricPeriods(metric).map((option) => ({
        value: getPeriodValue(option),
        label: formatPeriod(option),
        subtitle:
          option.firstDayKey === option.lastDayKey
            ? undefined
            : t(`readings.wholePeriod.${metric.source}`),
      })),
    [metric, formatPeriod, t],
  );
  const metricOptions = catalog.map((option) => ({
    value: option.id,
    label: option.label,
    subtitle: t(`readings.kinds.${option.source}`),
  }));
  const selectPeriod = (value) => {
    const [firstDayKey, lastDayKey] = value.split('/');
    select({ dayKey: lastDayKey, isWholePeriod: firstDayKey !== lastDayKey });
  };

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.row}>
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('analysis.picker.metric')}
          options={metricOptions}
          value={metric.id}
          onChange={(id) =>
            select(createMetricSelection(catalog.find((option) => option.id === id)))
          }
          style={styles.metric}
        />
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('analysis.picker.statistic')}
          options={statistics}
          value={selection.statistic}
          onChange={(statistic) => select({ statistic })}
          style={styles.statistic}
        />
      </View>
      <ChoicePicker
        isCompact
        isLabelHidden
        label={t('analysis.picker.period')}
        options={periodOptions}
        value={getPeriodValue(period)}
        onChange={selectPeriod}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.small },
  metric: { flex: 3 },
  statistic: { flex: 2 },
});
