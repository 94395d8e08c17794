const USER_DEFINED = 32767;
const GEOGRAPHIC_MODEL = 2;
/** EPSG numbers a datum this much higher than its geographic system. */
const DATUM_CODE_OFFSET = 2000;
const UNIT_LENGTHS_M = { 9002: 0.3048, 9003: 1200 / 3937 };
/** WKT names by `ProjCoordTransGeoKey`. */
const PROJECTIONS = {
  1: 'Transverse_Mercator',
  3: 'Hotine_Oblique_Mercator',
  8: 'Lambert_Conformal_Conic_2SP',
  9: 'Lambert_Conformal_Conic_1SP',
  10: 'Lambert_Azimuthal_Equal_Area',
  11: 'Albers_Conic_Equal_Area',
  16: 'Oblique_Stereographic',
  18: 'Cassini_Soldner',
  9815: 'Hotine_Oblique_Mercator_Azimuth_Center',
};
/** Each WKT parameter is in one of these keys, named here without "Proj" and "GeoKey". */
const PARAMETER_KEYS = {
  latitude_of_origin: ['NatOriginLat', 'FalseOriginLat', 'CenterLat'],
  central_meridian: ['NatOriginLong', 'FalseOriginLong', 'CenterLong'],
  standard_parallel_1: ['StdParallel1'],
  standard_parallel_2: ['StdParallel2'],
  scale_factor: ['ScaleAtNatOrigin', 'ScaleAtCenter'],
  azimuth: ['AzimuthAngle'],
  false_easting: ['FalseEasting', 'FalseOriginEasting', 'CenterEasting'],
  false_northing: ['FalseNorthing', 'FalseOriginNorthing', 'CenterNorthing'],
};

const isCode = (code) => code > 0 && code !== USER_DEFINED;

async function formatGeographicSystem(keys) {
  const { lookup } = await import('@esri/proj-codes');
  const knownWkt = [keys.GeographicTypeGeoKey, keys.GeogGeodeticDatumGeoKey - DATUM_CODE_OFFSET]
    .map((code) => isCode(code) && lookup(code)?.wkt)
    .find((wkt) => wkt && wkt.startsWith('GEOGCS'));
  if (knownWkt) return knownWkt;
  const { GeogCitationGeoKey: citation = 'unknown', GeogSemiMajorAxisGeoKey: axisM } = keys;
  const datumName = /Datum = ([^|]*)/.exec(citation)?.[1] ?? citation;
  const inverseFlattening =
    keys.GeogInvFlatteningGeoKey ?? axisM / (axisM - keys.GeogSemiMinorAxisGeoKey);
  const shift = keys.GeogTOWGS84GeoKey ? `,TOWGS84[${keys.GeogTOWGS84GeoKey}]` : '';
  const datum = `DATUM["${datumName}",SPHEROID["unnamed",${axisM},${inverseFlattening}]${shift}]`;
  const meridian = `PRIMEM["Greenwich",${keys.GeogPrimeMeridianLongGeoKey ?? 0}]`;
  return `GEOGCS["${datumName}",${datum},${meridian},UNIT["degree",${Math.PI / 180}]]`;
}

/** The keys that a UTM zone's `ProjectionGeoKey` stands for. */
function expandUtmCode(code) {
  const [, hemisphere, zone] = /^16([01])(\d\d)$/.exec(code) ?? [];
  return (
    zone && {
      ProjCoordTransGeoKey: 1,
      ProjNatOriginLatGeoKey: 0,
      ProjNatOriginLongGeoKey: 6 * zone - 183,
      ProjScaleAtNatOriginGeoKey: 0.9996,
      ProjFalseEastingGeoKey: 500_000,
      ProjFalseNorthingGeoKey: 10_000_000 * hemisphere,
    }
  );
}

async function formatProjectedSystem(keys, name) {
  const parameters = Object.entries(PARAMETER_KEYS).flatMap(([parameter, keyNames]) => {
    const value = keyNames.map((keyName) => keys[`Proj${keyName}GeoKey`]).find(Number.isFinite);
    return value === undefined ? [] : `PARAMETER["${parameter}",${value}]`;
  });
  const unitM = keys.ProjLinearUnitSizeGeoKey ?? UNIT_LENGTHS_M[keys.ProjLinearUnitsGeoKey] ?? 1;
  const projection =
    PROJECTIONS[keys.ProjCoordTransGeoKey] ?? `method ${keys.ProjCoordTransGeoKey}`;
  const parts = [await formatGeographicSystem(keys), `PROJECTION["${projection}"]`, ...parameters];
  return `PROJCS["${name}",${parts},UNIT["unit",${unitM}]]`;
}

/** The argument of `resolveSystem` for a GeoTIFF's keys, or null if they name no system. */
export async function readSystemDeclaration(geoKeys) {
  const keys = { ...expandUtmCode(geoKeys.ProjectionGeoKey), ...geoKeys };
  if (isCode(keys.ProjectedCSTypeGeoKey)) return `EPSG:${keys.ProjectedCSTypeGeoKey}`;
  const citations = [keys.PCSCitationGeoKey, keys.GTCitationGeoKey];
  const esriWkt = /ESRI PE String = ([^|]*)/.exec(citations.join('|'))?.[1];
  if (esriWkt) return esriWkt;
  if (keys.ProjCoordTransGeoKey)
    return formatProjectedSystem(keys, citations.findLast(Boolean) ?? 'user-defined');
  if (keys.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL) return null;
  return isCode(keys.GeographicTypeGeoKey)
    ? `EPSG:${keys.GeographicTypeGeoKey}`
    : formatGeographicSystem(keys);
}
