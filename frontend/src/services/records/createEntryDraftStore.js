import { defineFormat } from '@barazda/core';
import { createMutex } from '../../utils/createMutex';
import { getUserDirectory } from '../cache/storageKeys';

/** In version 1 a treatment had one product, and only its area was typed in the user's unit. */
function convertProductToList(draft) {
  if (!draft.values) return draft;
  const { product, authorisationNumber, dose, doseUnit, productValues, storedArea, ...treatment } =
    draft.values.treatment;
  const products = [{ product, authorisationNumber, dose, doseUnit, productValues }];
  const storedValues = { areaHa: storedArea.areaHa };
  return {
    ...draft,
    values: { ...draft.values, treatment: { ...treatment, products, storedValues } },
  };
}

const DRAFT_FORMAT = defineFormat('entry draft', [convertProductToList]);

/**
 * The state of open entry and job forms, for when the app ends before they close. An entry's draft is
 * `{ params: { fieldId, eventId? }, field: { name, timeZone }, base?, values, gpsPosition,
 * isPickingPhoto? }`, and a job's `{ params: { jobId?, records? }, base, values }`. Every operation
 * is best effort and resolves to null on failure, since the form itself still holds the values.
 */
export function createEntryDraftStore(session) {
  const { fileStore, photos } = session.services;
  const directory = `${getUserDirectory(session)}/drafts/entries`;
  const latestPath = `${directory}/latest.json`;
  const getPath = ({ fieldId, eventId = 'new', jobId = 'new', records = 'job' }) =>
    fieldId ? `${directory}/${fieldId}_${eventId}` : `${directory}/${records}_${jobId}`;
  const runExclusive = createMutex();
  const serializeCalls = (operation) => (value) =>
    runExclusive(() => operation(value)).catch(() => null);
  // A keystroke rewrites neither the photo nor `latest.json`.
  let written = {};

  const writeJson = (path, value) =>
    fileStore.writeText(path, JSON.stringify(DRAFT_FORMAT.addVersion(value)));

  async function readJson(path) {
    const json = await fileStore.readText(path);
    return json && DRAFT_FORMAT.migrateValue(JSON.parse(json));
  }

  async function writeDraft({ values: { photoBase64, ...values }, ...draft }) {
    const path = getPath(draft.params);
    const hasPhotoFile = Boolean(photoBase64);
    await writeJson(`${path}.json`, {
      ...draft,
      hasPhotoFile,
      values: hasPhotoFile ? values : { ...values, photoBase64 },
    });
    if (written.path !== path) await writeJson(latestPath, { params: draft.params });
    if (hasPhotoFile && (written.path !== path || written.photoBase64 !== photoBase64)) {
      await fileStore.writeText(`${path}.photo`, photoBase64);
    }
    written = { path, photoBase64 };
  }

  async function readDraft(params) {
    const path = getPath(params);
    const stored = await readJson(`${path}.json`);
    if (!stored) return null;
    const { hasPhotoFile, isPickingPhoto, ...draft } = stored;
    const pickedPhoto = isPickingPhoto && (await photos.recoverPhoto().catch(() => null));
    const photoBase64 =
      pickedPhoto || (hasPhotoFile && (await fileStore.readText(`${path}.photo`)));
    if (photoBase64) draft.values.photoBase64 = photoBase64;
    // The picker hands its result over only once.
    if (isPickingPhoto) await writeDraft(draft).catch(() => {});
    return draft;
  }

  async function removeDraft(params) {
    written = {};
    const path = getPath(params);
    for (const file of [`${path}.json`, `${path}.photo`, latestPath]) await fileStore.remove(file);
  }

  /** The `params` of the form that was open when the app last ended. It returns them once. */
  async function takeLatestParams() {
    const latest = await readJson(latestPath);
    written = {};
    await fileStore.remove(latestPath);
    return latest?.params;
  }

  /** The `params` of the stored drafts, except that of the form which is being written. */
  async function listClosedDrafts() {
    const paths = (await fileStore.listDirectory(directory))
      .map(({ name }) => `${directory}/${name}`)
      .filter(
        (path) => path.endsWith('.json') && ![latestPath, `${written.path}.json`].includes(path),
      );
    const results = await Promise.allSettled(paths.map(readJson));
    return results.flatMap(({ value }) => value?.params ?? []);
  }

  return {
    listClosedDrafts: serializeCalls(listClosedDrafts),
    writeDraft: serializeCalls(writeDraft),
    readDraft: serializeCalls(readDraft),
    removeDraft: serializeCalls(removeDraft),
    takeLatestParams: serializeCalls(takeLatestParams),
  };
}
