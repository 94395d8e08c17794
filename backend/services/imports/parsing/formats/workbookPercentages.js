// A cell that shows 20.75% holds 0.2075, and the workbook reader does not report cell formats. So
// such values get a suffix in the sheet's XML, which its `parseNumber` option then sees.
import { decodeXml, scanXml } from '../../../files/index.js';

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
/** A quoted, escaped or padding percent sign is a label, and does not scale the value. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
const CELL_VALUE_PATTERN =
  /<(?:\w{1,9}:)?c(\s[^<>/]{0,200})>\s*(?:<(?:\w{1,9}:)?f\b[^<>]*(?:\/>|>[^<]*<\/[\w:]+>)\s*)?<(?:\w{1,9}:)?v>[^<]+/g;

function listPercentStyleIndexes(stylesEntry) {
  const formatIds = new Set(BUILT_IN_PERCENT_FORMAT_IDS);
  const styleIndexes = new Set();
  let styleIndex = NaN;
  scanXml(decodeXml(stylesEntry), {
    openTag(prefixedTag, getAttributes, decodeEntities) {
      const tag = prefixedTag.replace(/^\w+:/, '');
      const { numFmtId, formatCode = '' } = getAttributes();
      if (tag === 'cellXfs') styleIndex = 0;
      if (
        tag === 'numFmt' &&
        decodeEntities(formatCode).replace(FORMAT_LITERAL_PATTERN, '').includes('%')
      )
        formatIds.add(numFmtId);
      if (tag !== 'xf' || Number.isNaN(styleIndex)) return;
      if (formatIds.has(numFmtId)) styleIndexes.add(styleIndex);
      styleIndex++;
    },
    // The workbook reader reports damaged styles.
    error() {},
  });
  return styleIndexes;
}

/** Returns a function from a sheet's entry to one whose percentages are marked. */
export function createPercentageMarker(stylesEntry) {
  const styleIndexes = stylesEntry ? listPercentStyleIndexes(stylesEntry) : new Set();
  if (styleIndexes.size === 0) return (sheet) => sheet;
  const isPercentage = (attributes) =>
    styleIndexes.has(Number(/\ss="(\d+)"/.exec(attributes)?.[1])) &&
    !/\st="(?!n")/.test(attributes);
  return ({ path, bytes }) => {
    const text = bytes
      .toString('latin1')
      .replace(CELL_VALUE_PATTERN, (match, attributes) =>
        isPercentage(attributes) ? `${match}%` : match,
      );
    return { path, bytes: Buffer.from(text, 'latin1') };
  };
}

/** Returns a number, or `{ percentage }` for a marked value. */
export function parseMarkedNumber(text) {
  if (!text.endsWith('%')) return Number(text);
  return { percentage: Number((100 * parseFloat(text)).toPrecision(15)) };
}
