const SPACE_OR_CONTROL_PATTERN = /[\s\u0000-\u001f\u007f]+/g;

/** A cell is a string, a number (spreadsheets and binary formats), or NaN, null or undefined. */
export function isEmptyCell(cell) {
  return typeof cell === 'string'
    ? cell.trim() === ''
    : typeof cell !== 'number' || Number.isNaN(cell);
}

export function isEmptyRow(cells) {
  return cells.every(isEmptyCell);
}

/** Returns the cell as one trimmed line of composed Unicode. */
export function getCellText(cell) {
  return String(cell ?? '')
    .normalize('NFC')
    .replace(SPACE_OR_CONTROL_PATTERN, ' ')
    .trim();
}

export function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).toWellFormed()}…` : text;
}

/** Splits a name into lower-case words without accents: "GPS_Szélesség" gives "gps szelesseg". */
export function getSearchKey(text) {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\d#]+/gu, ' ')
    .trim();
}
