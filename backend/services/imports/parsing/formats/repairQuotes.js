const MAX_CONTINUATION_LINES = 20;
const SAMPLE_LINE_COUNT = 100;

/** Returns whether `line` ends inside a quoted cell. A quote inside an unquoted cell is text. */
function endsInsideQuotes(line, delimiter) {
  let isInside = false;
  for (let index = line.indexOf('"'); index >= 0; index = line.indexOf('"', index + 1)) {
    if (!isInside) isInside = index === 0 || line[index - 1] === delimiter;
    else if (line[index + 1] === '"') index++;
    else isInside = index + 1 < line.length && line[index + 1] !== delimiter;
  }
  return isInside;
}

/** Papa Parse takes a quote after a space as text. */
function trimQuotedCells(text, delimiter) {
  if (delimiter === ' ' || !/ "|" /.test(text)) return text;
  const quotedCell = '"[^"\\n]*(?:""[^"\\n]*){0,100}"';
  return text.replace(
    new RegExp(`(?<=^|[${delimiter}]) *(${quotedCell}) *(?=$|[${delimiter}])`, 'gm'),
    '$1',
  );
}

const countDelimiters = (line, delimiter) => line.split(delimiter).length - 1;

/** Returns the fewest delimiters that an ordinary row has, or the header's if most rows are broken. */
function countRowDelimiters(lines, delimiter) {
  const isWhole = (line) => line.split('"').length % 2 === 1;
  const listCounts = (sample) =>
    sample
      .filter((line) => line.includes(delimiter) && isWhole(line))
      .map((line) => countDelimiters(line, delimiter))
      .sort((a, b) => a - b);
  const tail = lines.slice(-SAMPLE_LINE_COUNT);
  const counts = listCounts(tail);
  const rowCount = counts[Math.floor(counts.length / 10)];
  if (counts.length > tail.filter((line) => !isWhole(line)).length) return rowCount;
  return listCounts(lines.slice(0, SAMPLE_LINE_COUNT)).at(-1) ?? rowCount ?? Infinity;
}

/** Returns the index of the line that closes a cell with line breaks, or -1. */
function findClosingLineIndex(lines, startIndex, delimiter, rowDelimiterCount) {
  const endIndex = Math.min(lines.length, startIndex + MAX_CONTINUATION_LINES + 1);
  let record = '';
  let wholeRowCount = 0;
  for (let index = startIndex; index < endIndex; index++) {
    // Two stray quotes also pair up, but then they join lines that are whole rows.
    if (countDelimiters(lines[index], delimiter) >= rowDelimiterCount && ++wholeRowCount > 1) break;
    record += index === startIndex ? lines[index] : ` ${lines[index]}`;
    if (!endsInsideQuotes(record, delimiter)) return index;
  }
  return -1;
}

/**
 * Makes every record exactly one line, so that an unclosed quote cannot swallow the rows after it.
 * A cell with line breaks is joined, leaving empty lines that keep the line numbers.
 */
export function repairQuotes(text, delimiter) {
  const unclosedQuoteLines = new Set();
  if (!text.includes('"')) return { text, unclosedQuoteLines };
  const lines = trimQuotedCells(text, delimiter).split('\n');
  const rowDelimiterCount = countRowDelimiters(lines, delimiter);
  lines.forEach((line, index) => {
    if (!endsInsideQuotes(line, delimiter)) return;
    const closingIndex = findClosingLineIndex(lines, index, delimiter, rowDelimiterCount);
    if (closingIndex < 0) {
      unclosedQuoteLines.add(index + 1);
      lines[index] = line.replaceAll('"', '');
    } else {
      lines[index] = lines.slice(index, closingIndex + 1).join(' ');
      lines.fill('', index + 1, closingIndex + 1);
    }
  });
  return { text: lines.join('\n'), unclosedQuoteLines };
}
