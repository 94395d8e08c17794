import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import StatisticRow from '../../components/StatisticRow';
import { useFormatLayerValue } from '../../hooks/layers/useFormatLayerValue';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useFormatters } from '../../hooks/useFormatters';

const LISTED_STATISTICS = ['minimum', 'mean', 'maximum'];

export default function CellValueSummary({ layer, cellIndex, timeZone, children }) {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber, formatSummaryValue } = useFormatters();
  const formatPeriod = useFormatPeriod();
  const formatLayerValue = useFormatLayerValue();
  const { metric, period } = layer;
  const { cells, rainfall } = layer.summary;
  const count = period.isMap ? 0 : cells.counts[cellIndex];
  const totalKey = period.firstDayKey === period.lastDayKey ? 'dayTotal' : 'periodTotal';
  const label =
    rainfall && layer.selection.statistic === 'total'
      ? t(`readings.rainfall.${totalKey}`)
      : layer.label;
  const caption = <AppText variant="secondary">{`${label} · ${formatPeriod(period)}`}</AppText>;

  if (count === 0 && Number.isNaN(layer.values[cellIndex])) {
    return (
      <>
        <View>
          {caption}
          <AppText variant="title">{t('readings.cell.noReadings')}</AppText>
        </View>
        {children}
      </>
    );
  }

  const listDetails = () => [
    t('readings.readingCount', { count, number: formatNumber(count) }),
    cells.fieldWideCount > 0 &&
      t('readings.cell.fieldWide', { number: formatNumber(cells.fieldWideCount) }),
    t('readings.cell.latest', { time: formatDateTime(cells.latestTimes[cellIndex], timeZone) }),
  ];
  const describeReadings = () =>
    count > 0 ? listDetails().filter(Boolean).join(' · ') : t('operations.filledCell');
  return (
    <>
      <View>
        {caption}
        <AppText variant="statistic" testID="cell-value">
          {formatLayerValue(layer, cellIndex)}
        </AppText>
        <AppText variant="caption">{period.isMap ? period.label : describeReadings()}</AppText>
      </View>
      {children}
      {count > 1 && !metric.isCategorical ? (
        <StatisticRow
          items={LISTED_STATISTICS.map((statistic) => ({
            label: metric.statistics.find(({ value }) => value === statistic).label,
            value: formatSummaryValue(layer, cells[statistic][cellIndex]),
          }))}
        />
      ) : null}
    </>
  );
}
