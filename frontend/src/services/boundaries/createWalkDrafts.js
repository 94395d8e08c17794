import { defineFormat } from '@barazda/core';
import { sort } from 'd3-array';
import { AppState } from 'react-native';
import { createMutex } from '../../utils/createMutex';
import { createStore } from '../../utils/createStore';
import { getUserDirectory } from '../cache/storageKeys';
import { readVersionedFile, writeVersionedFile } from '../map/createFileBackedStore';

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
const convertTrackToDraft = ({ value: positions }) => ({
  value: { ...EMPTY_DRAFT, id: `track:${positions[0]}`, positions },
});

// A draft without positions holds an editor's details until its walk begins.
const MAX_EMPTY_DRAFT_AGE_MS = 24 * 3_600_000;

const WALK_FORMAT = defineFormat('boundary walk', [convertTrackToDraft]);

/**
 * The boundary walks on this device that are not saved as fields yet, newest first. Each has its
 * own file, so a second browser tab cannot overwrite the first one's walk.
 */
export function createWalkDrafts(session) {
  const { fileStore } = session.services;
  const directory = `${getUserDirectory(session)}/drafts/walks`;
  const store = createStore({ drafts: [], isLoaded: false });
  const runExclusive = createMutex();
  // By id, each draft (null once removed) whose write is pending or has failed.
  const unstoredDrafts = new Map();

  const findDraft = (id) => store.getState().drafts.find((draft) => draft.id === id);
  const readDraft = (path) => readVersionedFile(fileStore, path, WALK_FORMAT);

  function publishDrafts(storedDrafts) {
    const drafts = [
      ...unstoredDrafts.values(),
      ...storedDrafts.filter(({ id }) => !unstoredDrafts.has(id)),
    ];
    store.setState({
      drafts: sort(drafts.filter(Boolean), ({ updatedAt }) => -updatedAt),
      isLoaded: true,
    });
  }

  async function loadDrafts() {
    const files = (await fileStore.listDirectory(directory)).filter(({ name }) =>
      name.endsWith('.json'),
    );
    const drafts = await Promise.all(files.map(({ name }) => readDraft(`${directory}/${name}`)));
    publishDrafts(drafts.filter(Boolean));
  }

  /** Takes effect at once, and rejects if the file cannot be written. A null `draft` removes it. */
  async function storeDraft(id, draft) {
    unstoredDrafts.set(id, draft);
    publishDrafts(store.getState().drafts);
    const path = `${directory}/${id.replace(/[^\w-]/g, '_')}.json`;
    await runExclusive(() =>
      draft ? writeVersionedFile(fileStore, path, draft, WALK_FORMAT) : fileStore.remove(path),
    );
    if (unstoredDrafts.get(id) === draft) unstoredDrafts.delete(id);
  }

  async function migrateTrackFile() {
    const path = `${getUserDirectory(session)}/boundary-track.json`;
    const draft = await readDraft(path);
    if (!draft) return;
    if (!findDraft(draft.id)) await storeDraft(draft.id, draft);
    await fileStore.remove(path);
  }

  async function removeEmptyDrafts() {
    for (const { id, positions, updatedAt } of store.getState().drafts) {
      if (positions.length === 0 && Date.now() - updatedAt > MAX_EMPTY_DRAFT_AGE_MS)
        await storeDraft(id, null);
    }
  }

  const reloadDrafts = () =>
    runExclusive(loadDrafts).catch(() => publishDrafts(store.getState().drafts));

  // After a failed write the track file remains, and the next start migrates it.
  reloadDrafts()
    .then(migrateTrackFile)
    .then(removeEmptyDrafts)
    .catch(() => {});
  // Another browser tab may have changed the files while this one was hidden.
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && reloadDrafts(),
  );

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateDraft: (id, changes) =>
      storeDraft(id, { ...EMPTY_DRAFT, ...findDraft(id), id, updatedAt: Date.now(), ...changes }),
    removeDraft: (id) => storeDraft(id, null),
    dispose: () => subscription.remove(),
  };
}
