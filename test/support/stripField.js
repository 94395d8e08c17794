import {
  createDataset,
  createLocalFrame,
  createMemoryLayerContext,
  createPolygon,
} from '@barazda/core';

const frame = createLocalFrame([20.2, 47.1]);

export const getStripPosition = (eastM) => frame.toPosition([eastM, 5]);

/** One row of three 10 m cells, and 4 m of edge ground in the east that is in no cell's square. */
export const STRIP_FIELD = {
  id: 'strip',
  name: 'Strip',
  timeZone: 'Europe/Budapest',
  cellSizeM: 10,
  boundary: createPolygon([
    [
      [0, 0],
      [34, 0],
      [34, 10],
      [0, 10],
    ].map(frame.toPosition),
  ]),
};

/**
 * A file is `{ rows, kind?, name?, unit?, categories?, ...dataset }`. `rows` is text such as
 * "05-01T12:00 7.5 15, …": the UTC time in 2026, the value and, optionally, metres east.
 */
function createFile({
  rows: text,
  kind = 'sensor',
  name = 'Moisture',
  unit = '%',
  categories,
  ...properties
}) {
  const rows = text.split(', ').map((row) => row.split(' '));
  const positions = rows.map(([, , eastM]) =>
    eastM ? getStripPosition(Number(eastM)) : [NaN, NaN],
  );
  const dataset = createDataset({
    times: Float64Array.from(rows, ([time]) => Date.parse(`2026-${time}Z`)),
    longitudes: Float64Array.from(positions, ([lon]) => lon),
    latitudes: Float64Array.from(positions, ([, lat]) => lat),
    columns: [
      { name, unit, categories, values: Float64Array.from(rows, ([, value]) => Number(value)) },
    ],
    ...properties,
  });
  return { kind, datasets: [dataset] };
}

export function createStripContext(files, properties) {
  return createMemoryLayerContext({
    field: STRIP_FIELD,
    files: files.map(createFile),
    ...properties,
  });
}
