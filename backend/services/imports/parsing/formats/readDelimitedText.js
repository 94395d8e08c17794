import { assertUploadSize, DomainError } from '@barazda/core';
import Papa from 'papaparse';
import { decodeText, detectEncoding, isBinary } from '../../../files/index.js';
import { assertRowCount } from '../limits.js';
import { alignSpacedColumns } from './alignSpacedColumns.js';
import { detectDelimiter } from './detectDelimiter.js';
import { repairQuotes } from './repairQuotes.js';

const DELIMITER_SAMPLE_LINE_COUNT = 40;
const MAX_SAMPLE_LINE_LENGTH = 4096;
// A spreadsheet can save every one of its rows, most of them as bare delimiters.
const MAX_LINE_COUNT = 2 ** 20;

function assertTableText(text) {
  if (text === '') throw new DomainError('emptyFile', 'The file is empty.');
  if (/^\s*(<[?!a-z]|\{\s*"|\[\s*[[{])/i.test(text)) {
    throw new DomainError('markupFile', 'The file is XML, HTML or JSON, not a table.');
  }
}

/** Returns the offset of each line's start, then that of a line after the last. */
function findLineOffsets(text) {
  const offsets = [0];
  let lineCount = 1;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) {
    if (++lineCount <= MAX_LINE_COUNT) offsets.push(index + 1);
  }
  if (lineCount > MAX_LINE_COUNT) assertRowCount(lineCount);
  offsets.push(text.length + 1);
  return offsets;
}

function sampleLines(text) {
  const lines = [];
  const stepLength = Math.floor(text.length / DELIMITER_SAMPLE_LINE_COUNT);
  const findLineEnd = (offset) => text.indexOf('\n', offset) + 1 || text.length + 1;
  for (let offset = 0; offset < text.length; offset = findLineEnd(offset + stepLength)) {
    lines.push(
      text.slice(offset, Math.min(findLineEnd(offset) - 1, offset + MAX_SAMPLE_LINE_LENGTH)),
    );
  }
  return lines.filter((line) => /\S/.test(line) && !line.startsWith('#'));
}

/** Returns a row source that parses lines on demand, so that their cells are not kept in memory. */
export function readDelimitedText({ path: name, entry }, chosenEncoding) {
  assertUploadSize(entry.size);
  const { bytes } = entry;
  if (isBinary(bytes)) {
    throw new DomainError('binaryFile', 'The file is binary, not delimited text, XLSX or ZIP.');
  }
  const encoding = chosenEncoding ?? detectEncoding(bytes);
  let decodedText = decodeText(bytes, encoding).trimEnd();
  if (decodedText.includes('\r')) decodedText = decodedText.replace(/\r\n?/g, '\n');
  assertTableText(decodedText);
  const delimiter = detectDelimiter(sampleLines(decodedText));
  // This also refuses millions of lines before they are split.
  const decodedLineOffsets = findLineOffsets(decodedText);
  const alignedText = delimiter === ' ' && alignSpacedColumns(decodedText);
  const separator = alignedText ? '\t' : delimiter;
  const { text, unclosedQuoteLines } = repairQuotes(
    separator === ' '
      ? decodedText.replace(/[ \t]+/g, ' ').replace(/^ | $/gm, '')
      : alignedText || decodedText,
    separator,
  );
  const lineOffsets = text === decodedText ? decodedLineOffsets : findLineOffsets(text);
  const rowCount = lineOffsets.length - 1;

  function visitRows(startIndex, endIndex, visitRow) {
    const block = text.slice(
      lineOffsets[startIndex],
      lineOffsets[Math.min(endIndex, rowCount)] - 1,
    );
    let rowIndex = startIndex;
    Papa.parse(block, {
      delimiter: separator,
      newline: '\n',
      // The "fast" mode uses String.split, which is slower than Papa Parse's own scanner.
      fastMode: false,
      // Rows that the parser collects outlive minor garbage collections, which triples its time.
      step: ({ data }) => visitRow(data, rowIndex++),
    });
  }

  const rejectionsByLine = new Map([...unclosedQuoteLines].map((line) => [line, 'unclosedQuote']));
  return { name, encoding, delimiter, rejectionsByLine, rowCount, visitRows };
}
