import { DomainError } from '@barazda/core';
import { assertRowCount } from '../limits.js';
import { readFeatureRows } from './readFeatureRows.js';

/** Title rows can precede the header. */
const SEARCHED_ROW_COUNT = 10;
const WKT_PATTERN = /^\s*(SRID=\d+;)?(MULTI)?(POINT|POLYGON)\s*(ZM?|M)?\s*\(/i;
const LATITUDE_PATTERN = /^\s*lat(itude)?\b/i;
/** Stands for a title, header or empty row, so that a feature's number is its line. */
const NO_FEATURE = { geometry: { type: 'LineString', coordinates: [[0, 0]] }, properties: {} };

const isWkt = (cell) => typeof cell === 'string' && WKT_PATTERN.test(cell);

function listRows({ rowCount, visitRows }, maxRowCount = rowCount) {
  const rows = [];
  visitRows(0, Math.min(rowCount, maxRowCount), (cells, index) => void (rows[index] = [...cells]));
  return rows;
}

/** The names in the first of `rows` that is no title, with any row of units below it. */
function readHeader(rows, wktIndex) {
  const headerIndex = rows.findIndex(
    (cells) => cells?.[wktIndex] && cells.filter(Boolean).length > 1,
  );
  const nextRow = rows[headerIndex + 1];
  const units = nextRow && !nextRow[wktIndex] ? nextRow : null;
  return {
    header: rows[headerIndex]?.map((name, column) =>
      /[^\s-]/.test(units?.[column] ?? '') ? `${name} (${units[column]})` : name,
    ),
    dataIndex: headerIndex + (units ? 2 : 1),
  };
}

function parseWkt(Geometry, text, line) {
  try {
    return Geometry.parse(text.replace(/\s/g, ' ').trim().toUpperCase());
  } catch (error) {
    const message = `The WKT geometry on line ${line} is invalid: ${error.message}.`;
    throw new DomainError('invalidWkt', message, { line });
  }
}

/** Reads a table `source` that has a column of WKT geometries as features. Returns any other as it is. */
export async function readWktRows(unit, source) {
  const firstRows = listRows(source, SEARCHED_ROW_COUNT);
  const firstIndex = firstRows.findIndex((cells) => cells?.some(isWkt));
  if (firstIndex < 0) return source;
  const wktIndex = firstRows[firstIndex].findIndex(isWkt);
  const { header, dataIndex } = readHeader(firstRows.slice(0, firstIndex), wktIndex);
  if (!header) return source;
  const hasPoints = /POINT/i.test(firstRows[firstIndex][wktIndex]);
  if (hasPoints && header.some((name) => LATITUDE_PATTERN.test(name))) return source;

  assertRowCount(source.rowCount - dataIndex);
  const { Geometry } = (await import('wkx')).default;
  const rows = listRows(source);
  function readFeature(index) {
    const cells = rows[index];
    if (index < dataIndex || !cells?.some(Boolean)) return NO_FEATURE;
    const text = String(cells[wktIndex] ?? '');
    const entries = header.map((name, column) => [name, cells[column]]);
    return {
      geometry: text.trim() ? parseWkt(Geometry, text, index + 1).toGeoJSON() : null,
      properties: Object.fromEntries(
        entries.filter(([name], column) => name && column !== wktIndex),
      ),
    };
  }
  const { srid } = parseWkt(Geometry, rows[firstIndex][wktIndex], firstIndex + 1);
  const features = {
    featureCount: rows.length,
    readFeature,
    declaration: srid ? `EPSG:${srid}` : null,
  };
  return {
    ...(await readFeatureRows(unit, features)),
    name: source.name,
    encoding: source.encoding,
  };
}
