import Coordinates from 'coordinate-parser';
import { isGeographicPosition } from '../boundaries/index.js';

const LINK_POSITION_PATTERN = /^(?:geo:|https?:\/\/.*?[@=/])(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i;
const HUNGARIAN_HEMISPHERES = { É: 'N', D: 'S', K: 'E', NY: 'W' };
// EOV and UTM metres, which the parser would read as packed degrees, minutes and seconds.
const PROJECTED_VALUE_PATTERN = /(^|[^\d.])\d{4}/;

function normalizeCoordinateText(text) {
  const linkMatch = LINK_POSITION_PATTERN.exec(text);
  if (linkMatch) return `${linkMatch[1]} ${linkMatch[2]}`;
  const hasDecimalCommas = !text.includes('.') && !/^-?\d+,-?\d+$/.test(text);
  return (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/NY|[ÉDK]/g, (hemisphere) => HUNGARIAN_HEMISPHERES[hemisphere]);
}

/**
 * Parses a latitude followed by a longitude, in decimal degrees, in degrees and minutes (and
 * seconds), or inside a map link. Returns `[lon, lat]`, or null.
 */
export function parseCoordinateText(text) {
  const normalizedText = normalizeCoordinateText(text.trim());
  if (PROJECTED_VALUE_PATTERN.test(normalizedText)) return null;
  try {
    const coordinates = new Coordinates(normalizedText);
    const position = [coordinates.getLongitude(), coordinates.getLatitude()];
    return isGeographicPosition(position) ? position : null;
  } catch {
    return null;
  }
}
