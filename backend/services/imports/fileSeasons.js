import {
  computeSeasonChanges,
  findCropName,
  findSeason,
  findSeasonBushelWeightLb,
  getDayKey,
  getSeasonId,
  getSeasonRecord,
  isSeasonActive,
  listSeasonRecords,
  matchCrop,
  parseSeasonId,
} from '@barazda/core';
import { sort } from 'd3-array';
import { collections } from '../../models/collections.js';
import { editSeason } from '../seasons/editSeason.js';

/** A terminal's crop setting is most often right where the job depends on it. Lower is better. */
export const getCropRank = ({ operationType }) => ({ harvest: 0, sowing: 1 })[operationType] ?? 2;

/** The `findSeason` activities of the `datasets` that name a crop, in the language of `locale`. */
export function listFileCrops(datasets, timeZone, locale = 'en') {
  return sort(datasets, getCropRank).flatMap((dataset) => {
    const name = findCropName(dataset);
    if (!name) return [];
    return {
      cropName: matchCrop(name)?.names[locale] ?? name,
      operationType: dataset.operationType,
      dayKey: getDayKey(dataset.times[0], timeZone),
    };
  });
}

const getOrigin = (uploadId, { updatedAt }) => `${uploadId}_${updatedAt}`;

function changeSeason(field, { recordId, content }) {
  const changes = computeSeasonChanges(getSeasonRecord(field, recordId), content);
  return editSeason(field, { recordId, changes }).fieldChanges;
}

/** Enters each of `crops` whose season has none. Its `origin` names the upload and the version. */
export function addMissingSeasons(transaction, { field, crops, uploadId }) {
  let changes;
  for (const activity of crops) {
    const current = { ...field, ...changes };
    const { harvestYear, season } = findSeason(current, activity);
    const recordId = getSeasonId(field.id, harvestYear);
    const isFree = parseSeasonId(recordId) && !isSeasonActive(getSeasonRecord(current, recordId));
    if (season || !isFree) continue;
    const edited = changeSeason(current, {
      recordId,
      content: { crop: activity.cropName },
    });
    const addOrigin = (record) =>
      record.id === recordId ? { ...record, origin: getOrigin(uploadId, record) } : record;
    if (edited) changes = { ...edited, seasonRecords: edited.seasonRecords.map(addOrigin) };
  }
  if (changes) transaction.update(collections.fields().doc(field.id), changes);
}

/** The changes to `field` that delete the seasons that the upload entered and nobody edited since. */
export function removeUploadSeasons(field, uploadId) {
  return listSeasonRecords(field)
    .filter((record) => isSeasonActive(record) && record.origin === getOrigin(uploadId, record))
    .reduce(
      (changes, { id: recordId }) =>
        changeSeason({ ...field, ...changes }, { recordId, content: null }),
      {},
    );
}

/**
 * The opened `file`, with its question about the weight of a bushel answered if the seasons of all
 * its `jobs` of `{ field, firstMs }` agree on one.
 */
export function answerBushelQuestion(file, jobs) {
  const isBushelQuestion = ({ reason }) => reason === 'bushelWeightLb';
  if (!file.ambiguities.some(isBushelQuestion)) return file;
  const [bushelWeightLb, ...otherWeights] = new Set(
    jobs.map(({ field, firstMs }) => findSeasonBushelWeightLb(field, firstMs)),
  );
  if (!bushelWeightLb || otherWeights.length > 0) return file;
  return {
    ...file,
    mapping: { ...file.mapping, bushelWeightLb },
    ambiguities: file.ambiguities.filter((question) => !isBushelQuestion(question)),
    questions: file.questions.map((question) =>
      isBushelQuestion(question) ? { ...question, isAnswered: true } : question,
    ),
  };
}
