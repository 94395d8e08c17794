import { loadRows } from '../../datasets/index.js';
import { loadShapes } from '../../datasets/metricSlices.js';
import { measureCells } from '../../grid/index.js';
import { createGroundVisitor } from './createGroundVisitor.js';
import { findMajorityCategories } from './majorityCategories.js';

/** In cells. Less is the rounding of an edge that a map shares with a cell. */
const MIN_COVERED_AREA = 0.001;

async function loadMapDataset({ loadChunk }, metric, entry) {
  const { dataset } = entry;
  const [rows, shapes] = await Promise.all([
    loadRows({ metrics: [{ ...metric, columns: [entry] }], loadChunk }),
    loadShapes(dataset, loadChunk),
  ]);
  return { ...rows, shapes, pixelSteps: dataset.pixelSteps };
}

function visitRows(values, visitRow, addValue) {
  let row = 0;
  const visitOverlap = (cellIndex, area) => addValue(cellIndex, area, values[row]);
  for (; row < values.length; row++) if (!Number.isNaN(values[row])) visitRow(row, visitOverlap);
}

/** Calls `addValue(cellIndex, area, value)` for each part of a cell, with a category's label. */
function visitValues(grid, datasets, addValue) {
  for (const dataset of datasets) {
    const [{ values, categories }] = dataset.columns;
    const addLabel = (cellIndex, area, index) => addValue(cellIndex, area, categories[index]);
    visitRows(values, createGroundVisitor(grid, dataset), categories ? addLabel : addValue);
  }
}

function summarizeNumbers(grid, datasets) {
  const areas = new Float64Array(grid.cellCount);
  const means = new Float64Array(grid.cellCount);
  // A running mean stays exact where all values are equal, as in a zone of one rate.
  visitValues(grid, datasets, (cellIndex, area, value) => {
    if (area > 0)
      means[cellIndex] += (value - means[cellIndex]) * (area / (areas[cellIndex] += area));
  });
  const mean = means.map((value, cellIndex) => (areas[cellIndex] < MIN_COVERED_AREA ? NaN : value));
  const field = measureCells(grid, mean);
  return { cells: { mean }, field: field.areaHa > 0 ? field : null };
}

function summarizeCategories(grid, datasets) {
  const labels = [...new Set(datasets.flatMap(({ columns }) => columns[0].categories))];
  const parts = { values: [], cellIndexes: [], weights: [], categories: labels };
  const areas = new Float64Array(grid.cellCount);
  visitValues(grid, datasets, (cellIndex, area, label) => {
    parts.values.push(labels.indexOf(label));
    parts.cellIndexes.push(cellIndex);
    parts.weights.push(area);
    areas[cellIndex] += area;
  });
  const cellIndexes = parts.cellIndexes.map((index) =>
    areas[index] < MIN_COVERED_AREA ? NaN : index,
  );
  const { majority, categories } = findMajorityCategories({ ...parts, cellIndexes }, grid);
  return { cells: { majority }, field: null, categories };
}

/** Gives each cell the area-weighted mean, or the majority class, of a map over its ground. */
export async function summarizeMap(context, { metric, period }) {
  const datasets = await Promise.all(
    metric.columns
      .filter(({ dataset }) => period.datasetIds.includes(dataset.id))
      .map((entry) => loadMapDataset(context, metric, entry)),
  );
  return (metric.isCategorical ? summarizeCategories : summarizeNumbers)(context.grid, datasets);
}
