/* eslint-disable es-x/no-set-prototype-union -- polygonClipping is not a Set */
import polygonClipping from 'polygon-clipping';
import { findFieldOverlap } from '../boundaries/index.js';
import { computeAreaHa } from '../geometry/index.js';
import { doBoundsIntersect } from '../map/mapViewport.js';
import { createValidOutline } from './addNewGround.js';
import { outlineMap } from './outlineMap.js';

/** A smaller ring is a sliver between the two outlines. */
const MIN_RING_AREA_HA = 0.05;

function joinOutlines(first, second) {
  const [rings] = polygonClipping.union(first.boundary.coordinates, second.boundary.coordinates);
  const coordinates = rings.filter(
    (ring) => computeAreaHa({ type: 'Polygon', coordinates: [ring] }) >= MIN_RING_AREA_HA,
  );
  return createValidOutline({ boundary: { type: 'Polygon', coordinates } });
}

/**
 * Extends each new field that was outlined from a track over its prescription among `datasets`,
 * because a spreader throws well beyond its track.
 */
export function addPlannedGround(datasets, fields) {
  const prescriptions = datasets.filter(
    ({ operationType, bounds }) => operationType === 'prescription' && bounds,
  );
  return fields.map((field) => {
    if (field.id || field.origin !== 'track') return field;
    const otherFields = fields.filter((other) => other !== field);
    const [outline] = prescriptions
      .filter(({ bounds }) => doBoundsIntersect(bounds, field.bounds))
      .flatMap(outlineMap)
      .flatMap((boundary) => createValidOutline({ boundary }))
      .filter(
        ({ boundary }) =>
          findFieldOverlap(boundary, [field]) && !findFieldOverlap(boundary, otherFields),
      )
      .flatMap((plannedOutline) => joinOutlines(field, plannedOutline));
    return { ...field, ...outline };
  });
}
