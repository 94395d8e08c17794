import { countValueCells } from '../cells/cellTypes.js';
import { getCellText, truncateText } from '../cells/text.js';
import { hasAnyMeaning, hasMeaning } from './columnNames.js';
import { findLegendUnit, isUnitText, splitHeading, stripBrackets } from './headingUnits.js';

const MAX_HEADER_ROW_COUNT = 6;
const MAX_HEADING_LENGTH = 300;
const STRAY_ROW_PENALTY = 0.15;
const COMMENT_PATTERN = /^((comments?|notes?|remarks?|megjegyzés|kommentar|bemerkung)(:|$)|\/\/)/i;
const UNIT_ROW_LABEL_PATTERN = /^(-+|units?|mértékegység|einheit)$/i;
const STATISTIC_PATTERN = /^(avg|aver|average|mean|min|max|sum|last|time|átlag|összeg)\.?$/i;

const countFilledCells = (row) => row.filter(Boolean).length;
const countDistinctCells = (row) => new Set(row.filter(Boolean)).size;

function isUnitRow(row, columnTypes) {
  const cells = row.filter((_, index) => columnTypes[index] !== 'text');
  const units = cells.filter((cell) => /^\[.*\]$/.test(cell) || isUnitText(stripBrackets(cell)));
  return units.length > 0 && units.length >= countFilledCells(cells) / 4;
}

/** Under the names, only units and rows that leave the date blank belong to the header. */
function isSubheaderRow(row, columnTypes) {
  const dateCell = row[Math.max(0, columnTypes.indexOf('date'))] ?? '';
  return /^([#-]*|TS|depth|mélység)$|yy|éé|^[([]/i.test(dateCell) || isUnitRow(row, columnTypes);
}

/** A first column may be named "Note" too, but then familiar names follow. */
function isCommentRow([first, ...rest]) {
  return (
    COMMENT_PATTERN.test(first) && !rest.some((cell) => hasAnyMeaning(cell) && !/ .* /.test(cell))
  );
}

/** Names cover the data's columns, differ from each other and include familiar words. */
function scoreNameRow(row, usedIndexes) {
  const cells = usedIndexes.map((index) => row[index] ?? '');
  const filledCount = countFilledCells(cells);
  if (filledCount < Math.min(usedIndexes.length, Math.max(2, usedIndexes.length / 2))) {
    // A data frame's index column has no name.
    const lacksOnlyFirstName = filledCount > 0 && cells.slice(1).every(Boolean);
    if (!lacksOnlyFirstName) return 0;
  }
  const familiarCount = cells.filter((cell) => hasAnyMeaning(splitHeading(cell).name)).length;
  const unitCount = cells.filter((cell) => isUnitText(stripBrackets(cell))).length;
  const nameCount = countDistinctCells(cells) - (unitCount + countValueCells(cells)) / 2;
  return (
    (Math.max(nameCount, 0.1) + familiarCount / 4) / usedIndexes.length + Math.sign(familiarCount)
  );
}

function findNameRowIndex(rows, columnTypes) {
  const columnCount = columnTypes.length || (rows.at(-1)?.length ?? 0);
  const usedIndexes = [...Array(columnCount).keys()].filter(
    (index) => columnTypes[index] !== 'missing',
  );
  // Any number of lines of prose may follow the names.
  const isProse = (row) => Boolean(row[0]) && countFilledCells(row) === 1 && usedIndexes.length > 1;
  const rowIndexes = [...rows.keys()].filter((index) => !isProse(rows[index]));
  const candidates = rowIndexes.slice(-MAX_HEADER_ROW_COUNT).flatMap((index) => {
    const nameScore = scoreNameRow(rows[index], usedIndexes);
    const namesDateColumn = rows[index].some(
      (cell, columnIndex) => columnTypes[columnIndex] === 'date' && hasMeaning(cell, 'timestamp'),
    );
    const strayRows = rows
      .slice(index + 1)
      .filter((row) => !isProse(row) && !isSubheaderRow(row, columnTypes));
    return nameScore > 0
      ? { index, score: nameScore + namesDateColumn - STRAY_ROW_PENALTY * strayRows.length }
      : [];
  });
  return candidates.sort((a, b) => b.score - a.score || b.index - a.index)[0]?.index ?? -1;
}

/** A merged group cell is saved in its first column only. */
function fillGroupRow(row, names) {
  const isSparse = countFilledCells(row) <= names.length * 0.6;
  let group = '';
  return names.map((name, index) => {
    // A group with a unit is one metric, which spans only its own statistics.
    const isInGroup = STATISTIC_PATTERN.test(name) || (isSparse && !splitHeading(group).unit);
    if (row[index] || !isInGroup) group = row[index] ?? '';
    return group;
  });
}

/** Returns the header row that best tells repeated names apart, such as ports or probe depths. */
function findQualifierRow(candidateRows, labels, names) {
  const countNames = (row) => new Set(labels.map((label, index) => label + row[index])).size;
  const hasBareStatistic = names.some(
    (name) => STATISTIC_PATTERN.test(name) && !/time/i.test(name),
  );
  const hasRepeatedName = countDistinctCells(labels) < countFilledCells(labels);
  if (!hasBareStatistic && !hasRepeatedName) return [];
  return candidateRows
    .filter((row) => row.slice(1).some(Boolean))
    .map((row) => fillGroupRow(row, names))
    .reduce((best, row) => (best.length && countNames(best) >= countNames(row) ? best : row), []);
}

/**
 * Combines the rows above the data into `headings`, one `{ label, name, unit }` per named column.
 * Also returns the `titleLines` above the header and the `startIndex` of the row after it.
 */
export function readHeadings(rowsAboveData, columnTypes) {
  const textRows = rowsAboveData
    .map((cells) => cells.map((cell) => truncateText(getCellText(cell), MAX_HEADING_LENGTH)))
    .map(([first = '', ...rest]) => [first.replace(/^#+ ?(?=\S)/, ''), ...rest]);
  const filledRows = textRows.filter(countFilledCells);
  const rows = filledRows.filter((row) => !isCommentRow(row));
  const nameRowIndex = findNameRowIndex(rows, columnTypes);
  const rowsAbove =
    nameRowIndex < 0 ? filledRows : filledRows.slice(0, filledRows.indexOf(rows[nameRowIndex]));
  const titleLines = rowsAbove.map((row) => row.join(' ').trim());
  if (nameRowIndex < 0) return { headings: [], titleLines, startIndex: textRows.length };

  const labels = rows[nameRowIndex];
  const parts = labels.map(splitHeading);
  const rowsBelow = rows.slice(nameRowIndex + 1);
  const dataRow = rowsBelow.find((row) => !isSubheaderRow(row, columnTypes));
  if (dataRow) rowsBelow.length = rowsBelow.indexOf(dataRow);
  const unitRow = rowsBelow.find((row) => isUnitRow(row, columnTypes));
  const qualifierRow = findQualifierRow(
    [...rowsBelow.filter((row) => row !== unitRow), ...rowsAbove.slice(-3).reverse()],
    labels,
    parts.map(({ name }) => name),
  );

  const headings = parts.map(({ name, unit }, index) => {
    const isMeasured = ['number', 'missing'].includes(columnTypes[index]);
    const isQualified = isMeasured && (STATISTIC_PATTERN.test(name) || !hasAnyMeaning(name));
    const qualifierLabel = (isQualified && qualifierRow[index]) || '';
    const qualifier = splitHeading(qualifierLabel);
    const unitBelow = stripBrackets(unitRow?.[index] ?? '').replace(UNIT_ROW_LABEL_PATTERN, '');
    return {
      label: `${qualifierLabel} ${labels[index]}`.trim(),
      name: `${qualifier.name} ${name}`.trim(),
      unit:
        unit ||
        unitBelow ||
        qualifier.unit ||
        (hasAnyMeaning(name) ? '' : findLegendUnit(name, titleLines)),
    };
  });
  return {
    headings,
    titleLines,
    startIndex: dataRow ? textRows.indexOf(dataRow) : textRows.length,
  };
}
