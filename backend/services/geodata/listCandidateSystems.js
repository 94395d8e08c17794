import { computeDistanceM, isGeographicPosition } from '@barazda/core';
import { range } from 'd3-array';
import { reprojectPoint } from './reprojectFeatures.js';
import { resolveSystem } from './resolveSystem.js';

/** `[EPSG code, name, [west, south, east, north] of the country]`, the likeliest first. */
const NATIONAL_GRIDS = [
  [23700, 'EOV', [16.1, 45.7, 22.9, 48.6]],
  [5514, 'S-JTSK', [12, 47.7, 22.6, 51.1]],
  [3844, 'Stereo 70', [20.2, 43.6, 29.8, 48.3]],
  [3765, 'HTRS96/TM', [13.4, 42.3, 19.5, 46.6]],
  [31287, 'Austria Lambert', [9.5, 46.3, 17.2, 49.1]],
  [3794, 'D96/TM', [13.3, 45.4, 16.7, 46.9]],
  [2180, 'PL-1992', [14.1, 49, 24.2, 54.9]],
  [2154, 'Lambert-93', [-5.2, 41.3, 9.6, 51.1]],
  [28992, 'RD New', [3.3, 50.7, 7.3, 53.6]],
  [31370, 'Lambert 72', [2.5, 49.4, 6.5, 51.6]],
  [31467, 'Gauß-Krüger 3', [7.4, 47.2, 10.6, 55.1]],
  [31468, 'Gauß-Krüger 4', [8.9, 47.2, 13.9, 54.7]],
  [27700, 'British National Grid', [-8.2, 49.9, 1.8, 60.9]],
  [3006, 'SWEREF 99 TM', [10.9, 55.3, 24.2, 69.1]],
  [3021, 'RT90', [10.9, 55.3, 24.2, 69.1]],
  [3067, 'TM35FIN', [19.3, 59.7, 31.6, 70.1]],
  [2193, 'NZTM2000', [166.3, -47.4, 178.7, -34.1]],
];
const WEB_MERCATOR = [3857, 'Web Mercator'];
/** From Ireland to Ukraine. */
const EUROPEAN_UTM_ZONES = range(29, 38);
const MAX_DISTANCE_FROM_REFERENCE_M = 100_000;

function listUtmGrids(referencePosition) {
  if (!referencePosition) {
    return EUROPEAN_UTM_ZONES.map((zone) => [
      32600 + zone,
      `UTM ${zone}`,
      [6 * zone - 188, 35, 6 * zone - 178, 71],
    ]);
  }
  const [longitude, latitude] = referencePosition;
  const zoneIndex = Math.floor((longitude + 180) / 6);
  return [0, 59, 1]
    .map((shift) => ((zoneIndex + shift) % 60) + 1)
    .map((zone) => [(latitude < 0 ? 32700 : 32600) + zone, `UTM ${zone}`]);
}

async function placeInGrids(point, grids, isPlausible) {
  const candidates = [];
  for (const [code, name, bounds] of grids) {
    const value = `EPSG:${code}`;
    const position = reprojectPoint(point, await resolveSystem(value));
    if (position && isPlausible(position, bounds))
      candidates.push({ value, result: name, position });
  }
  return candidates;
}

const isInBounds = ([longitude, latitude], [west, south, east, north]) =>
  longitude >= west && longitude <= east && latitude >= south && latitude <= north;

/**
 * The systems that the projected `point` may be in, as `{ value: 'EPSG:…', result: name, position }`:
 * those that put it near `referencePosition`, or else those that put it in their own country.
 */
export async function listCandidateSystems(point, referencePosition) {
  if (!point.every(Number.isFinite) || isGeographicPosition(point)) return [];
  if (referencePosition) {
    const nearbyCandidates = await placeInGrids(
      point,
      [...listUtmGrids(referencePosition), ...NATIONAL_GRIDS, WEB_MERCATOR],
      (position) => computeDistanceM(referencePosition, position) < MAX_DISTANCE_FROM_REFERENCE_M,
    );
    if (nearbyCandidates.length > 0) return nearbyCandidates;
  }
  return placeInGrids(point, [...NATIONAL_GRIDS, ...listUtmGrids()], isInBounds);
}
