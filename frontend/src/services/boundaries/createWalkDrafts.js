import { defineFormat } from '@barazda/core';
import { getUserDirectory } from '../cache/storageKeys';
import { createFileBackedStore, readVersionedFile } from '../map/createFileBackedStore';

/**
 * `fieldId` and `baseBoundary` are those of the field whose boundary is walked again. `details`
 * holds the form values that the user changed, and `editedBoundary` the corrections on the map.
 */
const EMPTY_DRAFT = {
  fieldId: null,
  baseBoundary: null,
  positions: [],
  isFinished: false,
  editedBoundary: null,
  areGapsAccepted: false,
  details: {},
  updatedAt: null,
};

/** Version 1 held the positions of one walk. The id is stable, so that a repeat adds no draft. */
const convertTrackToDrafts = ({ value: positions }) => ({
  value: [{ ...EMPTY_DRAFT, id: `track:${positions[0]}`, positions }],
});

const WALK_FORMAT = defineFormat('boundary walks', [convertTrackToDrafts]);

/** The boundary walks on this device that are not saved as fields yet. */
export function createWalkDrafts(session) {
  const { fileStore } = session.services;
  const store = createFileBackedStore(session, 'drafts/boundary-walks.json', [], WALK_FORMAT);

  const listOtherDrafts = (id) =>
    store.getState().value.filter((draft) => draft.id !== id && draft.positions.length > 0);

  function updateDraft(id, changes) {
    const draft = store.getState().value.find((other) => other.id === id) ?? EMPTY_DRAFT;
    return store.setValue([
      { ...draft, id, updatedAt: Date.now(), ...changes },
      ...listOtherDrafts(id),
    ]);
  }

  async function migrateTrackFile() {
    const path = `${getUserDirectory(session)}/boundary-track.json`;
    const [draft] = (await readVersionedFile(fileStore, path, WALK_FORMAT)) ?? [];
    if (!draft) return;
    const isMigrated = store.getState().value.some(({ id }) => id === draft.id);
    if (!isMigrated) await updateDraft(draft.id, draft);
    await fileStore.remove(path);
  }

  // After a failed write the track file remains, and the next start migrates it.
  store.loaded.then(migrateTrackFile).catch(() => {});

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateDraft,
    removeDraft: (id) => store.setValue(listOtherDrafts(id)),
  };
}
