const MAX_CONTINUATION_LINES = 20;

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

const countDelimiters = (line, delimiter) => line.split(delimiter).length - 1;

/** Returns the index of the line that closes a cell with line breaks, or -1. */
function findClosingLineIndex(lines, startIndex, delimiter) {
  const endIndex = Math.min(lines.length, startIndex + MAX_CONTINUATION_LINES + 1);
  const rowDelimiterCount = Math.max(
    1,
    countDelimiters(lines[startIndex], delimiter),
    countDelimiters(lines[startIndex - 1] ?? '', delimiter),
  );
  let record = lines[startIndex];
  const openingIndex = record.lastIndexOf(`${delimiter}"`) + 1;
  for (let index = startIndex + 1; index < endIndex; index++) {
    record += ` ${lines[index]}`;
    if (!lines[index].includes('"') || endsInsideQuotes(record, delimiter)) continue;
    // Two stray quotes also pair up, but then the "cell" holds a whole row's delimiters.
    const cellText = record.slice(openingIndex, record.indexOf('"', lines[startIndex].length));
    return countDelimiters(cellText, delimiter) < rowDelimiterCount ? index : -1;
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
  const paddingPattern = new RegExp(
    `(?<=^|[${delimiter}]) +(?=")|(?<=") +(?=$|[${delimiter}])`,
    'gm',
  );
  const lines = (delimiter === ' ' ? text : text.replace(paddingPattern, '')).split('\n');
  lines.forEach((line, index) => {
    if (!endsInsideQuotes(line, delimiter)) return;
    const closingIndex = findClosingLineIndex(lines, index, delimiter);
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
