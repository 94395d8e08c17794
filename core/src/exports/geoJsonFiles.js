const createFeature = (geometry, properties) => ({ type: 'Feature', properties, geometry });
const serializeFeatures = (features) => JSON.stringify({ type: 'FeatureCollection', features });

/** Boundaries are a file of their own, so that importing it creates no field from a marker. */
export function createBoundariesGeoJson(fields) {
  return serializeFeatures(
    fields.map(({ boundary, name, crop, areaHa, cellSizeM }) =>
      createFeature(boundary, { name, crop, areaHa, cellSizeM }),
    ),
  );
}

export function createMarkersGeoJson(fieldRecords) {
  return serializeFeatures(
    fieldRecords.flatMap(({ field, markers }) =>
      markers.map(({ id, geometry, name, note, createdByName }) =>
        createFeature(geometry, { name, note, field: field.name, createdByName, markerId: id }),
      ),
    ),
  );
}
