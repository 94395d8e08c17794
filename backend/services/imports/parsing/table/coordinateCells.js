import { parseDegrees } from '../cells/numbers.js';
import { hasMeaning } from './columnNames.js';

const AXES = [
  {
    role: 'latitude',
    axisMeaning: 'y',
    letterPattern: /^\s*[NSÉD]\s*$/i,
    negativePattern: /[SD]/i,
    limit: 90,
  },
  {
    role: 'longitude',
    axisMeaning: 'x',
    letterPattern: /^\s*([EWK]|Ny)\s*$/i,
    negativePattern: /W|Ny/i,
    limit: 180,
  },
];
const MIN_MATCHING_SHARE = 0.8;

const isMostly = ({ sampleCells }, isMatch) =>
  sampleCells.filter(isMatch).length > MIN_MATCHING_SHARE * sampleCells.length;

/** A wind speed beside its compass point has fewer decimals. */
const hasCoordinateCells = (column) =>
  column?.sampleCells.some((cell) => /[.,]\d{3}/.test(cell)) &&
  isMostly(column, (cell) => Number.isFinite(parseDegrees(cell)));

function findAxisColumns(columns, { role, axisMeaning, letterPattern }, takenColumn) {
  const letterColumns = columns.filter(
    (column) => column.type === 'text' && isMostly(column, (cell) => letterPattern.test(cell)),
  );
  const findNamed = (meaning) =>
    columns.find((column) => hasMeaning(column.name, meaning) && !letterColumns.includes(column));
  const column =
    findNamed(role) ??
    [-1, 1]
      .flatMap((step) => letterColumns.map(({ index }) => columns[index + step]))
      .find((other) => other !== takenColumn && hasCoordinateCells(other)) ??
    (letterColumns.length > 0 ? findNamed(axisMeaning) : undefined);
  const letters = letterColumns.find(
    ({ index, name }) => Math.abs(index - column?.index) <= 2 && !/wind|sz[eé]lir/i.test(name),
  );
  return { column, letters, isNamed: Boolean(findNamed(role)) };
}

/** NMEA 0183 writes 47° 6.5′ as 4706.5. */
function convertNmeaDegrees(value) {
  const minutes = value % 100;
  return Math.abs(minutes) < 60 ? Number((Math.trunc(value / 100) + minutes / 60).toFixed(9)) : NaN;
}

/**
 * Finds coordinates that are written as in a GPS receiver's sentences: with the hemisphere in a
 * column of its own, or in degrees and minutes run together. Returns, by column, the `role` and a
 * `readCell(cells)` that gives signed decimal degrees.
 */
export function findCoordinateReaders(columns) {
  const axes = [];
  for (const axis of AXES)
    axes.push({ ...axis, ...findAxisColumns(columns, axis, axes[0]?.column) });
  if (axes.some(({ column }) => !column || column.role) || axes[0].column === axes[1].column)
    return new Map();
  const hasLetters = axes.every(({ letters }) => letters);
  const isNmea =
    (hasLetters || axes.every(({ isNamed }) => isNamed)) &&
    axes[0].column.sampleCells.some(parseDegrees) &&
    isMostly(axes[0].column, (cell) => !parseDegrees(cell) || Math.abs(parseDegrees(cell)) > 180) &&
    axes.every(({ column, limit }) =>
      isMostly(column, (cell) => Math.abs(convertNmeaDegrees(parseDegrees(cell))) <= limit),
    );
  if (!hasLetters && !isNmea) return new Map();

  const createCellReader =
    ({ column, letters, negativePattern }) =>
    (cells) => {
      const value = parseDegrees(cells[column.index]);
      if (Number.isNaN(value)) return cells[column.index];
      const degrees = isNmea ? convertNmeaDegrees(value) : value;
      return hasLetters && negativePattern.test(cells[letters.index] ?? '')
        ? -Math.abs(degrees)
        : degrees;
    };
  return new Map(
    axes.map((axis) => [axis.column, { role: axis.role, readCell: createCellReader(axis) }]),
  );
}
