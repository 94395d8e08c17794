import { hashValue } from '../layers/summaries/storedSummaries.js';
import { getDayKey } from '../time/index.js';
import { createZoneLayer } from './zoneMaps.js';

export const getZoneMapSelection = ({ id }) => ({ source: 'maps', metricKey: `zones:${id}` });

/** One layer for each of `context.zoneMaps`, which are results of `parseZoneMap`. */
export const zonesProvider = {
  inputName: 'zoneMaps',

  listMetrics: ({ zoneMaps, field, localization: { translate } }) =>
    zoneMaps.map((zoneMap) => ({
      key: getZoneMapSelection(zoneMap).metricKey,
      label: zoneMap.name,
      unit: '',
      statistics: [{ value: 'majority', label: translate('readings.statistics.majority') }],
      dayKeys: [getDayKey(zoneMap.createdAt, field.timeZone)],
      periods: [],
      isPerformance: zoneMap.isHigherStronger,
      isUndated: true,
      zoneMap,
    })),

  getVersion: (context, { metric: { zoneMap } }) => hashValue([zoneMap.definition, zoneMap.cells]),

  loadValues: ({ localization }, { metric }) =>
    createZoneLayer(localization.translate, metric.zoneMap),
};
