import { randomUUID } from 'node:crypto';
import {
  buildGrid,
  computeAreaHa,
  computeInteriorPoint,
  createRecordDocument,
  createRecordIdentity,
  createRecordVersion,
  findCellIndex,
  findEppoCode,
  getCell,
} from '@barazda/core';
import { doc, setDoc } from 'firebase/firestore';
import { closeClients, createUserClient } from '../stack/userClients.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts.js';
import { DEMO_FIELDS, DEMO_PLAN } from './demoFields.js';
import { getDemoTimeMs } from './demoTime.js';
import { convertToPosition } from './landscape.js';
import { seedRotation } from './seedRotation.js';

async function saveRecord(user, collectionName, fieldId, content) {
  const nowMs = Date.now();
  const identity = createRecordIdentity(collectionName, { id: randomUUID(), fieldId, user, nowMs });
  const record = createRecordVersion(
    collectionName,
    { ...identity, jobId: content.jobId },
    content,
    nowMs,
  );
  await setDoc(doc(user.firestore, collectionName, record.id), createRecordDocument(record));
  return record;
}

function createCellLink({ boundary, cellSizeM }, point) {
  const grid = buildGrid(boundary, cellSizeM);
  const { cellId, centroid } = getCell(grid, findCellIndex(grid, ...convertToPosition(point)));
  return { cellId, position: centroid };
}

function createEntryContent(field, marker, { daysAgo, category, text, point, treatment, harvest }) {
  return {
    category,
    text,
    harvest,
    occurredAt: getDemoTimeMs(daysAgo, category === 'harvest' ? 18.5 : 9 + (daysAgo % 5)),
    ...(point && createCellLink(field, point)),
    ...(marker && { markerId: marker.id, position: computeInteriorPoint(marker.geometry) }),
    treatment: treatment && {
      ...treatment,
      crop: field.crop,
      eppoCode: findEppoCode(field.crop),
      areaHa: Number(computeAreaHa(marker?.geometry ?? field.boundary).toFixed(2)),
    },
  };
}

/** Creates one of DEMO_FIELDS with its data, as `users.owner` and `users.member`. */
export async function seedField(
  users,
  { isShared, uploads = [], markers = [], entries = [], ...field },
) {
  const { fieldId } = await users.owner.call('saveField', { ...field, crop: null });
  await seedRotation(users.owner, { fieldId, crop: field.crop, entries });
  if (isShared) {
    await users.owner.call('inviteMember', { fieldId, email: users.member.email });
    await users.member.call('acceptInvites');
  }

  for (const { kind, fileName, formatCsv } of uploads) {
    const contentBase64 = Buffer.from(formatCsv(field)).toString('base64');
    await users.owner.call('importCsv', { fieldId, kind, fileName, contentBase64 });
  }

  const markersByName = new Map();
  for (const { author = 'owner', ...marker } of markers) {
    const content = { ...marker, kind: marker.geometry.type.toLowerCase() };
    markersByName.set(marker.name, await saveRecord(users[author], 'markers', fieldId, content));
  }
  for (const { author = 'owner', markerName, ...entry } of entries) {
    const content = createEntryContent(field, markersByName.get(markerName), entry);
    await saveRecord(users[author], 'events', fieldId, content);
  }
  return fieldId;
}

/** Creates the demo accounts and their farm through the real functions and security rules. */
export async function seedDemoFarm() {
  const users = {};
  for (const [role, account] of Object.entries(DEMO_ACCOUNTS)) {
    users[role] = await createUserClient({
      ...account,
      password: DEMO_PASSWORD,
      isEmailVerified: true,
    });
  }
  const plan = { jobId: randomUUID(), assigneeId: users.member.uid };
  for (const field of DEMO_FIELDS) {
    const fieldId = await seedField(users, field);
    if (!field.isShared) continue;
    await saveRecord(users.owner, 'plans', fieldId, {
      ...createEntryContent(field, null, DEMO_PLAN),
      ...plan,
    });
  }
  await closeClients();
}
