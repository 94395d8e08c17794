import { readSheet } from 'read-excel-file/node';

function normalizeCell(cell) {
  if (!(cell instanceof Date)) return cell;
  return new Date(Math.round(cell / 1000) * 1000).toISOString().slice(0, 19);
}

/** The rows of an XLSX sheet as objects keyed by header, with dates as ISO 8601 without a zone. */
export async function readSheetRecords(workbook, sheet = 1) {
  const pieces = ArrayBuffer.isView(workbook) ? [workbook] : [...workbook];
  const [headers, ...rows] = await readSheet(Buffer.concat(pieces), sheet);
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, normalizeCell(row[index])])),
  );
}
