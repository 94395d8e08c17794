import { greatest, leastIndex } from 'd3-array';

/** A quoted text and a time with its "a" or "pm" are one cell each. */
const TOKEN_PATTERN = /"[^"]{0,999}"|\d\d?:[\d:]{2,5} [ap]m?(?!\S)|\S+/gi;
const RULE_PATTERN = /^ *([-=_])\1{4}[-=_+ ]*$/;
const HEAD_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 4096;
/** A name with a space fills its column with two tokens in a few rows. */
const MIN_ALIGNED_SHARE = 0.9;

const splitTokens = (line) => line.match(TOKEN_PATTERN) ?? [];

function listTokens(line) {
  return Array.from(line.matchAll(TOKEN_PATTERN), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

function isDataLine(line) {
  const tokens = splitTokens(line);
  return (
    2 * tokens.filter((token) => /^[-+"]?\d|^-+$/.test(token)).length > tokens.length &&
    !RULE_PATTERN.test(line)
  );
}

/** The indexes of the longest run of data lines, since a title can have numbers too. */
function findDataRun(lines) {
  const runs = [[]];
  lines.slice(0, HEAD_LINE_COUNT).forEach((line, index) => {
    if (line.length < MAX_LINE_LENGTH && isDataLine(line)) runs.at(-1).push(index);
    else runs.push([]);
  });
  return greatest(runs, (run) => run.length);
}

/** The `{ start, end }` of each column, or null if `dataLines` are not aligned. */
function findColumnSpans(dataLines) {
  const mask = Array(MAX_LINE_LENGTH).fill(' ');
  for (const { start, end } of dataLines.flatMap(listTokens)) mask.fill('x', start, end);
  const spans = listTokens(mask.join(''));
  const isAligned = (line) =>
    placeTokens(line, spans).filter(Boolean).length === splitTokens(line).length;
  return spans.length > 1 &&
    dataLines.filter(isAligned).length >= MIN_ALIGNED_SHARE * dataLines.length
    ? spans
    : null;
}

/** Puts each token of `line` into the column that it overlaps most, or else the nearest. */
function placeTokens(line, spans) {
  const cells = spans.map(() => '');
  for (const { text, start, end } of listTokens(line.slice(0, MAX_LINE_LENGTH))) {
    const index = leastIndex(
      spans,
      (span) => Math.max(span.start, start) - Math.min(span.end, end),
    );
    cells[index] = `${cells[index]} ${text}`.trim();
  }
  return cells;
}

/**
 * Rewrites a table that is laid out with spaces as tab-separated text, line for line, or returns
 * null if its columns are not aligned. An empty cell and a name of several words or lines then
 * stay in their column.
 */
export function alignSpacedColumns(text) {
  const lines = text.split('\n');
  const runIndexes = findDataRun(lines);
  const isPadded = (line) => /^ | {2}\S/.test(line);
  const spans = findColumnSpans(runIndexes.map((index) => lines[index]));
  if (!spans || text.includes('\t') || !runIndexes.some((index) => isPadded(lines[index])))
    return null;

  function splitLine(line) {
    const tokens = RULE_PATTERN.test(line) ? [] : splitTokens(line);
    return tokens.length === spans.length || tokens.length === 0 || !isPadded(line)
      ? tokens
      : placeTokens(line, spans);
  }
  const isSeparator = (line) => !line.trim() || RULE_PATTERN.test(line);
  const linesAbove = lines.slice(0, runIndexes[0]);
  const firstDataIndex = lines.findIndex(
    (line) =>
      isDataLine(line) && splitTokens(line).length >= splitTokens(lines[runIndexes[0]]).length,
  );
  const nameIndex = linesAbove.slice(0, firstDataIndex).findLastIndex((line) => !isSeparator(line));
  const titleIndex = linesAbove.slice(0, nameIndex + 1).findLastIndex(isSeparator);
  const headerLines = lines.slice(titleIndex + 1, nameIndex + 1);
  const result = lines.map((line, index) =>
    index <= titleIndex ? line.trim() : splitLine(line).join('\t'),
  );
  // A colon marks a line of metadata, which is no part of the names.
  if (
    headerLines.length > 1 &&
    headerLines.every((line) => isPadded(line) && !/: |^#/.test(line) && !isDataLine(line))
  ) {
    const rows = headerLines.map(splitLine);
    result.fill('', titleIndex + 1, nameIndex);
    result[nameIndex] = spans
      .map((_, index) =>
        rows
          .map((cells) => cells[index])
          .join(' ')
          .trim(),
      )
      .join('\t');
  }
  return result.join('\n');
}
