import { randomUUID } from 'node:crypto';
import { DAY_MS, createLocalFrame } from '@barazda/core';
import { range } from 'd3-array';
import { TEST_CENTER, createRectangle, getAdminDatabase } from './index.js';
import { buildEntry, writeTestRecord } from './records.js';

const COLUMN_COUNT = 20;

/** Writes `fieldCount` fields of 12 ha, `spacingM` apart, without their grids and memberships. */
export async function seedFarmFields(
  owner,
  { fieldCount = 300, spacingM = 600, members = [] } = {},
) {
  const database = getAdminDatabase();
  const frame = createLocalFrame(TEST_CENTER);
  const batch = database.batch();
  const fields = range(fieldCount).map((index) => {
    const center = frame.toPosition([
      (index % COLUMN_COUNT) * spacingM,
      Math.floor(index / COLUMN_COUNT) * spacingM,
    ]);
    const boundary = createRectangle({ center, widthM: 400, heightM: 300 });
    const field = { name: `Field ${index + 1}`, ownerId: owner.uid, timeZone: 'Europe/Budapest' };
    const id = randomUUID();
    batch.create(database.doc(`fields/${id}`), {
      ...field,
      boundary: JSON.stringify(boundary),
      memberIds: [owner, ...members].map((user) => user.uid),
      areaHa: 12,
      cellSizeM: 25,
      lastEventAt: null,
      deleted: false,
      schemaVersion: 1,
    });
    return { ...field, id, boundary };
  });
  await batch.commit();
  return fields;
}

/** Writes a plan of `jobId` for tomorrow as `user`. `values` replace its content. */
export function writeTestPlan(user, fieldId, jobId, values) {
  const { source, text, ...record } = buildEntry(user, fieldId, {
    jobId,
    category: 'treatment',
    createdAt: Date.now(),
    occurredAt: Date.now() + DAY_MS,
    treatment: { jobType: 'spraying', product: 'Fungicide A' },
    ...values,
  });
  return writeTestRecord(user, 'plans', record);
}
