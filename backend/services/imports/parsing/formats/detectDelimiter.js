import { countValueCells } from '../cells/cellTypes.js';

// In order of precedence: a comma may be a decimal mark in a file that uses one of the others.
const DELIMITERS = ['\t', ';', '|', ','];

function scoreDelimiter(lines, delimiter) {
  const rows = lines.map((line) => line.split(delimiter, 30)).filter((cells) => cells.length > 1);
  const valueCount = rows.reduce((sum, cells) => sum + countValueCells(cells), 0);
  return { delimiter, rowCount: rows.length, score: valueCount + rows.length };
}

/**
 * Picks the delimiter that yields the most numbers and dates. Papa Parse's own guess counts
 * fields, which title rows and decimal commas mislead.
 */
export function detectDelimiter(sampleLines) {
  const lines = sampleLines.map((line) => line.replace(/"[^"]*"/g, '0'));
  const best = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter)).reduce(
    (leader, candidate) => (candidate.score > leader.score ? candidate : leader),
  );
  if (best.delimiter !== ',' && best.rowCount >= lines.length / 2) return best.delimiter;

  // Another delimiter, or a comma that is not a decimal mark, rules out a space-separated line.
  const spacedLines = lines.filter((line) => !/[\t;|]|\D,|,\D|,\S*[,.]|[.:/]\d*,/.test(line));
  const compactLines = spacedLines.map((line) => line.trim().replace(/ +/g, ' '));
  return scoreDelimiter(compactLines, ' ').score > best.score ? ' ' : best.delimiter;
}
