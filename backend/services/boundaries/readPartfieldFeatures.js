import { readIsoxmlArchive } from '../files/index.js';

/** ISO 11783-10 PolygonType. Headlands, treatment zones and the like have other values. */
const PARTFIELD_BOUNDARY_TYPE = '1';

/** Returns one feature per partfield (PFD) of ISOXML task data. */
export async function readPartfieldFeatures(entries) {
  const manager = await readIsoxmlArchive(entries);
  const { ExtendedPolygon } = await import('isoxml');
  return (manager.rootElement.attributes.Partfield ?? []).map(({ attributes }) => ({
    geometry: ExtendedPolygon.toGeoJSON(
      attributes.PolygonnonTreatmentZoneonly?.filter(
        ({ attributes: { PolygonType, LineString } }) =>
          PolygonType === PARTFIELD_BOUNDARY_TYPE &&
          LineString?.every((ring) => ring.attributes.Point),
      ),
    ),
    properties: {
      name: attributes.PartfieldDesignator,
      code: attributes.PartfieldCode,
      crop: attributes.CropTypeIdRef?.entity?.attributes.CropTypeDesignator,
    },
  }));
}
