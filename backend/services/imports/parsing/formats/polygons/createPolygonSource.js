import { DomainError } from '@barazda/core';
import { range } from 'd3-array';
import { classifyPolygons } from './classifyPolygons.js';
import { describeAttributes } from './describeAttributes.js';

const SAMPLE_BLOCK_COUNT = 20;
const SAMPLE_BLOCK_ROW_COUNT = 25;
/** Each of a zone map's shapes is stored, and held in memory as arrays. */
const MAX_ZONE_COUNT = 300_000;
const AREA_HEADING = { name: 'Area', unit: 'm²', isNumeric: true, role: 'measurement' };
const LAYER_KINDS = ['rate', 'quantity', 'zone', 'soil', 'level', 'crop', 'product', 'other'];
/** More different texts, in nearly as many rows, are ids and not classes. */
const MAX_UNIQUE_CLASS_COUNT = 50;

const findConstant = (attributes, kind) =>
  attributes.find((attribute) => attribute.kind === kind && attribute.distinctCells.length === 1);

function sampleRows({ rowCount, sampledRowCount = rowCount, readSample }) {
  const step = Math.max(SAMPLE_BLOCK_ROW_COUNT, Math.ceil(sampledRowCount / SAMPLE_BLOCK_COUNT));
  return readSample(
    range(0, sampledRowCount, step).map((start) => [start, start + SAMPLE_BLOCK_ROW_COUNT]),
  );
}

/** Swaths become a machine's log: a row at each centroid, with the polygon's area as a column. */
function createSwathSource({ parts: [part], ...source }, attributes, areasHa) {
  const areaIndex = attributes.length;
  const addArea = (cells, index) => [...cells, Math.round(areasHa[index] * 1e7) / 1000];
  const forEachRow = (visitRow, columnIndexes) =>
    part.forEachRow(
      (cells, line) => visitRow(addArea(cells, line - 1), line),
      columnIndexes?.filter((index) => index !== areaIndex),
    );
  const unit = findConstant(attributes, 'unit')?.cells[0];
  const rate =
    attributes.find(({ quantityId }) => ['yield', 'appliedRate'].includes(quantityId)) ??
    attributes.find(({ kind }) => kind === 'rate');
  const headings = attributes.map((attribute) => {
    const { heading, kind, quantityId } = attribute;
    if (attribute === rate)
      return {
        ...heading,
        quantityId: quantityId ?? 'appliedRate',
        ...(unit && !rate.unit && { unit }),
      };
    const isIgnored = ['geometry', 'display', 'unit'].includes(kind) || quantityId === 'area';
    return isIgnored ? { role: 'ignore', ...heading } : heading;
  });
  return {
    ...source,
    headings: [...headings, AREA_HEADING],
    readSample: (ranges) =>
      source
        .readSample(ranges)
        .map(({ rowIndex, cells }) => ({ rowIndex, cells: addArea(cells, rowIndex) })),
    parts: [{ ...part, properties: { ...part.properties, hasSwathAreas: true }, forEachRow }],
  };
}

/** Leaves out ids, shape areas, labels of the whole file and rounded copies of another column. */
function selectLayerAttributes(attributes, isPrescription) {
  const isCopy = ({ numbers }, index) =>
    attributes
      .slice(0, index)
      .filter((other) => other.kind === 'rate' && other.numbers.length === numbers.length)
      .some((other) => other.numbers.every((value, row) => Math.round(value) === numbers[row]));
  const candidates = attributes.filter(
    (attribute, index) => LAYER_KINDS.includes(attribute.kind) && !isCopy(attribute, index),
  );
  const isNumber = ({ type, kind }) => type === 'number' && kind !== 'zone';
  const isClass = ({ cells, distinctCells: { length } }) =>
    length > 1 && (length <= MAX_UNIQUE_CLASS_COUNT || length < cells.length / 2);
  const selections = [
    candidates.filter(
      (attribute) => isNumber(attribute) || (!isPrescription && isClass(attribute)),
    ),
    candidates.filter(({ kind }) => kind !== 'other'),
    attributes.filter(({ kind }) => kind === 'name'),
  ];
  return new Map(
    selections
      .find(({ length }) => length > 0)
      ?.map((attribute) => [attribute, isNumber(attribute) ? 'measurement' : 'category']),
  );
}

/** Zones keep their shapes. A column that states one unit or product does so for the rates. */
function createZoneSource({ parts: [part], ...source }, attributes, readShapes, isPrescription) {
  if (source.rowCount > MAX_ZONE_COUNT) {
    const message = `The map has ${source.rowCount} polygons; the limit is ${MAX_ZONE_COUNT}.`;
    throw new DomainError('tooManyRows', message, {
      actual: source.rowCount,
      limit: MAX_ZONE_COUNT,
    });
  }
  const roles = selectLayerAttributes(attributes, isPrescription);
  if (roles.size === 0) return null;
  const [unit, productName] = ['unit', 'product'].map(
    (kind) => findConstant(attributes, kind)?.cells[0],
  );
  const date = findConstant(attributes, 'time');
  if (date?.type === 'date' && date.cells.length === attributes[0].cells.length)
    roles.set(date, 'timestamp');
  const valueKinds = attributes.some(({ kind }) => kind === 'rate') ? ['rate'] : ['other', 'level'];

  const headings = attributes.map((attribute) => {
    const role = roles.get(attribute) ?? 'ignore';
    const isValue = role === 'measurement' && valueKinds.includes(attribute.kind);
    return {
      role,
      ...attribute.heading,
      ...(isValue && unit && !attribute.unit && { unit }),
      ...(isValue && isPrescription && { quantityId: 'targetRate' }),
    };
  });
  const properties = {
    ...part.properties,
    geometryType: 'polygons',
    operationType: isPrescription ? 'prescription' : 'survey',
    ...(productName && { productName }),
  };
  return { ...source, headings, parts: [{ ...part, labels: {}, properties, readShapes }] };
}

/**
 * Completes the row `source` of a `unit` of polygons, whose positions are the centroids of its
 * `shapes` (see `createShapeList`). Returns null for parcels, and for polygons without values.
 */
export function createPolygonSource(unit, source, { areasHa, getShape, readShapes }) {
  const sample = sampleRows(source);
  const attributes = describeAttributes(source.headings, sample);
  const type = classifyPolygons({
    path: unit.path ?? unit.entry.path,
    attributes,
    areasHa,
    shapes: sample.map(({ rowIndex }) => getShape(rowIndex)),
    operationType: source.parts[0].properties.operationType,
  });
  if (type === 'parcels') return null;
  return type === 'swaths'
    ? createSwathSource(source, attributes, areasHa)
    : createZoneSource(source, attributes, readShapes, type === 'prescription');
}
