import { DomainError } from '@barazda/core';
import { decodeText, findEntry } from '../../../files/index.js';
import { isNumericField, openPointShapefile } from '../../../geodata/index.js';
import { assertColumnCount, assertMachineRowCount } from '../limits.js';

const POSITION_HEADINGS = [
  { name: 'Latitude', unit: '', role: 'latitude', isNumeric: true },
  { name: 'Longitude', unit: '', role: 'longitude', isNumeric: true },
];
const OPERATION_TYPES_BY_DEERE_NAME = {
  Harvest: 'harvest',
  Seeding: 'sowing',
  Application: 'application',
};
/** A larger .dbf is streamed, so rows from all over it would cost a pass of their own. */
const MAX_SAMPLED_ROW_COUNT = 100_000;

const isShapefile = ({ path }) => /\.shp$/i.test(path);

/** John Deere's exports describe the job and each attribute's unit in a JSON file. */
function readDeereMetadata(entries, shapefilePath) {
  const entry = findEntry(entries, shapefilePath.replace(/\.shp$/i, '-Deere-Metadata.json'));
  if (!entry) return { units: new Map(), labels: {} };
  try {
    const {
      DataAttributes = [],
      CropToken,
      CropName,
      FieldName,
      Operation,
    } = JSON.parse(decodeText(entry.bytes));
    return {
      units: new Map(DataAttributes.map(({ Name, Unit }) => [Name.toLowerCase(), Unit?.trim()])),
      labels: {
        crop:
          CropName ??
          CropToken?.replace(/(?<=.).+/, (text) => text.toLowerCase().replaceAll('_', ' ')),
      },
      operationType: OPERATION_TYPES_BY_DEERE_NAME[Operation],
      fieldReference: FieldName ? { name: String(FieldName) } : null,
    };
  } catch (error) {
    throw new DomainError('invalidArchive', `${entry.path} is unreadable: ${error.message}.`);
  }
}

function createLayerSource({ path, table, readPositions }, entries) {
  const { fields, recordCount, encoding } = table;
  assertColumnCount(fields.length + POSITION_HEADINGS.length);
  const { units, labels, ...properties } = readDeereMetadata(entries, path);
  const headings = [
    ...POSITION_HEADINGS,
    ...fields.map((field) => ({
      name: field.name,
      unit: units.get(field.name.toLowerCase()),
      isNumeric: isNumericField(field),
    })),
  ];
  const positions = readPositions();

  function forEachRow(visitRow, columnIndexes = [...headings.keys()], isSelected) {
    const cells = headings.map(() => null);
    const fieldIndexes = columnIndexes
      .map((index) => index - POSITION_HEADINGS.length)
      .filter((index) => index >= 0);
    const visitRecord = (recordIndex) => {
      // A record that has no point, or one that cannot be placed, counts as having no GPS fix.
      cells[0] = positions[2 * recordIndex + 1] || 0;
      cells[1] = positions[2 * recordIndex] || 0;
      return visitRow(cells, recordIndex + 1);
    };
    table.forEachRecord(cells, fieldIndexes, visitRecord, isSelected);
  }

  function readSample(ranges) {
    const rows = [];
    const isSelected = (rowIndex) =>
      ranges.some(([start, end]) => rowIndex >= start && rowIndex < end);
    const addRow = (cells, line) =>
      rows.push({ rowIndex: line - 1, cells: [...cells] }) && line < ranges.at(-1)[1];
    forEachRow(addRow, undefined, isSelected);
    return rows;
  }

  return {
    name: path,
    headings,
    encoding,
    rowCount: recordCount,
    sampledRowCount: Math.min(recordCount, MAX_SAMPLED_ROW_COUNT),
    readSample,
    parts: [
      { rowCount: recordCount, labels, properties: { ...properties, name: path }, forEachRow },
    ],
  };
}

export function hasShapefile(entries) {
  return entries.some(isShapefile);
}

/** Returns one row source per point layer. */
export async function readPointShapefiles(entries, encoding) {
  const layers = [];
  for (const entry of entries.filter(isShapefile)) {
    const layer = await openPointShapefile(entry, entries, encoding);
    if (layer?.table.recordCount > 0) layers.push(layer);
  }
  if (layers.length === 0) {
    throw new DomainError('noPointLayer', 'The shapefile has no point features.');
  }
  assertMachineRowCount(layers.reduce((total, { table }) => total + table.recordCount, 0));
  return layers.map((layer) => createLayerSource(layer, entries));
}
