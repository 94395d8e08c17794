import { randomUUID } from 'node:crypto';
import {
  buildGrid,
  computeInteriorPoint,
  createRecordDocument,
  createRecordIdentity,
  createRecordVersion,
  findCellIndex,
  findEppoCode,
  getCell,
  getSeasonId,
  JOB_TYPES,
  roundFieldArea,
  serializePrescription,
} from '@barazda/core';
import { doc, setDoc } from 'firebase/firestore';
import { MAIN_FIELD, MAIN_FIELD_MARKERS, MAIN_FIELD_NOTES, SAMPLED_FIELD } from './demoFields.js';
import { convertToPosition } from './landscape.js';
import { findLatestDayKey, getFarmTimeMs, listFarmJobs, listFieldSeasons } from './schedule.js';
import { createSamplingPlan, OPEN_SAMPLING_DAY_KEY } from './simulateFarm.js';
import { simulateWeighing } from './simulateMachines.js';

async function saveRecord(
  { users, fieldIds },
  collectionName,
  field,
  { author = 'owner', jobId, ...content },
) {
  const user = users[author];
  const nowMs = Date.now();
  const identity = createRecordIdentity(collectionName, {
    id: randomUUID(),
    fieldId: fieldIds.get(field),
    user,
    nowMs,
  });
  const record = createRecordVersion(collectionName, { ...identity, jobId }, content, nowMs);
  await setDoc(doc(user.firestore, collectionName, record.id), createRecordDocument(record));
  return record;
}

/** The main field's latest harvest has a weighing as well as a log, which it corrects. */
async function seedWeighings(farm) {
  for (const field of farm.fields) {
    const seasons = listFieldSeasons(field, farm.todayKey);
    const weighedSeasons =
      field === MAIN_FIELD ? [seasons.at(-2)] : seasons.slice(0, -1 - field.logCount);
    for (const season of weighedSeasons) {
      await saveRecord(farm, 'events', field, {
        category: 'harvest',
        occurredAt: getFarmTimeMs(season.lastHarvestDayKey, 18),
        harvest: simulateWeighing(field, season),
      });
    }
  }
}

async function seedJobs(farm) {
  for (const { fields, dayKey, isPlan, season, text, treatment } of listFarmJobs(
    farm.fields,
    farm.todayKey,
  )) {
    const { crop } = season;
    const content = {
      jobId: randomUUID(),
      category: JOB_TYPES[treatment.jobType].category,
      occurredAt: getFarmTimeMs(dayKey, 8),
      text,
      ...(isPlan ? { assigneeId: farm.users.member.uid } : { author: 'member' }),
    };
    for (const field of fields) {
      await saveRecord(farm, isPlan ? 'plans' : 'events', field, {
        ...content,
        treatment: {
          ...treatment,
          crop,
          eppoCode: findEppoCode(crop),
          areaHa: roundFieldArea(field),
        },
      });
    }
  }
}

async function seedNotes(farm) {
  const grid = buildGrid(MAIN_FIELD.boundary, MAIN_FIELD.cellSizeM);
  const saveMarker = (field) => (marker) =>
    saveRecord(farm, 'markers', field, { ...marker, kind: marker.geometry.type.toLowerCase() });
  await Promise.all(
    createSamplingPlan(SAMPLED_FIELD, OPEN_SAMPLING_DAY_KEY).map(saveMarker(SAMPLED_FIELD)),
  );
  const markers = await Promise.all(MAIN_FIELD_MARKERS.map(saveMarker(MAIN_FIELD)));
  for (const { day, markerName, point, ...note } of MAIN_FIELD_NOTES) {
    const marker = markers.find(({ name }) => name === markerName);
    const cell = point && getCell(grid, findCellIndex(grid, ...convertToPosition(point)));
    await saveRecord(farm, 'events', MAIN_FIELD, {
      ...note,
      category: 'observation',
      occurredAt: getFarmTimeMs(findLatestDayKey(day, farm.todayKey), 10),
      markerId: marker?.id,
      cellId: cell?.cellId,
      position: cell?.centroid ?? computeInteriorPoint(marker.geometry),
    });
  }
}

async function seedPrescription(farm) {
  const { harvestYear, zoneMap, content } = farm.prescription;
  const seasonId = getSeasonId(farm.fieldIds.get(MAIN_FIELD), harvestYear);
  await saveRecord(farm, 'zoneMaps', MAIN_FIELD, zoneMap);
  await saveRecord(
    farm,
    'prescriptions',
    MAIN_FIELD,
    serializePrescription({ ...content, seasonId, zoneMap, untreatedMarkers: [] }),
  );
}

/** Writes what the farm's people have entered, each record as its author and through the rules. */
export async function seedRecords(farm) {
  for (const seedPart of [seedJobs, seedNotes, seedWeighings, seedPrescription])
    await seedPart(farm);
}
