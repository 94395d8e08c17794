import { DomainError } from '@barazda/core';
import proj4 from 'proj4';
import parseWkt from 'wkt-parser';
import { findDatumShifts } from './findDatumShifts.js';
import { WORLD_BOUNDS } from './reprojectFeatures.js';

const MAX_NAME_LENGTH = 80;
const DATUM_NAME_PATTERN = /\bDATUM\s*\[\s*"([^"]*)"/;
/** On GRS 80, an unnamed datum is ETRS89 or a like one, within two metres of WGS 84. */
const UNNAMED_DATUM_PATTERN = /unknown|unnamed|not.specified|custom|user|^(D_)?GRS.?(19)?80/i;
const GRS80_SEMI_MAJOR_AXIS_M = 6378137;
const WEB_MERCATOR_PATTERN =
  /(pseudo|web|visualisation.crs.*?).mercator|mercator.auxiliary.sphere/i;

/** proj4 accepts more methods, but misreads the WKT parameters of some by kilometres. */
const SUPPORTED_PROJECTIONS = [
  'albers',
  'albers_conic_equal_area',
  'cassini',
  'cassini_soldner',
  'double_stereographic',
  'gauss_kruger',
  'krovak',
  'lambert_azimuthal_equal_area',
  'lambert_conformal_conic',
  'lambert_conformal_conic_1sp',
  'lambert_conformal_conic_2sp',
  'longlat',
  'oblique_stereographic',
  'somerc',
  'transverse_mercator',
];

const getSystemName = (wkt) => /"([^"]+)"/.exec(wkt)?.[1] ?? wkt;

function createUnknownSystemError(name, cause) {
  const systemName = name.trim().slice(0, MAX_NAME_LENGTH);
  return new DomainError(
    'unknownCoordinateSystem',
    `The coordinate system "${systemName}" is not supported: ${cause}.`,
    { systemName },
  );
}

/**
 * Files give S-JTSK coordinates with either sign and in either order. The system is designed so
 * that the southing always exceeds the westing, which identifies both.
 */
function normalizeKrovakPoint([x, y]) {
  return [-Math.min(Math.abs(x), Math.abs(y)), -Math.max(Math.abs(x), Math.abs(y))];
}

/** WKT usually writes the Swiss oblique Mercator, which EOV uses, as Hotine's at an azimuth of 90°. */
function isSwissMercator({ projName, alpha }) {
  return (
    /^swiss/i.test(projName) || (/^hotine/i.test(projName) && Math.abs(alpha - Math.PI / 2) < 1e-9)
  );
}

function createConverter(definition, toWgs84) {
  if (definition.projName === 'longlat' && !definition.from_greenwich && !toWgs84.some(Boolean)) {
    return (point) => point;
  }
  const projection = new proj4.Proj({
    ...definition,
    datumCode: 'none',
    datum_params: toWgs84,
  });
  const { forward } = proj4(projection, 'WGS84');
  if (/krovak/i.test(definition.projName)) return (point) => forward(normalizeKrovakPoint(point));
  return (point) => forward(point);
}

function getShifts(wkt, definition) {
  const datumName = (DATUM_NAME_PATTERN.exec(wkt)?.[1] ?? '').slice(0, MAX_NAME_LENGTH);
  if (!datumName) throw new Error('it has no datum');
  const shifts = findDatumShifts(datumName, definition.k0);
  if (shifts) return shifts;
  if (definition.datum_params) return [{ bounds: WORLD_BOUNDS, toWgs84: definition.datum_params }];
  if (UNNAMED_DATUM_PATTERN.test(datumName) && definition.a === GRS80_SEMI_MAJOR_AXIS_M) {
    return findDatumShifts('WGS 84');
  }
  throw new DomainError('unknownDatum', `The datum "${datumName}" has no known shift to WGS 84.`, {
    datumName,
  });
}

function createRegions(wkt) {
  if (WEB_MERCATOR_PATTERN.test(wkt)) {
    const { forward } = proj4('EPSG:3857', 'WGS84');
    return [{ bounds: WORLD_BOUNDS, convertPoint: (point) => forward(point) }];
  }
  const definition = parseWkt(wkt);
  if (isSwissMercator(definition)) definition.projName = 'somerc';
  if (!SUPPORTED_PROJECTIONS.includes(definition.projName?.toLowerCase())) {
    throw new Error(`its projection is ${definition.projName}`);
  }
  if (definition.projName === 'longlat' && /UNIT\["(grad|radian)/i.test(wkt)) {
    throw new Error('its angular unit is not the degree');
  }
  return getShifts(wkt, definition).map(({ bounds, toWgs84 }) => ({
    bounds,
    convertPoint: createConverter(definition, toWgs84),
  }));
}

/**
 * Builds `{ name, regions: [{ bounds, convertPoint }] }` from ESRI or OGC WKT. proj4 alone would
 * treat a datum without TOWGS84 as WGS 84, which misplaces EOV by 90 m.
 */
function createSystemFromWkt(wkt) {
  const name = getSystemName(wkt);
  try {
    return { name: name.slice(0, MAX_NAME_LENGTH), regions: createRegions(wkt.trim()) };
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw createUnknownSystemError(name, error.message ?? 'its projection is not implemented');
  }
}

/** Accepts "EPSG:23700", its URN and URL forms, and ESRI codes. */
export async function createSystemFromIdentifier(identifier) {
  const code = /(?:EPSG|ESRI)\b.*?(\d+)\D*$/i.exec(identifier.slice(0, MAX_NAME_LENGTH))?.[1];
  const { lookup } = await import('@esri/proj-codes');
  const wkt = code && lookup(code)?.wkt;
  if (!wkt) throw createUnknownSystemError(identifier, 'it is not an EPSG or ESRI code');
  return createSystemFromWkt(wkt);
}

/** proj4 misreads some projections in WKT 2, EOV among them, so that is resolved by its code. */
export async function createSystemFromPrj(text) {
  if (!/^[A-Z]+CRS\s*\[/i.test(text)) return createSystemFromWkt(text);
  const code = /\bID\["EPSG",\s*(\d+)\]\s*\]$/.exec(text)?.[1];
  if (!code)
    throw createUnknownSystemError(getSystemName(text), 'it is WKT 2 without an EPSG code');
  return createSystemFromIdentifier(`EPSG:${code}`);
}
