import { isDeepStrictEqual } from 'node:util';
import {
  DAY_MS,
  DOCUMENT_FORMAT,
  EVENT_CLOCK_TOLERANCE_MS,
  RECORDED_EVENT_SOURCES,
  buildFieldDigest,
  splitIntoBatches,
} from '@barazda/core';
import { collections } from '../../models/collections.js';
import { getDatabase } from '../../models/database.js';
import { convertRecordSnapshot } from '../../models/record.js';

const LATEST_EVENT_COUNT = 12;
/** The longest pre-harvest interval, and its first day. */
const MAX_INTERVAL_MS = 366 * DAY_MS;

const loadRecords = async (query) => (await query.get()).docs.map(convertRecordSnapshot);

async function loadJobRecords(fieldId) {
  const plans = await loadRecords(collections.plans().where('fieldId', '==', fieldId));
  const jobIds = plans.filter((plan) => !plan.deleted).map((plan) => plan.jobId);
  const events = collections.events().where('fieldId', '==', fieldId);
  const entries = await Promise.all(
    splitIntoBatches(jobIds).map((batch) => loadRecords(events.where('jobId', 'in', batch))),
  );
  return { plans, jobEntries: entries.flat() };
}

/** The field's `fieldDigests` document, and the `eventTimes` that the field itself holds. */
async function computeDigest({ id: fieldId, ownerId, timeZone }) {
  const nowMs = Date.now();
  const endTime = new Date(nowMs + EVENT_CLOCK_TOLERANCE_MS);
  const events = collections
    .events()
    .where('fieldId', '==', fieldId)
    .where('deleted', '==', false)
    .orderBy('occurredAt', 'desc');
  const recordedEvents = events.where('source', 'in', RECORDED_EVENT_SOURCES);
  const [latestEvents, futureEvents, treatments, jobRecords] = await Promise.all([
    loadRecords(recordedEvents.where('occurredAt', '<=', endTime).limit(LATEST_EVENT_COUNT)),
    loadRecords(recordedEvents.where('occurredAt', '>', endTime).select('occurredAt')),
    loadRecords(
      events
        .where('category', '==', 'treatment')
        .where('occurredAt', '>', new Date(nowMs - MAX_INTERVAL_MS))
        .where('occurredAt', '<=', endTime),
    ),
    loadJobRecords(fieldId),
  ]);
  const content = buildFieldDigest({ latestEvents, treatments, ...jobRecords, timeZone, nowMs });
  return {
    digest: DOCUMENT_FORMAT.addVersion({
      fieldId,
      ownerId,
      // An earlier event is not among the latest.
      startMs: latestEvents[LATEST_EVENT_COUNT - 1]?.occurredAt ?? 0,
      content: JSON.stringify(content),
    }),
    eventTimes: convertEventTimes({
      lastEventAt: latestEvents[0]?.occurredAt,
      nextEventAt: futureEvents.at(-1)?.occurredAt,
    }),
  };
}

function convertEventTimes({ lastEventAt, nextEventAt }) {
  const convertTime = (timeMs) => (Number.isFinite(timeMs) ? new Date(timeMs) : null);
  return { lastEventAt: convertTime(lastEventAt), nextEventAt: convertTime(nextEventAt) };
}

const parseDigest = (digest) => digest && { ...digest, content: JSON.parse(digest.content) };

/**
 * Brings the field's digest, `lastEventAt` and `nextEventAt` up to date.
 *
 * Triggers run concurrently and out of order. Reading again after every write makes the last writer
 * correct, also during an erasure, without a transaction that would lock the field that rules read.
 */
export async function refreshFieldDigest(fieldId) {
  const fieldReference = collections.fields().doc(fieldId);
  const digestReference = collections.fieldDigests().doc(fieldId);
  for (;;) {
    const [fieldSnapshot, stored] = await getDatabase().getAll(fieldReference, digestReference);
    if (fieldSnapshot.get('deleted') !== false) {
      if (stored.exists) await digestReference.delete();
      return;
    }
    const field = convertRecordSnapshot(fieldSnapshot);
    const { digest, eventTimes } = await computeDigest(field);
    const isDigestCurrent = isDeepStrictEqual(parseDigest(digest), parseDigest(stored.data()));
    const isFieldCurrent = isDeepStrictEqual(eventTimes, convertEventTimes(field));
    if (isDigestCurrent && isFieldCurrent) return;

    const batch = getDatabase().batch().set(digestReference, digest);
    if (!isFieldCurrent) batch.update(fieldReference, eventTimes);
    await batch.commit();
  }
}

/**
 * `refreshFieldDigest` after an event changed from `before` to `after` (undefined where it did not
 * exist). A weather event costs no read, and an old observation one.
 */
export async function trackDigestEvent(before, after) {
  const versions = [before, after].filter((event) =>
    RECORDED_EVENT_SOURCES.includes(event?.source),
  );
  if (versions.length === 0) return;

  const { fieldId } = versions[0];
  const startMs = (await collections.fieldDigests().doc(fieldId).get()).get('startMs') ?? 0;
  const affectsDigest = ({ jobId, treatment, occurredAt }) =>
    jobId || treatment?.preHarvestDays || occurredAt.toMillis() >= startMs;
  if (versions.some(affectsDigest)) await refreshFieldDigest(fieldId);
}
