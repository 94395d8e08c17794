import { parseMarkerGeometry } from '@barazda/core';
import pMap from 'p-map';
import { listFieldsWithRole } from '../../../middleware/requireFieldRole.js';
import { collections } from '../../../models/collections.js';

const CONCURRENT_QUERY_COUNT = 16;

async function loadMarkers(fieldId) {
  const { docs } = await collections.markers().where('fieldId', '==', fieldId).get();
  return docs
    .map((document) => document.data())
    .filter(({ deleted }) => !deleted)
    .map(({ name, geometry }) => ({ name, geometry: parseMarkerGeometry(geometry) }))
    .filter(({ geometry }) => geometry);
}

/** `fields`, each with its `markers` of `{ name, geometry }`. */
export const addFieldMarkers = (fields) =>
  pMap(fields, async (field) => ({ ...field, markers: await loadMarkers(field.id) }), {
    concurrency: CONCURRENT_QUERY_COUNT,
  });

/**
 * The `targets` of `joinLabTable` for an import into `field` alone. An `editedImport` keeps the
 * markers that it joined to, even if they have been deleted since.
 */
export function createSampleTargets({ caller, field, editedImport }) {
  async function loadFields() {
    const otherFields = (await listFieldsWithRole(caller, 'member')).filter(
      ({ id }) => id !== field.id,
    );
    const [{ markers }, ...others] = await addFieldMarkers([field, ...otherFields]);
    const storedMarkers = new Map(
      editedImport?.manifest.datasets
        .flatMap(({ sampleMarkers = [] }) => sampleMarkers)
        .map((marker) => [marker.name, marker]),
    );
    const newMarkers = markers.filter(({ name }) => !storedMarkers.has(name));
    return [
      { ...field, isPreferred: true, markers: [...storedMarkers.values(), ...newMarkers] },
      ...others,
    ];
  }
  return { fieldId: field.id, loadFields };
}
