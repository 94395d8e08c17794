import { orientPolygon } from '../boundaries/rings.js';
import { encodeJson } from './contentStreams.js';

/** Markers are a file of their own, so that importing the boundaries creates no field from one. */
export function createMarkersGeoJson(fieldRecords) {
  const features = fieldRecords.flatMap(({ field, markers }) =>
    markers.map(({ id, geometry, name, note, createdByName }) => ({
      type: 'Feature',
      properties: { name, note, field: field.name, createdByName, markerId: id },
      geometry: geometry.type === 'Polygon' ? orientPolygon(geometry) : geometry,
    })),
  );
  return encodeJson({ type: 'FeatureCollection', features });
}
