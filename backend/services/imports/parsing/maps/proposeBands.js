import {
  MAX_METRIC_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  getQuantity,
  matchQuantities,
  normalizeUnit,
} from '@barazda/core';
import { findSpectralBand } from '../../../files/index.js';
import { removeDates } from './rasterDates.js';

const ELEVATION_PATTERN = /\b(dem|dsm|dtm|ddm|dfm|dgm|srtm|domborzat\w*)\d*\b/i;
const UNIT_PATTERN = /\b(t|kg|dt|l) ?(ha)\b|\b(bu|lb|gal) ?(ac)\b/i;
/** `[red, near-infrared]` by band count: PlanetScope, MicaSense, SuperDove and Sentinel-2. */
const USUAL_BAND_INDEXES = {
  2: [0, 1],
  4: [2, 3],
  5: [2, 4],
  6: [2, 4],
  8: [5, 7],
  12: [3, 7],
  13: [3, 7],
};

const splitWords = (text) =>
  removeDates(text)
    .replace(/[\s_.()-]+/g, ' ')
    .trim();

/** A recognised band is named after its quantity, so that files of any name form one series. */
function proposeMeasurement({ description, unit: statedUnit }, fileTitle = '') {
  const texts = [description, fileTitle].map(splitWords).filter(Boolean);
  const unitInName = UNIT_PATTERN.exec(texts.join(' '))?.slice(1).filter(Boolean).join('/');
  const unit = normalizeUnit(statedUnit || unitInName?.toLowerCase() || '').slice(
    0,
    MAX_UNIT_LENGTH,
  );
  const match = texts
    .map((text) => (ELEVATION_PATTERN.test(text) ? 'elevation' : text.replace(UNIT_PATTERN, '')))
    .flatMap((name) => matchQuantities([{ name, unit }]))
    .find(({ quantityId }) => quantityId && !getQuantity(quantityId).isTelemetry);
  if (!match) {
    const name = (texts[0] ?? (fileTitle || description)).slice(0, MAX_METRIC_NAME_LENGTH);
    return { role: 'measurement', name, unit, quantityId: null };
  }
  const name = getQuantity(match.quantityId).names.en;
  return {
    ...match,
    role: 'measurement',
    name,
    unit: unit || (match.quantityId === 'elevation' ? 'm' : ''),
  };
}

/**
 * The `columns` of a mapping for a raster's `bands`. `isGuess` says that only the number of bands
 * tells which are red and near-infrared.
 */
export function proposeBands({ bands, hasPalette }, fileTitle) {
  if (bands.length === 1) {
    const column = proposeMeasurement(bands[0], fileTitle);
    const isClassMap = hasPalette && !column.quantityId;
    return { columns: [isClassMap ? { ...column, role: 'category' } : column] };
  }
  const columns = bands.map((band, index) => {
    const name = band.description.slice(0, MAX_METRIC_NAME_LENGTH) || `Band ${index + 1}`;
    return { ...proposeMeasurement({ ...band, description: name }), name };
  });
  const colors = bands.map(({ description }) => findSpectralBand(description)?.role);
  const namedIndexes = ['red', 'nearInfrared'].map((role) => colors.indexOf(role));
  const isNamed = !namedIndexes.includes(-1);
  const indexes = isNamed
    ? namedIndexes
    : bands.every(({ description }) => !description) && USUAL_BAND_INDEXES[bands.length];
  if (!indexes) return { columns };
  const hasNdvi = columns.some(({ quantityId }) => quantityId === 'ndvi');
  const getRole = ({ quantityId }, index) =>
    (!hasNdvi && ['red', 'nearInfrared'][indexes.indexOf(index)]) ||
    (getQuantity(quantityId)?.group === 'vegetation' ? 'measurement' : 'ignore');
  return {
    columns: columns.map((column, index) => ({ ...column, role: getRole(column, index) })),
    isGuess: !isNamed,
  };
}
