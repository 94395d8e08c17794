import { DAY_MS, getZoneOffsetMs } from '../time/index.js';
import { createZipEncoder } from './contentStreams.js';
import { formatDecimal } from './formatDecimal.js';

// The XLSX writers that run on Hermes build a whole sheet in memory, in one synchronous step.

const DEFAULT_COLUMN_WIDTH = 14;
const UNIX_EPOCH_SERIAL = 25_569;
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMA_URL = 'http://schemas.openxmlformats.org';
const SHEET_NAMESPACE = `${SCHEMA_URL}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMA_URL}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Indexes into `cellXfs`. Excel localises the date codes, so one file serves every language. */
export const CELL_FORMATS = {
  header: 1,
  text: 2,
  wrappedText: 3,
  date: 4,
  dateTime: 5,
  timestamp: 6,
};

// A text cell is never evaluated, and the built-in format 49 ("@") keeps it text when it is edited.
const STYLES_XML = `${XML_DECLARATION}<styleSheet xmlns="${SHEET_NAMESPACE}">
<numFmts count="3">
<numFmt numFmtId="164" formatCode="yyyy-mm-dd"/>
<numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/>
<numFmt numFmtId="166" formatCode="yyyy-mm-dd hh:mm:ss"/>
</numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="7">
<xf numFmtId="0"/>
<xf numFmtId="49" applyNumberFormat="1" fontId="1" applyFont="1" applyAlignment="1"><alignment wrapText="1"/></xf>
<xf numFmtId="49" applyNumberFormat="1"/>
<xf numFmtId="49" applyNumberFormat="1" applyAlignment="1"><alignment wrapText="1"/></xf>
<xf numFmtId="164" applyNumberFormat="1"/>
<xf numFmtId="165" applyNumberFormat="1"/>
<xf numFmtId="166" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** A spreadsheet date has no zone, so it holds the clock reading in `timeZone`. */
export function createWallDate(timeMs, timeZone) {
  return Number.isFinite(timeMs) ? new Date(timeMs + getZoneOffsetMs(timeMs, timeZone)) : null;
}

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
/** XLSX writes what XML cannot hold as _xHHHH_, so text of that form needs its "_" escaped. */
const ESCAPED_PATTERN = /[&<>"]|[^\t\n\u0020-\uFFFD]|_(?=x[\dA-Fa-f]{4}_)/g;

const escapeCharacter = (character) =>
  XML_ENTITIES[character] ??
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
const escapeText = (text) => text.replace(ESCAPED_PATTERN, escapeCharacter);

const getColumnName = (index) =>
  (index < 26 ? '' : getColumnName(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

function formatCell(address, value, format) {
  if (typeof value === 'string' && value !== '') {
    return `<c r="${address}" s="${format ?? CELL_FORMATS.text}" t="inlineStr"><is><t xml:space="preserve">${escapeText(value)}</t></is></c>`;
  }
  if (value instanceof Date && Number.isFinite(value.getTime())) {
    return `<c r="${address}" s="${format}"><v>${value.getTime() / DAY_MS + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  return Number.isFinite(value) ? `<c r="${address}"><v>${formatDecimal(value)}</v></c>` : '';
}

function* formatSheet({ rows, columns }) {
  const columnNames = columns.map((_, index) => getColumnName(index));
  const widths = columns.map(
    ({ width = DEFAULT_COLUMN_WIDTH }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const headers = columns.map(({ header }, index) =>
    formatCell(`${columnNames[index]}1`, header, CELL_FORMATS.header),
  );
  yield `${XML_DECLARATION}<worksheet xmlns="${SHEET_NAMESPACE}"><sheetViews><sheetView workbookViewId="0">`;
  yield '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';
  yield `<cols>${widths.join('')}</cols><sheetData><row r="1">${headers.join('')}</row>`;
  let rowNumber = 1;
  for (const row of rows) {
    let xml = `<row r="${++rowNumber}">`;
    for (let index = 0; index < columns.length; index++) {
      const { getValue, format } = columns[index];
      xml += formatCell(columnNames[index] + rowNumber, getValue(row), format);
    }
    yield `${xml}</row>`;
  }
  yield '</sheetData><pageSetup orientation="landscape"/></worksheet>';
}

function formatRelationships(parts) {
  const elements = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMA_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function formatContentTypes(parts) {
  const elements = [
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...[{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
      ({ path, type }) =>
        `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
    ),
  ];
  return `${XML_DECLARATION}<Types xmlns="${SCHEMA_URL}/package/2006/content-types">${elements.join('')}</Types>`;
}

function formatSheetList(sheets) {
  const elements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${XML_DECLARATION}<workbook xmlns="${SHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

/**
 * Generates the bytes of an XLSX file. A sheet is `{ name, rows, columns }` with iterable `rows`,
 * and a column is `{ header, getValue(row), width?, format? }`. A missing value is an empty cell.
 */
export function* createWorkbook(sheets) {
  const parts = [
    ...sheets.map((sheet, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      type: 'worksheet',
      content: formatSheet(sheet),
    })),
    { path: 'styles.xml', type: 'styles', content: STYLES_XML },
  ];
  const entries = [
    ['[Content_Types].xml', formatContentTypes(parts)],
    ['_rels/.rels', formatRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }])],
    ['xl/workbook.xml', formatSheetList(sheets)],
    ['xl/_rels/workbook.xml.rels', formatRelationships(parts)],
    ...parts.map(({ path, content }) => [`xl/${path}`, content]),
  ];
  const zip = createZipEncoder();
  for (const [path, content] of entries) yield* zip.encodeEntry(path, content, 1);
  yield* zip.encodeEnd();
}
