import {
  ENTRY_CATEGORIES,
  PALETTES,
  countEntriesByCell,
  createLayer,
  groupEventsByDay,
} from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocatedEntries } from './useLocatedEntries';

const ALL_CATEGORIES = 'all';
const NO_STATISTICS = [];

function selectEntries(entries, timeZone, { metricKey, dayKey, isWholePeriod = !dayKey }) {
  const categories = ENTRY_CATEGORIES.filter((category) =>
    entries.some((entry) => entry.category === category),
  );
  const category = categories.includes(metricKey) ? metricKey : ALL_CATEGORIES;
  const matching = entries.filter((entry) => [ALL_CATEGORIES, entry.category].includes(category));
  const entriesByDay = groupEventsByDay(matching, timeZone);
  const dayKeys = [...entriesByDay.keys()].sort();
  const resolvedDayKey = entriesByDay.has(dayKey) ? dayKey : dayKeys[dayKeys.length - 1];
  return {
    metricKeys: categories.length > 0 ? [ALL_CATEGORIES, ...categories] : [],
    dayKeys,
    selection: { source: 'entries', metricKey: category, dayKey: resolvedDayKey, isWholePeriod },
    selectedEntries: isWholePeriod ? matching : (entriesByDay.get(resolvedDayKey) ?? []),
  };
}

/** The Entries layer: each cell's entry count, per category, for one day or for all time. */
export function useEntriesLayer({ field, grid, selection, isEnabled }) {
  const { t } = useTranslation();
  const { entries, status, error } = useLocatedEntries(field.id, isEnabled);
  const { metricKey, dayKey, isWholePeriod } = selection;

  return useMemo(() => {
    const choices = { metricKey, dayKey, isWholePeriod };
    const { metricKeys, selectedEntries, ...resolved } = selectEntries(
      entries,
      field.timeZone,
      choices,
    );
    const isEmpty = selectedEntries.length === 0;
    const category = t(`records.categories.${resolved.selection.metricKey}`);
    return {
      ...resolved,
      status: status === 'ready' && isEmpty ? 'empty' : status,
      error,
      // The listener restarts by itself.
      retry: null,
      metrics: metricKeys.map((value) => ({ value, label: t(`records.categories.${value}`) })),
      statistics: NO_STATISTICS,
      wholePeriodLabel: t('layers.entries.wholePeriod'),
      layer: isEmpty
        ? null
        : createLayer({
            label: t('layers.entries.label', { category }),
            unit: '',
            values: countEntriesByCell(grid, selectedEntries),
            palette: PALETTES.heat.slice(2),
          }),
    };
  }, [entries, status, error, field.timeZone, grid, metricKey, dayKey, isWholePeriod, t]);
}
