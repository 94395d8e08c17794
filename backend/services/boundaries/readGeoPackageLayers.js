import { DomainError, MAX_UPLOAD_BYTES } from '@barazda/core';
import initSqlJs from 'sql.js';
import wkx from 'wkx';
import { assertUnpackedSize } from '../files/index.js';

/** A view could run any query for any time, so only real tables are read. */
const TABLES_QUERY = "SELECT name FROM sqlite_master WHERE sql LIKE 'CREATE TABLE%'";
const METADATA_TABLE_NAMES = ['gpkg_geometry_columns', 'gpkg_spatial_ref_sys'];
const LAYERS_QUERY = `
  SELECT table_name AS tableName, column_name AS columnName, organization,
         organization_coordsys_id AS code, definition, geometry_type_name LIKE '%POINT' AS hasPoints
  FROM gpkg_geometry_columns LEFT JOIN gpkg_spatial_ref_sys USING (srs_id)`;
const FLAGS_OFFSET = 3;
const HEADER_BYTES = 8;
/** By the envelope code in bits 1 to 3 of the flags. */
const ENVELOPE_BYTES = [0, 32, 48, 48, 64];
const MAX_VERTEX_BYTES = 32;

function* queryRows(database, query) {
  const statement = database.prepare(query);
  while (statement.step()) yield statement.getAsObject();
}

/** Returns null for a curve or a damaged geometry, whose feature then counts as skipped. */
function parseGeometry(blob) {
  try {
    const offset = HEADER_BYTES + ENVELOPE_BYTES[(blob[FLAGS_OFFSET] >> 1) & 0b111];
    return wkx.Geometry.parse(Buffer.from(blob.subarray(offset))).toGeoJSON();
  } catch {
    return null;
  }
}

/** The codes 0 and -1 stand for an undefined system. */
function getDeclaration({ organization, code, definition }) {
  if (!(code > 0)) return null;
  return /^(EPSG|ESRI)$/i.test(organization) ? `EPSG:${code}` : String(definition);
}

function readLayer(database, { tableName, columnName, ...system }, countShapes) {
  const rows = queryRows(database, `SELECT * FROM "${tableName.replaceAll('"', '""')}"`);
  const features = Array.from(rows, ({ [columnName]: blob, ...properties }) => {
    countShapes(0, Math.ceil(blob?.length / MAX_VERTEX_BYTES) || 1);
    const geometry = parseGeometry(blob);
    countShapes(Number(/Polygon/.test(geometry?.type)), 0);
    return { geometry, properties };
  });
  return { name: tableName, features, declaration: getDeclaration(system) };
}

/** Returns the line and polygon layers of a GeoPackage `unit`, and its point layers if `includesPoints`. */
export async function readGeoPackageLayers({ entry }, countShapes, includesPoints) {
  assertUnpackedSize(entry.size, MAX_UPLOAD_BYTES);
  const { Database } = await initSqlJs();
  const database = new Database(entry.bytes);
  try {
    const tableNames = Array.from(queryRows(database, TABLES_QUERY), ({ name }) =>
      name.toLowerCase(),
    );
    if (!METADATA_TABLE_NAMES.every((name) => tableNames.includes(name))) {
      throw new Error('it has no table of layers');
    }
    return [...queryRows(database, LAYERS_QUERY)]
      .filter(({ tableName }) => tableNames.includes(tableName.toLowerCase()))
      .filter(({ hasPoints }) => includesPoints || !hasPoints)
      .map((layer) => readLayer(database, layer, countShapes));
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('invalidGeoPackage', `The GeoPackage is unreadable: ${error.message}.`);
  } finally {
    database.close();
  }
}
