import { hasMeaning } from './columnNames.js';
import { isUnitText } from './headingUnits.js';

const NUMBER_WITH_SUFFIX_PATTERN = /^[+-]?\d[\d.,]*\s?([^\d\s.,]\D{0,9}[23]?)$/;

/** Returns the unit that most of `cells` end with, as in "17.2 °C", or null. */
function findCellUnit(cells) {
  const suffixes = cells.map((cell) => NUMBER_WITH_SUFFIX_PATTERN.exec(String(cell).trim())?.[1]);
  const unit = suffixes.find(Boolean);
  const isShared = suffixes.filter((suffix) => suffix === unit).length > cells.length / 2;
  // A single letter is more often part of an id, such as field "12C".
  return unit && isShared && isUnitText(unit) && !/^[A-Z]$/.test(unit) ? unit : null;
}

/** Returns the `unit` of a column's cells and a `readCell(cells)` that strips it, or null. */
export function findUnitCellReader({ index, name, type, sampleCells }) {
  const unit = type === 'text' && !hasMeaning(name, 'depth') && findCellUnit(sampleCells);
  if (!unit) return null;
  const readCell = ({ [index]: cell }) =>
    typeof cell === 'string' && cell.trim().endsWith(unit)
      ? cell.trim().slice(0, -unit.length)
      : cell;
  return { unit, readCell };
}
