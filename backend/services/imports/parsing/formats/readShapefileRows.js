import { posix } from 'node:path';
import { DomainError, assertUploadSize } from '@barazda/core';
import { decodeText } from '../../../files/index.js';
import { isNumericField, openShapefile } from '../../../geodata/index.js';
import { assertColumnCount, assertMachineRowCount } from '../limits.js';
import { createPolygonSource } from './polygons/createPolygonSource.js';

export const POSITION_HEADINGS = [
  { name: 'Latitude', unit: '', role: 'latitude', isNumeric: true },
  { name: 'Longitude', unit: '', role: 'longitude', isNumeric: true },
];
const OPERATION_TYPES_BY_DEERE_NAME = {
  Harvest: 'harvest',
  Seeding: 'sowing',
  Application: 'application',
};
/** Ag Leader SMS cuts its names to a .dbf's ten characters, which hides units and "dry". */
const HEADINGS_BY_TRUNCATED_NAME = new Map(
  Object.entries({
    Yld_Vol_Dr: { name: 'Yld Vol(Dry)' },
    Yld_Vol_We: { name: 'Yld Vol(Wet)' },
    Yld_Mass_D: { name: 'Yld Mass(Dry)' },
    Yld_Mass_W: { name: 'Yld Mass(Wet)' },
    AppliedRat: { name: 'AppliedRate' },
    Moisture__: { name: 'Moisture', unit: '%' },
    Distance_f: { name: 'Distance', unit: 'ft' },
    Distance_m: { name: 'Distance', unit: 'm' },
    Duration_s: { name: 'Duration', unit: 's' },
    Speed_mph_: { name: 'Speed', unit: 'mph' },
    Speed_km_h: { name: 'Speed', unit: 'km/h' },
  }),
);
/** A larger .dbf is streamed, so rows from all over it would cost a pass of their own. */
const MAX_SAMPLED_ROW_COUNT = 100_000;

/** An upload then reads the file as field boundaries. */
export const createNoValuesError = () =>
  new DomainError('noPointLayer', 'The file has no points or polygons with values.');

/** John Deere's exports describe the job and each attribute's unit in a JSON file. */
function readDeereMetadata({ path, findSibling }) {
  const entry = findSibling(posix.basename(path).replace(/\.shp$/i, '-Deere-Metadata.json'));
  if (!entry?.size) return { units: new Map(), labels: {} };
  assertUploadSize(entry.size);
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

/** Returns the row source of a shapefile `unit` of points or polygons. */
export async function readShapefileRows(unit, chosenEncoding) {
  const { path } = unit;
  const { table, readGeometry } = openShapefile(unit, chosenEncoding) ?? {};
  if (!table?.recordCount) throw createNoValuesError();
  const { fields, recordCount, encoding } = table;
  assertMachineRowCount(recordCount);
  assertColumnCount(fields.length + POSITION_HEADINGS.length);
  const { units, labels, ...properties } = readDeereMetadata(unit);
  const headings = [
    ...POSITION_HEADINGS,
    ...fields.map((field) => ({
      name: field.name,
      unit: units.get(field.name.toLowerCase()),
      isNumeric: isNumericField(field),
      ...HEADINGS_BY_TRUNCATED_NAME.get(field.name),
    })),
  ];
  const geometry = await readGeometry();
  const { positions } = geometry;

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
    const rowFlags = new Uint8Array(ranges.at(-1)[1]);
    for (const [start, end] of ranges) rowFlags.fill(1, start, end);
    const isSelected = (rowIndex) => rowFlags[rowIndex] === 1;
    const addRow = (cells, line) =>
      rows.push({ rowIndex: line - 1, cells: [...cells] }) && line < rowFlags.length;
    forEachRow(addRow, undefined, isSelected);
    return rows;
  }

  const source = {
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
  if (!geometry.readShapes) return source;
  const polygonSource = createPolygonSource(unit, source, geometry);
  if (!polygonSource) throw createNoValuesError();
  return polygonSource;
}
