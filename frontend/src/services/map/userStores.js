import { createFileBackedStore } from './createFileBackedStore';

/** The `{ urlTemplate, attribution }` that overrides the deployment's imagery, or null. */
export const createImagerySettingsStore = (session) =>
  createFileBackedStore(session, 'imagery.json', null);

/** The positions of the boundary walk in progress. */
export const createTrackStore = (session) =>
  createFileBackedStore(session, 'boundary-track.json', []);
