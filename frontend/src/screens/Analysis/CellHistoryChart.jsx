import {
  findMetricChunks,
  findNearestCellIndex,
  getDayKey,
  getDayRange,
  getDisplayConversion,
  hashSummaryInputs,
  loadCellHistories,
  selectHistoryPeriod,
} from '@barazda/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TimeSeriesChart from '../../components/charts/TimeSeriesChart';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import SectionTitle from '../../components/SectionTitle';
import { COLORS } from '../../constants/theme';
import { useEvents } from '../../hooks/records/useEvents';
import { usePreferences } from '../../hooks/usePreferences';

const UNUSED_HISTORY_LIFETIME_MS = 30_000;
/** A history of more documents than this is a download that the user asks for. */
const MAX_UNREQUESTED_CHUNK_COUNT = 16;

function HistoryChart({ context, choice: { metric, selection }, period, cellIndex }) {
  const { t } = useTranslation();
  const { unitSystem } = usePreferences();
  const { field, grid } = context;
  const { data, error, refetch } = useQuery({
    queryKey: ['cellHistories', hashSummaryInputs(context, { metric, period, selection })],
    queryFn: () => loadCellHistories(context, { metric, period }),
    staleTime: Infinity,
    gcTime: UNUSED_HISTORY_LIFETIME_MS,
  });
  const days = data?.getCellHistory(cellIndex);
  const { startMs, endMs } = period;
  const entryFilter = useMemo(() => ({ source: 'user', startMs, endMs }), [startMs, endMs]);
  const { events } = useEvents(field.id, entryFilter);
  const { unit, convert } = getDisplayConversion(metric.unit, unitSystem);
  const dailyTitleKey = `analysis.history.${metric.quantityId === 'rainfall' ? 'dailyTotals' : 'dailyMeans'}`;
  const title = t(metric.source === 'maps' ? 'rasters.history' : dailyTitleKey);

  const getDayStartMs = (key) => getDayRange(key, field.timeZone).startMs;
  const createPoints = (valueName) =>
    days.map((day) => ({
      timeMs: getDayStartMs(day.dayKey),
      value: convert(day[valueName] ?? NaN),
    }));
  const entryTimesMs = events
    .filter(({ position }) => !position || findNearestCellIndex(grid, position) === cellIndex)
    .map((entry) => getDayStartMs(getDayKey(entry.occurredAt, field.timeZone)));

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ErrorBanner error={error} onRetry={refetch} />
      {days || error ? null : <LoadingState />}
      {days ? (
        <TimeSeriesChart
          label={`${metric.label}: ${title}`}
          height={160}
          timeZone={field.timeZone}
          unit={unit}
          lines={[
            { label: t('analysis.history.cell'), points: createPoints('cellValue') },
            {
              label: t('readings.fieldMean'),
              color: COLORS.secondary,
              isDashed: true,
              points: createPoints('fieldValue'),
            },
          ]}
          marks={{ label: t('analysis.history.entries'), timesMs: entryTimesMs }}
        />
      ) : null}
    </>
  );
}

/** A cell's daily values against the field's, with entries on this cell or the whole field. */
export default function CellHistoryChart(props) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const { metric, selection } = props.choice;
  const period = selectHistoryPeriod(metric, selection.dayKey, props.context.field.timeZone);
  const isSmall =
    metric.source === 'maps' ||
    findMetricChunks(metric, period).length <= MAX_UNREQUESTED_CHUNK_COUNT;
  return isSmall || isRequested ? (
    <HistoryChart {...props} period={period} />
  ) : (
    <Button
      isCompact
      variant="secondary"
      icon="analytics-outline"
      label={t('analysis.history.show')}
      onPress={() => setIsRequested(true)}
    />
  );
}
