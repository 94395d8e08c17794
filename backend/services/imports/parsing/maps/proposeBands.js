import {
  MAX_METRIC_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  getQuantity,
  matchQuantities,
  normalizeUnit,
} from '@barazda/core';
import { group, minIndex } from 'd3-array';
import { findBandRole } from '../../../files/index.js';
import { removeDates } from './rasterDates.js';

const ELEVATION_PATTERN = /\b(dem|dsm|dtm|ddm|dfm|dgm|srtm|terrain|domborzat\w*)(\d+c?m?)?\b/i;
/** Maps that are derived from an elevation model, and named after it. */
const RELIEF_PATTERN = /slope|aspect|hillshade|curvature|\btwi\b|lejt[oőeé]/i;
const FOOT_UNIT_CODES = [9002, 9003];
/** Of red and near-infrared, and how far from them a band's centre may be. */
const WAVELENGTHS_NM = [
  { center: 660, tolerance: 35 },
  { center: 840, tolerance: 70 },
];
const UNIT_PATTERN = /\b(t|kg|dt|l) ?(ha)\b|\b(bu|lb|gal) ?(ac)\b/i;
/** `[red, near-infrared]` by band count: PlanetScope, MicaSense, SuperDove and Sentinel-2. */
const USUAL_BAND_INDEXES = {
  2: [0, 1],
  4: [2, 3],
  5: [2, 4],
  6: [2, 4],
  8: [5, 7],
  10: [5, 9],
  12: [3, 7],
  13: [3, 7],
};
const NDVI_ROLES = ['red', 'nearInfrared'];

const splitWords = (text) =>
  removeDates(text)
    .replace(/[\s_.()-]+/g, ' ')
    .trim();

/** Without a vertical system, heights are in the unit of the coordinates. */
function getHeightUnit({
  VerticalUnitsGeoKey,
  VerticalCSTypeGeoKey,
  ProjLinearUnitsGeoKey,
  GTCitationGeoKey,
}) {
  const unitCode = VerticalUnitsGeoKey ?? (VerticalCSTypeGeoKey ? null : ProjLinearUnitsGeoKey);
  return FOOT_UNIT_CODES.includes(unitCode) || /height \(ft/.test(GTCitationGeoKey) ? 'ft' : 'm';
}

function getWavelengthNm({ description, metadata }) {
  const key = Object.keys(metadata).find((name) =>
    /^(cent(ral|er)_?)?wavelength(_[nu]m)?$/i.test(name),
  );
  const wavelength = parseFloat(metadata[key] ?? /[\d.]+(?= ?nm\b)/.exec(description));
  return wavelength < 10 ? 1000 * wavelength : wavelength;
}

/** The indexes of the red and the near-infrared band, by their names or wavelengths, or undefined. */
function findStatedIndexes(bands, fileTitle) {
  const roles = bands.map(({ description }) => findBandRole(description, fileTitle));
  const findNearest = ({ center, tolerance }) =>
    minIndex(bands, (band) => {
      const difference = Math.abs(getWavelengthNm(band) - center);
      return difference <= tolerance ? difference : NaN;
    });
  return [NDVI_ROLES.map((role) => roles.indexOf(role)), WAVELENGTHS_NM.map(findNearest)].find(
    (indexes) => !indexes.includes(-1),
  );
}

/** A recognised band is named after its quantity, so that files of any name form one series. */
function proposeMeasurement({ description, unit: statedUnit }, fileTitle, geoKeys) {
  const texts = [description, fileTitle].map(splitWords).filter(Boolean);
  const unitInName = UNIT_PATTERN.exec(texts.join(' '))?.slice(1).filter(Boolean).join('/');
  const unit = normalizeUnit(statedUnit || unitInName?.toLowerCase() || '').slice(
    0,
    MAX_UNIT_LENGTH,
  );
  const match = texts
    .map((text) => (ELEVATION_PATTERN.test(text) ? 'elevation' : text.replace(UNIT_PATTERN, '')))
    .flatMap((name) => matchQuantities([{ name, unit }]))
    .filter(({ quantityId }) => quantityId !== 'elevation' || !RELIEF_PATTERN.test(texts.join()))
    .find(({ quantityId }) => quantityId && !getQuantity(quantityId).isTelemetry);
  if (!match) {
    const name = (texts[0] ?? (fileTitle || description)).slice(0, MAX_METRIC_NAME_LENGTH);
    return { role: 'measurement', name, unit, quantityId: null };
  }
  const quantity = getQuantity(match.quantityId);
  return {
    ...match,
    role: 'measurement',
    name: quantity.names.en,
    unit: quantity.unit && (unit || (quantity.id === 'elevation' ? getHeightUnit(geoKeys) : '')),
  };
}

function proposeDayBands(bands, fileTitle, { hasPalette, geoKeys }) {
  if (bands.length === 1) {
    const column = proposeMeasurement(bands[0], fileTitle, geoKeys);
    const isClassMap = hasPalette && !column.quantityId;
    return { columns: [isClassMap ? { ...column, role: 'category' } : column] };
  }
  const columns = bands.map((band, index) => {
    const title = band.dayKey ? splitWords(band.description) : band.description;
    const name = title.slice(0, MAX_METRIC_NAME_LENGTH) || `Band ${index + 1}`;
    return { ...proposeMeasurement({ ...band, description: name }, '', geoKeys), name };
  });
  const statedIndexes = findStatedIndexes(bands, fileTitle);
  const indexes =
    statedIndexes ??
    (bands.every(({ description }) => !description) && USUAL_BAND_INDEXES[bands.length]);
  if (!indexes) return { columns };
  const hasNdvi = columns.some(({ quantityId }) => quantityId === 'ndvi');
  const getRole = ({ quantityId }, index) =>
    (!hasNdvi && NDVI_ROLES[indexes.indexOf(index)]) ||
    (getQuantity(quantityId)?.group === 'vegetation' ? 'measurement' : 'ignore');
  return {
    columns: columns.map((column, index) => ({ ...column, role: getRole(column, index) })),
    isGuess: !statedIndexes,
  };
}

/**
 * The `columns` of a mapping for a raster's bands. Each day of a stack is read like a file.
 * `isGuess` says that only the number of bands tells which are red and near-infrared.
 */
export function proposeBands(raster, fileTitle) {
  const proposal = { columns: [], isGuess: false };
  for (const bands of group(raster.bands, ({ dayKey }) => dayKey).values()) {
    const { columns, isGuess } = proposeDayBands(bands, fileTitle, raster);
    bands.forEach((band, index) => (proposal.columns[raster.bands.indexOf(band)] = columns[index]));
    proposal.isGuess ||= isGuess;
  }
  return proposal;
}
