// Regenerates backend/services/geodata/datumShifts.json from the EPSG data in PROJ's database.
// Usage: node dev/geodata/generateDatumShifts.js PATH/TO/proj.db (needs the sqlite3 command).
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { normalizeDatumName } from '../../backend/services/geodata/normalizeDatumName.js';

const OUTPUT_URL = new URL('../../backend/services/geodata/datumShifts.json', import.meta.url);
const MAX_ERROR_M = 5;
const RADIANS_PER_ARC_SECOND = Math.PI / 648000;
const METHOD_CODES = { translation: 9603, positionVector: 9606, coordinateFrame: 9607 };
const WGS84_ROW = {
  datumCode: 6326,
  methodCode: METHOD_CODES.translation,
  tx: 0,
  ty: 0,
  tz: 0,
  west: -180,
  south: -90,
  east: 180,
  north: 90,
};

const SHIFT_QUERY = `
  SELECT crs.datum_code AS datumCode, shift.method_code AS methodCode, tx, ty, tz,
    rx * rotationUnit.conv_factor AS rx, ry * rotationUnit.conv_factor AS ry,
    rz * rotationUnit.conv_factor AS rz, scale_difference * scaleUnit.conv_factor AS scale,
    west_lon AS west, south_lat AS south, east_lon AS east, north_lat AS north
  FROM helmert_transformation shift
  JOIN geodetic_crs crs ON crs.auth_name = 'EPSG' AND crs.code = shift.source_crs_code
  JOIN usage ON object_table_name = 'helmert_transformation' AND object_auth_name = 'EPSG'
    AND object_code = shift.code
  JOIN extent ON extent.auth_name = extent_auth_name AND extent.code = extent_code
  LEFT JOIN unit_of_measure rotationUnit ON rotationUnit.code = rotation_uom_code
  LEFT JOIN unit_of_measure scaleUnit ON scaleUnit.code = scale_difference_uom_code
  WHERE shift.auth_name = 'EPSG' AND NOT shift.deprecated
    -- The target is WGS 84 (4326) or, for a datum that has no such shift, ETRS89 (4258).
    AND target_crs_code = (SELECT max(target_crs_code) FROM helmert_transformation_table
      WHERE auth_name = 'EPSG' AND source_crs_code = shift.source_crs_code
        AND target_crs_code IN (4258, 4326) AND NOT deprecated)
    AND translation_uom_code = 9001 AND accuracy <= ${MAX_ERROR_M}
    AND method_code IN (${Object.values(METHOD_CODES)})
    AND shift.code NOT IN (SELECT superseded_code FROM supersession WHERE same_source_target_crs
      AND superseded_table_name = 'helmert_transformation'
      AND replacement_table_name = 'helmert_transformation')
  ORDER BY datum_code, accuracy, abs((east_lon - west_lon) * (north_lat - south_lat)), shift.code`;

// A datum also goes by its aliases, by the names of deprecated datums that it replaces, and by the
// names of its variants on another prime meridian, such as "MGI (Ferro)".
const NAME_QUERY = `
  WITH relation(datumCode, relatedCode) AS (
    SELECT code, code FROM geodetic_datum WHERE auth_name = 'EPSG'
    UNION SELECT target.datum_code, source.datum_code FROM (
      SELECT deprecated_code AS sourceCode, replacement_code AS targetCode FROM deprecation
        WHERE table_name = 'geodetic_crs' AND deprecated_auth_name = 'EPSG'
      UNION SELECT source_crs_code, target_crs_code FROM other_transformation
        WHERE auth_name = 'EPSG' AND method_name = 'Longitude rotation' AND NOT deprecated
        GROUP BY source_crs_code HAVING code = min(code))
    JOIN geodetic_crs source ON source.auth_name = 'EPSG' AND source.code = sourceCode
    JOIN geodetic_crs target ON target.auth_name = 'EPSG' AND target.code = targetCode
    JOIN geodetic_datum datum ON datum.auth_name = 'EPSG' AND datum.code = source.datum_code
    WHERE datum.deprecated OR prime_meridian_code != 8901)
  SELECT datumCode, name FROM relation
    JOIN geodetic_datum ON auth_name = 'EPSG' AND code = relatedCode
  UNION SELECT datumCode, alt_name FROM relation
    JOIN alias_name ON table_name = 'geodetic_datum' AND auth_name = 'EPSG' AND code = relatedCode`;

const runQuery = (query) =>
  JSON.parse(execFileSync('sqlite3', ['-json', '-readonly', process.argv[2], query]));

const roundValue = (value) => Number(value.toFixed(6));

/** `toWgs84` follows the position vector convention, in metres, arc-seconds and ppm. */
function convertShift({ methodCode, tx, ty, tz, rx, ry, rz, scale, west, south, east, north }) {
  const sign = methodCode === METHOD_CODES.coordinateFrame ? -1 : 1;
  const rotations = [rx, ry, rz].map((radians) => (sign * radians) / RADIANS_PER_ARC_SECOND);
  const extraParameters =
    methodCode === METHOD_CODES.translation ? [] : [...rotations, scale * 1e6];
  return {
    bounds: [west, south, east, north].map(roundValue),
    toWgs84: [tx, ty, tz, ...extraParameters].map(roundValue),
  };
}

const shiftRows = [WGS84_ROW, ...runQuery(SHIFT_QUERY)];
const nameRows = runQuery(NAME_QUERY);
const datums = [...new Set(shiftRows.map((row) => row.datumCode))].map((datumCode) => {
  const selectRows = (rows) => rows.filter((row) => row.datumCode === datumCode);
  return {
    names: [...new Set(selectRows(nameRows).map((row) => normalizeDatumName(row.name)))],
    shifts: selectRows(shiftRows).map(convertShift),
  };
});

const allNames = datums.flatMap((datum) => datum.names);
const isUnambiguous = (name) => name && allNames.indexOf(name) === allNames.lastIndexOf(name);
const lines = datums.map(({ names, shifts }) =>
  JSON.stringify({ names: names.filter(isUnambiguous), shifts }),
);
writeFileSync(OUTPUT_URL, `[\n${lines.join(',\n')}\n]\n`);
