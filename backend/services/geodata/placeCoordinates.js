import { DomainError, isGeographicPosition } from '@barazda/core';
import { listCandidateSystems } from './listCandidateSystems.js';
import { getFirstPoint, reprojectFeatures, reprojectPoints } from './reprojectFeatures.js';
import { resolveSystem } from './resolveSystem.js';

/**
 * Converts `features` to WGS 84 by the file's `declaration`, or where that is missing or fails, by
 * the user's `coordinateSystem`. The error has the `candidates` that the user can choose from.
 */
export async function placeFeatures(
  features,
  declaration,
  { coordinateSystem, referencePosition } = {},
) {
  let failure;
  for (const system of coordinateSystem ? [declaration, coordinateSystem] : [declaration]) {
    try {
      return reprojectFeatures(features, await resolveSystem(system));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      failure = error;
    }
  }
  const geometries = features.map(({ geometry }) => geometry).filter(Boolean);
  const numericGeometries = geometries.filter(({ coordinates }) =>
    coordinates.flat(3).every(Number.isFinite),
  );
  if (2 * numericGeometries.length < geometries.length) {
    const message = `${geometries.length - numericGeometries.length} of ${geometries.length} shapes have a coordinate that is not a number.`;
    throw new DomainError('nonNumericCoordinates', message);
  }
  const point = getFirstPoint(numericGeometries[0]?.coordinates);
  const candidates = await listCandidateSystems(point, referencePosition);
  const codes = candidates.map(({ value }) => value).join(', ') || 'none';
  throw new DomainError(
    failure.reason,
    `${failure.message} Candidates for coordinateSystem: ${codes}.`,
    {
      ...failure.details,
      candidates,
    },
  );
}

/**
 * Converts interleaved x and y to longitudes and latitudes. Projected coordinates that
 * `declaration` cannot place are returned as they are, so that the preview asks for their system.
 */
export async function placePoints(coordinates, declaration) {
  try {
    const system = await resolveSystem(declaration);
    return system?.regions ? reprojectPoints(coordinates, system) : coordinates;
  } catch (error) {
    const index = 2 * (coordinates.findIndex(Boolean) >> 1);
    const isDegrees = isGeographicPosition([coordinates[index], coordinates[index + 1]]);
    if (!(error instanceof DomainError) || isDegrees) throw error;
    return coordinates;
  }
}
