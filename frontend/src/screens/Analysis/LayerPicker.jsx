import { LAYER_SOURCES, listLayerMetrics, listPeriodChoices } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ChoicePicker from '../../components/ChoicePicker';
import { SPACING } from '../../constants/theme';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';

const getPeriodValue = (period) => period.id ?? period.firstDayKey;

/** The metrics of all sources, imported ones first. */
function listAllMetrics(context) {
  const sources = new Set([
    ...context.catalog.map(({ source }) => source),
    'maps',
    ...LAYER_SOURCES,
  ]);
  return [...sources].flatMap((source) => listLayerMetrics(context, source));
}

/** Chooses the metric, statistic and period of a layer. `trailing` ends the row of the metric. */
export default function LayerPicker({
  label,
  context,
  choice,
  onChange,
  metrics = listAllMetrics(context),
  hasStatistic = true,
  trailing,
}) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { metric, selection } = choice;

  const periodOptions = useMemo(
    () =>
      listPeriodChoices(metric).map(({ period, selection: changes }) => ({
        value: getPeriodValue(period),
        label: formatPeriod(period),
        subtitle: period.isOperation
          ? period.productName || t(`layers.operationTypes.${period.operationType}`, period.label)
          : period.label,
        changes,
      })),
    [metric, formatPeriod, t],
  );
  const selectMetric = (metricId) => {
    const { source, key } = metrics.find(({ id }) => id === metricId);
    onChange({ source, metricKey: key });
  };
  const selectPeriod = (value) =>
    onChange({ ...selection, ...periodOptions.find((option) => option.value === value).changes });

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.row}>
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('analysis.picker.metric')}
          options={metrics.map((option) => ({
            value: option.id,
            label: option.label,
            subtitle: t(`fieldView.sources.${option.source}`),
            isSecondary: option.isTelemetry,
          }))}
          value={metric.id}
          onChange={selectMetric}
          style={styles.metric}
        />
        {hasStatistic && metric.statistics.length > 1 ? (
          <ChoicePicker
            isCompact
            isLabelHidden
            label={t('analysis.picker.statistic')}
            options={metric.statistics}
            value={selection.statistic}
            onChange={(statistic) => onChange({ ...selection, statistic })}
            style={styles.statistic}
          />
        ) : null}
        {trailing}
      </View>
      {metric.isUndated ? null : (
        <ChoicePicker
          isCompact
          isLabelHidden
          label={t('analysis.picker.period')}
          options={periodOptions}
          value={getPeriodValue(choice.period)}
          onChange={selectPeriod}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.small },
  metric: { flex: 3 },
  statistic: { flex: 2 },
});
