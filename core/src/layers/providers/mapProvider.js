import { sort } from 'd3-array';
import { getMetricLabel } from '../../datasets/index.js';
import { hashSummaryInputs } from '../summaries/storedSummaries.js';

/** Tiles of one image overlap by less than this share of the smaller one. */
const MAX_TILE_OVERLAP = 0.5;

const computeBoxArea = ([west, south, east, north]) =>
  Math.max(0, east - west) * Math.max(0, north - south);

function areTiles(first, second) {
  const sharedBounds = first.bounds.map((limit, index) =>
    (index < 2 ? Math.max : Math.min)(limit, second.bounds[index]),
  );
  const smallerArea = Math.min(computeBoxArea(first.bounds), computeBoxArea(second.bounds));
  return (
    first.dayKeys[0] === second.dayKeys[0] &&
    first.operationType !== 'prescription' &&
    computeBoxArea(sharedBounds) < MAX_TILE_OVERLAP * smallerArea
  );
}

/** One period for each map of a metric, oldest first. Files of one day side by side are one map. */
function listMapPeriods({ columns }) {
  const datasets = columns
    .filter(({ dataset, columnIndex }) => dataset.columns[columnIndex].valueCount > 0)
    .map(({ dataset }) => dataset);
  const maps = [];
  for (const dataset of sort(
    datasets,
    ({ dayKeys }) => dayKeys[0],
    ({ completedAt }) => completedAt,
  )) {
    const tiles = maps.find((others) => others.every((other) => areTiles(dataset, other)));
    if (tiles) tiles.push(dataset);
    else maps.push([dataset]);
  }
  return maps.map((tiles) => {
    const [{ id, name, fileName, operationType, productName = '', dayKeys }] = tiles;
    return {
      id,
      label: [...new Set([productName, name])].filter(Boolean).join(' · ') || fileName,
      operationType,
      productName,
      firstDayKey: dayKeys[0],
      lastDayKey: dayKeys[0],
      datasetIds: tiles.map((dataset) => dataset.id),
      isMap: true,
    };
  });
}

/** Uploaded rasters and polygons. */
export const mapProvider = {
  inputName: 'catalog',

  listMetrics: ({ catalog, localization: { translate, language } }) =>
    catalog
      .filter(({ source }) => source === 'maps')
      .map((metric) => {
        const value = metric.isCategorical ? 'majority' : 'mean';
        return {
          ...metric,
          label: getMetricLabel(metric, language),
          statistics: [{ value, label: translate(`readings.statistics.${value}`) }],
          periods: listMapPeriods(metric),
        };
      }),

  getVersion: hashSummaryInputs,

  async loadValues(context, choice) {
    const { categories, isOutdated, ...summary } = await context.loadSummary(context, choice);
    const values = summary.cells[choice.selection.statistic];
    return { label: choice.metric.label, values, categories, isOutdated, summary };
  },
};
