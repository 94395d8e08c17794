import { DomainError, isGeographicPosition } from '@barazda/core';

export const WORLD_BOUNDS = [-180, -90, 180, 90];

/** Lets a national grid extend about 100 km beyond its country. */
const REGION_MARGIN_DEGREES = 1;
const WGS84_REGIONS = [{ bounds: WORLD_BOUNDS, convertPoint: (point) => point }];

function containsPosition({ bounds: [west, south, east, north] }, position, margin) {
  const [lon, lat] = position;
  const isEastOfWest = lon >= west - margin;
  const isWestOfEast = lon <= east + margin;
  const containsLon = west <= east ? isEastOfWest && isWestOfEast : isEastOfWest || isWestOfEast;
  return (
    isGeographicPosition(position) && containsLon && lat >= south - margin && lat <= north + margin
  );
}

/** The region that `point` lies in, with its position there, or null. */
function placePoint(point, regions) {
  for (const margin of [0, REGION_MARGIN_DEGREES]) {
    for (const region of regions) {
      const position = region.convertPoint(point);
      if (containsPosition(region, position, margin)) return { region, position };
    }
  }
  return null;
}

function convertCoordinates(coordinates, convertPoint) {
  if (typeof coordinates[0] !== 'number') {
    return coordinates.map((child) => convertCoordinates(child, convertPoint));
  }
  const position = convertPoint([coordinates[0], coordinates[1]]);
  return coordinates.length > 2 ? [position[0], position[1], coordinates[2]] : position;
}

export function getFirstPoint(coordinates) {
  let point = coordinates;
  while (Array.isArray(point?.[0])) [point] = point;
  return [point?.[0], point?.[1]];
}

function reprojectGeometry({ type, coordinates }, regions) {
  try {
    const region = placePoint(getFirstPoint(coordinates), regions)?.region;
    return region
      ? { type, coordinates: convertCoordinates(coordinates, region.convertPoint) }
      : null;
  } catch {
    // proj4 throws for a non-finite coordinate and for one outside the domain of the projection.
    return null;
  }
}

function createPlacementError(system) {
  if (!system) {
    return new DomainError(
      'missingCoordinateSystem',
      'The coordinates are not degrees, and the file has no .prj or crs member.',
    );
  }
  return new DomainError(
    'coordinatesOutsideSystem',
    `The coordinates are outside the area of use of "${system.name}".`,
    { systemName: system.name },
  );
}

/**
 * Converts `features` from `system` (null if the file declares none) to WGS 84. A geometry outside
 * the system's area of use becomes null; if most are, the system is wrong and the file is refused.
 */
export function reprojectFeatures(features, system) {
  const countGeometries = (list) => list.filter((feature) => feature.geometry).length;
  const reprojected = features.map((feature) => ({
    ...feature,
    geometry:
      feature.geometry && reprojectGeometry(feature.geometry, system?.regions ?? WGS84_REGIONS),
  }));
  if (2 * countGeometries(reprojected) < countGeometries(features))
    throw createPlacementError(system);
  return reprojected;
}

/** Converts `[x, y]` from `system` to `[lon, lat]`, or to null outside the system's area of use. */
export function reprojectPoint(point, system) {
  try {
    return placePoint(point, system?.regions ?? WGS84_REGIONS)?.position ?? null;
  } catch {
    return null;
  }
}

/** Like `reprojectFeatures`, for interleaved x and y. NaN stands for no point. */
export function reprojectPoints(coordinates, system) {
  const positions = new Float64Array(coordinates.length).fill(NaN);
  let pointCount = 0;
  let placedCount = 0;
  for (let index = 0; index < coordinates.length; index += 2) {
    if (!coordinates[index] && !coordinates[index + 1]) continue;
    const position = reprojectPoint([coordinates[index], coordinates[index + 1]], system);
    pointCount++;
    if (!position) continue;
    [positions[index], positions[index + 1]] = position;
    placedCount++;
  }
  if (2 * placedCount < pointCount) throw createPlacementError(system);
  return positions;
}
