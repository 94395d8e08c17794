import { group, range, sort } from 'd3-array';
import { loadRows } from '../datasets/index.js';
import { computeDistanceM, computeInteriorPoint } from '../geometry/index.js';
import { getBoundaryTest, getMarginTest } from '../grid/index.js';

/** Chunks hold coordinates to about a millimetre. */
const POSITION_TOLERANCE_M = 0.01;

/** "0 - 30 cm" and "00-30" are both "0–30". */
const normalizeDepth = (label) =>
  label
    .match(/\d+([.,]\d+)?/g)
    ?.map((text) => Number(text.replace(',', '.')))
    .join('–') ?? label;

/** The distinct depths among `labels`, shallowest first. */
export const listDepths = (labels) =>
  sort(
    new Set(labels.map(normalizeDepth)),
    (depth) => parseFloat(depth) || Number(/^(sub|al|unter)/i.test(depth)),
    (depth) => Number(depth.split('–')[1] ?? 0),
  );

/** Where a depth begins. A single number is the length of a core. */
const getTop = (depth) => (/^[\d.]+$/.test(depth) ? '0' : depth.split('–')[0]);

/** The shallowest depth; or, if no point has two, all depths that begin where it does. */
function listTopDepths(allSamples) {
  const samples = allSamples.filter(({ depth }) => depth);
  const depths = listDepths(samples.map(({ depth }) => depth));
  const profiles = group(
    samples,
    ({ position }) => String(position),
    ({ depth }) => depth,
  );
  return [...profiles.values()].some(({ size }) => size > 1)
    ? depths.slice(0, 1)
    : depths.filter((depth) => getTop(depth) === getTop(depths[0]));
}

function findSampleArea({ sampleMarkers = [] }, position) {
  return sampleMarkers.find(
    ({ geometry }) =>
      geometry.type === 'Polygon' &&
      computeDistanceM(computeInteriorPoint(geometry), position) < POSITION_TOLERANCE_M,
  )?.geometry;
}

/**
 * The field's `samples` of a catalogue `metric` in a sampling `round`, as `{ value, name?,
 * position?, area? }`, and their `depth`: the requested one, or else that of the topsoil.
 */
export async function loadSamples({ catalog, grid, loadChunk }, { metric, round, depth }) {
  // Each analyte of a long table can be a dataset, whose labels are then a metric of their own.
  function findLabelMetric(quantityId) {
    const columns = catalog
      .filter((other) => other.source === metric.source && other.quantityId === quantityId)
      .flatMap((other) => other.columns);
    const findColumn = ({ dataset }) =>
      columns.find((column) => column.dataset.id === dataset.id) ?? [];
    return { columns: metric.columns.flatMap(findColumn), isCategorical: true };
  }
  const rows = await loadRows({
    metrics: [metric, findLabelMetric('sampleId'), findLabelMetric('sampleDepth')],
    period: round,
    datasetIds: round.datasetIds,
    isValueRequired: true,
    loadChunk,
  });
  const [{ values }, names, depths] = rows.columns;
  const getLabel = (column, row) => column.categories[column.values[row]];
  const isOnField = (position) =>
    [getBoundaryTest, getMarginTest].some((getTest) => getTest(grid.boundary)(...position));

  const samples = range(rows.rowCount)
    .map((row) => {
      const longitude = rows.longitudes[row];
      const position = Number.isNaN(longitude) ? undefined : [longitude, rows.latitudes[row]];
      return {
        value: values[row],
        name: getLabel(names, row),
        depth: normalizeDepth(getLabel(depths, row) ?? ''),
        position,
        area: position && findSampleArea(rows.datasets[rows.datasetIndexes[row]], position),
      };
    })
    // A shapefile stores a missing number as 0, which no soil's pH is.
    .filter(({ value }) => value > 0 || metric.quantityId !== 'ph')
    .filter(({ position, area }) => !position || area || isOnField(position));
  const topDepths = listTopDepths(samples);
  // A sample of no stated depth is topsoil.
  const selectedDepths = depth ? [depth] : [...topDepths, ''];
  return {
    depth: depth ?? (topDepths.length === 1 ? topDepths[0] : undefined),
    samples: samples.filter((sample) => selectedDepths.includes(sample.depth)),
  };
}
