import { sort } from 'd3-array';
import { ENTRY_CATEGORIES, countEntriesByCell, groupEventsByDay } from '../../records/index.js';
import { PALETTES } from '../colorScale.js';
import { listAllTimePeriods } from '../selection.js';

const ALL_CATEGORIES = 'all';

const selectEntries = ({ metric, period }) =>
  metric.entries.filter(
    ({ occurredAt }) => occurredAt >= period.startMs && occurredAt < period.endMs,
  );

/** Counts `context.entries`, those with a position, per cell and category. */
export const entriesProvider = {
  inputName: 'entries',

  listMetrics({ entries: allEntries, field, localization: { translate } }) {
    return [ALL_CATEGORIES, ...ENTRY_CATEGORIES].flatMap((key) => {
      const entries = allEntries.filter(
        ({ category }) => key === ALL_CATEGORIES || key === category,
      );
      if (entries.length === 0) return [];
      const dayKeys = sort(groupEventsByDay(entries, field.timeZone).keys());
      return {
        key,
        label: translate(`records.categories.${key}`),
        unit: '',
        statistics: [{ value: 'count', label: translate('layers.entries.count') }],
        dayKeys,
        periods: listAllTimePeriods(dayKeys, {
          label: translate('layers.entries.wholePeriod'),
          isDefault: true,
        }),
        entries,
      };
    });
  },

  getVersion: (context, choice) =>
    selectEntries(choice)
      .map(({ position }) => position)
      .join(),

  loadValues: ({ grid, localization: { translate } }, choice) => ({
    label: `${translate('layers.entries.count')} · ${choice.metric.label}`,
    values: countEntriesByCell(grid, selectEntries(choice)),
    palette: PALETTES.heat.slice(2),
  }),
};
