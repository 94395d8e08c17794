import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { isGeographicPosition, isRingList } from '../boundaries/index.js';

export const getMarkerKind = (geometry) => (geometry.type === 'Point' ? 'point' : 'polygon');

const areGeographicRings = (rings) =>
  isRingList(rings) && rings.length > 0 && rings.every((ring) => ring.every(isGeographicPosition));

const isClosedRing = (ring) =>
  ring.length >= 4 && String(ring[0]) === String(ring[ring.length - 1]);

/**
 * Parses a stored geometry, or returns null unless it is a GeoJSON Point or Polygon. Security
 * rules cannot parse JSON, so readers must not trust the string.
 */
export function parseMarkerGeometry(json) {
  try {
    const { type, coordinates } = JSON.parse(json);
    const isValid =
      type === 'Point'
        ? areGeographicRings([[coordinates]])
        : type === 'Polygon' && areGeographicRings(coordinates) && coordinates.every(isClosedRing);
    return isValid ? { type, coordinates } : null;
  } catch {
    return null;
  }
}

/** A Point or Polygon as a route parameter. Compressed, since servers limit a URL to about 8 kB. */
export function encodeGeometry({ type, coordinates }) {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify({ type, coordinates }))), true));
}

/** The inverse of `encodeGeometry`. Returns null if `text` is absent or damaged. */
export function decodeGeometry(text) {
  try {
    return text ? parseMarkerGeometry(strFromU8(inflateSync(strToU8(atob(text), true)))) : null;
  } catch {
    return null;
  }
}
