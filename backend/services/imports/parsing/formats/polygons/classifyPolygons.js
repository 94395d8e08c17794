import { getQuantity } from '@barazda/core';
import { median, rollup } from 'd3-array';
import { getSearchKey } from '../../cells/text.js';
import { isAppliedName } from './describeAttributes.js';

// These match the words of a file's path.
const PRESCRIPTION_PATH_PATTERN =
  /\b(rx|prescriptions?|vra|eloiras|kijuttatasi|applikationskarte)\d*\b/;
const MAP_PATH_PATTERN = /\b(zones?|zonak|soils?|ssurgo|talaj\w*|boden\w*|coverage)\d*\b/;
const BOUNDARY_PATH_PATTERN = /boundar|hatar|grenz/;

/** Fewer are trial plots. */
const MIN_SWATH_COUNT = 50;
/** A 36 m boom that is logged every 25 m. */
const MAX_SWATH_AREA_HA = 0.1;
/** A register's parcels adjoin too, but have more attributes than this. */
const MAX_UNKNOWN_ATTRIBUTE_COUNT = 3;

const isLabResult = ({ type, quantityId }) =>
  type === 'number' && getQuantity(quantityId)?.group === 'laboratory';

const hasRepeatedClasses = ({ cells, distinctCells: { length } }) =>
  length > 1 && length < cells.length;

/** Zones share their edges, and fields have a margin or a road between them. */
function doShapesAdjoin(shapes) {
  const vertexSets = shapes.map(
    (shape) =>
      new Set(
        shape
          .flat()
          .flatMap((value, index, values) => (index % 2 ? [] : `${value} ${values[index + 1]}`)),
      ),
  );
  const counts = rollup(
    vertexSets.flatMap((vertices) => [...vertices]),
    ({ length }) => length,
    (vertex) => vertex,
  );
  const adjoiningSets = vertexSets.filter((vertices) =>
    [...vertices].some((vertex) => counts.get(vertex) > 1),
  );
  return 2 * adjoiningSets.length > shapes.length;
}

/**
 * What a file's polygons are: a machine's 'swaths', a 'prescription', other 'zones', or 'parcels',
 * whose attributes are incidental. `shapes` is a sample of them.
 */
export function classifyPolygons({ path, attributes, areasHa, shapes, operationType }) {
  const listKinds = (...kinds) => attributes.filter(({ kind }) => kinds.includes(kind));
  const hasKind = (...kinds) => listKinds(...kinds).length > 0;
  const isUnique = ({ distinctCells }) => distinctCells.length > 0.8 * shapes.length;
  const pathWords = getSearchKey(path);

  const isHarvest = attributes.some(({ quantityId }) => ['yield', 'massFlow'].includes(quantityId));
  const isApplied =
    isAppliedName(path) || listKinds('rate').some(({ name }) => isAppliedName(name));
  const isLogged =
    Boolean(operationType) ||
    hasKind('telemetry') ||
    listKinds('time').some(({ distinctCells }) => distinctCells.length > 1);
  const hasSwathSizes = areasHa.length >= MIN_SWATH_COUNT && median(areasHa) <= MAX_SWATH_AREA_HA;
  if (hasSwathSizes && (isHarvest || (hasKind('rate') && (isApplied || isLogged)))) return 'swaths';

  const hasParcelNames = listKinds('parcel').some(isUnique);
  const otherNumberCount = listKinds('other', 'level').filter(
    ({ type }) => type === 'number',
  ).length;
  const isPrescriptionPath = PRESCRIPTION_PATH_PATTERN.test(pathWords);
  if (isPrescriptionPath && hasKind('rate')) return 'prescription';
  if (hasKind('rate') && !(hasParcelNames && shapes.length > 1))
    return isApplied ? 'zones' : 'prescription';
  // A rate comes first, because a prescription is named after its field, such as "Határ-dűlő".
  if (BOUNDARY_PATH_PATTERN.test(getSearchKey(path.split('/').at(-1)))) return 'parcels';
  if (isPrescriptionPath && otherNumberCount > 0) return 'prescription';
  if (attributes.some(isLabResult)) return 'zones';
  if (hasParcelNames) return 'parcels';
  if (MAP_PATH_PATTERN.test(pathWords) || hasSwathSizes) return 'zones';

  const isNamed = hasKind('crop') || listKinds('name').some(isUnique);
  const isMap = hasKind('quantity', 'zone', 'soil', 'level')
    ? !isNamed || doShapesAdjoin(shapes)
    : !isNamed &&
      (otherNumberCount > 0 || listKinds('other').some(hasRepeatedClasses)) &&
      listKinds('other').length <= MAX_UNKNOWN_ATTRIBUTE_COUNT &&
      doShapesAdjoin(shapes);
  return isMap && shapes.length > 1 ? 'zones' : 'parcels';
}
