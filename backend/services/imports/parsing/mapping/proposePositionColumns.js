import { computeDistanceM } from '@barazda/core';
import { parseDegrees } from '../cells/numbers.js';
import { hasMeaning } from '../table/columnNames.js';
import { getMedianCoordinate } from './columnValues.js';
import { isEovPosition } from './coordinateSystems.js';

const MAX_SPREAD_DEGREES = 0.2;
const MAX_DISTANCE_FROM_FIELD_M = 20_000;
const UNINFORMATIVE_NAME_PATTERN =
  /^([a-z]?\d{0,2}|(col|column|field|var|oszlop|spalte|unnamed:?)[ _]?\w{1,2})$|[ck]oord|gps|pos|lat|lon/i;

/** Degrees within one farm have many decimals and barely vary. */
function hasCoordinateContents(column) {
  if (column.type !== 'number' || column.unit) return false;
  const median = getMedianCoordinate(column);
  const cells = column.sampleCells.filter(parseDegrees);
  const isCoordinate = (cell) =>
    Math.abs(parseDegrees(cell) - median) < MAX_SPREAD_DEGREES && /[.,]\d{5}/.test(cell);
  return Math.abs(median) <= 180 && cells.filter(isCoordinate).length > cells.length * 0.7;
}

function findNamedPair(columns, xMeaning, yMeaning) {
  const [longitude, latitude] = [xMeaning, yMeaning].map((meaning) => {
    const matches = columns.filter(({ name }) => hasMeaning(name, meaning));
    // In Hungarian and German, latitude and longitude also mean width and length.
    return matches.find(
      (column) => !/^(c?m|ft)$/.test(column.unit) || getMedianCoordinate(column) > 1e4,
    );
  });
  return longitude && latitude ? { longitude, latitude } : null;
}

function findAxisPair(columns) {
  const pair = findNamedPair(columns, 'x', 'y');
  if (!pair) return null;
  const [x, y] = [pair.longitude, pair.latitude].map(getMedianCoordinate);
  const isProjected = Math.max(Math.abs(x), Math.abs(y)) > 1e4;
  const hasDecimals = (column) => column.sampleCells.some((cell) => /[.,]\d{4}/.test(cell));
  if (!isProjected && !Object.values(pair).some(hasDecimals)) return null;
  // Hungarian surveyors call the easting Y and the northing X.
  return isEovPosition([y, x]) ? { longitude: pair.latitude, latitude: pair.longitude } : pair;
}

function findPairByContents(columns, referencePosition) {
  for (let index = 1; index < columns.length; index++) {
    const [first, second] = [columns[index - 1], columns[index]];
    if (!hasCoordinateContents(first) || !hasCoordinateContents(second)) continue;
    const [a, b] = [first, second].map(getMedianCoordinate);
    const distancesM =
      referencePosition &&
      [
        [a, b],
        [b, a],
      ].map((position) => computeDistanceM(referencePosition, position));
    // A probe's depths also have many decimals and barely vary, so a name needs more evidence.
    const isNearReference = distancesM && Math.min(...distancesM) < MAX_DISTANCE_FROM_FIELD_M;
    if (
      !isNearReference &&
      ![first, second].every(({ name }) => UNINFORMATIVE_NAME_PATTERN.test(name))
    )
      continue;
    const isLatitudeFirst = distancesM
      ? distancesM[1] < distancesM[0]
      : Math.abs(b) > 90 || (Math.abs(a) <= 70 && a > b);
    return isLatitudeFirst
      ? { latitude: first, longitude: second }
      : { longitude: first, latitude: second };
  }
  return null;
}

/** Its role makes the import name the other, missing column instead of dropping the positions. */
function findLoneCoordinate(columns) {
  const column = columns.find(
    ({ name, type }) => type === 'number' && /^(lat|latitude|lon|longitude)$/i.test(name),
  );
  if (!column) return null;
  return hasMeaning(column.name, 'latitude') ? { latitude: column } : { longitude: column };
}

/** Returns the `longitude` and `latitude` columns, which may hold projected metres, or null. */
export function proposePositionColumns(columns, referencePosition) {
  return (
    findNamedPair(columns, 'longitude', 'latitude') ??
    findAxisPair(columns) ??
    findPairByContents(columns, referencePosition) ??
    findLoneCoordinate(columns)
  );
}
