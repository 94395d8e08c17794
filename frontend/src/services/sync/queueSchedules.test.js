import { createRecordDocument } from '@barazda/core';
import fc from 'fast-check';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createFakeServer } from '../../../../test/jest/fakeFirestore';
import { startFakeApp } from '../../../../test/jest/startFakeApp';
import { convertSnapshot } from '../firestore/convertSnapshot';

jest.mock('firebase/firestore', () => require('../../../../test/jest/fakeFirestore'));
jest.useFakeTimers();

const SCHEDULE_COUNT = 1000;
const SEED = 20260501;

const defineStep = (weight, type, parameters) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...parameters }),
});

const stepArbitrary = fc.oneof(
  defineStep(3, 'create', { hasPhoto: fc.boolean() }),
  defineStep(3, 'edit', {
    index: fc.nat(9),
    photoChange: fc.constantFrom('keep', 'replace', 'remove'),
  }),
  defineStep(1, 'delete', { index: fc.nat(9) }),
  defineStep(1, 'editElsewhere', { index: fc.nat(9), deleted: fc.boolean() }),
  defineStep(10, 'deliver', {
    index: fc.nat(9),
    fault: fc.constantFrom(undefined, undefined, 'lostRequest', 'lostAcknowledgement'),
  }),
  defineStep(2, 'setOnline', { isOnline: fc.boolean() }),
  defineStep(1, 'setQuota', { quota: fc.constantFrom(0, 1500, Infinity) }),
  defineStep(2, 'wait', { durationMs: fc.constantFrom(1, 2000, 200_000) }),
  defineStep(1, 'scheduleCrash', { operationCount: fc.nat(8) }),
  defineStep(2, 'restart'),
);

function createSimulation() {
  const device = createFakeDevice();
  const server = createFakeServer();
  let app = startFakeApp(device, server);
  // By `occurredAt`, which is unique to an entry: its last version, and the versions it may end as.
  const entries = new Map();
  let versionCount = 0;

  const selectEntry = (index) => [...entries.values()][index % entries.size];
  const readServerRecord = (id) =>
    convertSnapshot({ id, data: () => server.documents.get(`events/${id}`) });

  /** A confirmed save must survive. One cut short by a crash may or may not; a refused one must not. */
  function trackSave(entry, version, saving) {
    // After an interrupted save, `entry.record` may be older than the stored version.
    entry.hasStaleBase ||= entry.unconfirmed.size > 0;
    entry.unconfirmed.add(version);
    saving.then(
      (record) => Object.assign(entry, { record, confirmed: version, unconfirmed: new Set() }),
      (error) => {
        entry.unconfirmed.delete(version);
        entry.unexpectedError ??= error.reason === 'storageFull' ? undefined : error;
      },
    );
  }

  function saveEntry(entry, photoBase64) {
    const version = { text: `Version ${++versionCount}`, deleted: false, photoBase64 };
    // After an interrupted save it is unknown which photo an edit keeps.
    if (photoBase64 === undefined && entry.unconfirmed.size === 0)
      version.photoBase64 = entry.confirmed.photoBase64;
    // Removing a photo that the form did not show changes nothing.
    if (photoBase64 === null && entry.record && !entry.record.photoUrl)
      version.photoBase64 = undefined;
    const draft = {
      category: 'observation',
      occurredAt: entry.occurredAt,
      text: version.text,
      photoBase64,
    };
    trackSave(entry, version, app.saveEntry(draft, entry.record));
  }

  const steps = {
    create({ hasPhoto }) {
      const entry = { occurredAt: entries.size, unconfirmed: new Set() };
      entries.set(entry.occurredAt, entry);
      saveEntry(entry, hasPhoto ? `photo${versionCount}` : null);
    },
    edit({ index, photoChange }) {
      const photoBase64 = { replace: `photo${versionCount}`, remove: null }[photoChange];
      const entry = selectEntry(index);
      if (entry?.record && !entry.isDeleted) saveEntry(entry, photoBase64);
    },
    delete({ index }) {
      const entry = selectEntry(index);
      if (!entry?.record) return;
      entry.isDeleted = true;
      trackSave(
        entry,
        { text: entry.record.text, deleted: true, photoBase64: null },
        app.deleteEntry(entry.record),
      );
    },
    editElsewhere({ index, deleted }) {
      const entry = selectEntry(index);
      if (!server.documents.has(`events/${entry?.record?.id}`)) return;
      // The two devices never write in the same millisecond, so one version is always the last.
      jest.setSystemTime(Date.now() + 100);
      const stored = readServerRecord(entry.record.id);
      const changes = {
        text: `Version ${++versionCount}`,
        deleted: deleted || stored.deleted,
        updatedAt: Date.now(),
      };
      entry.remote = {
        ...changes,
        replacedTexts: [...(entry.remote?.replacedTexts ?? []), stored.text],
      };
      server.commitWrites([
        [`events/${stored.id}`, createRecordDocument({ ...stored, ...changes })],
      ]);
      jest.setSystemTime(Date.now() + 100);
    },
    deliver: ({ index, fault }) =>
      server.requests.length > 0 && server.deliverRequest(index % server.requests.length, fault),
    setOnline: ({ isOnline }) => device.connectivity.setState(isOnline),
    setQuota: ({ quota }) => (device.quota = quota),
    wait: ({ durationMs }) => jest.advanceTimersByTime(durationMs),
    scheduleCrash: ({ operationCount }) => app.session.killAfter(operationCount),
    restart() {
      app.kill();
      app = startFakeApp(device, server);
    },
  };
  return { server, device, entries, steps, getApp: () => app };
}

function expectLastVersion(
  { server, device, items },
  { occurredAt, record, confirmed, unconfirmed, remote, isDeleted, hasStaleBase, unexpectedError },
) {
  expect(unexpectedError).toBeUndefined();
  const copies = [...server.documents].filter(
    ([, document]) => document.occurredAt?.toMillis() === occurredAt,
  );
  if (!confirmed && copies.length === 0) return;
  expect(copies).toHaveLength(1);

  const [[path, { text, deleted, photoUrl }]] = copies;
  const photoBase64 = server.documents.get(path.replace('events', 'photos'))?.contentBase64 ?? null;
  expect(Boolean(photoUrl)).toBe(Boolean(photoBase64));
  const keptItems = items.filter((item) => item.record.occurredAt === occurredAt);
  if (!remote) {
    const isExpected = (item) => hasStaleBase && item.failureReason === 'recordReplaced';
    expect(keptItems.filter((item) => !isExpected(item))).toEqual([]);
    const allowedVersions = [confirmed, ...unconfirmed].filter(Boolean).map((version) => ({
      text: version.deleted ? text : version.text,
      deleted: version.deleted,
      photoBase64: version.photoBase64 === undefined ? photoBase64 : version.photoBase64,
    }));
    expect(allowedVersions).toContainEqual({ text, deleted, photoBase64 });
  } else if (!isDeleted && unconfirmed.size === 0) {
    if (!deleted)
      expect(text).toBe((remote.updatedAt > record.updatedAt ? remote : confirmed).text);
    // The user's last text has reached the server at some point, or is still on the device.
    const keptTexts = keptItems.map((item) => item.record.text);
    expect([text, ...remote.replacedTexts, ...keptTexts]).toContain(confirmed.text);
    expect([text, ...keptTexts]).toContain(remote.text);
    if (confirmed.photoBase64) {
      const keptPhotos = keptItems.map((item) => device.files.get(item.photoPath));
      expect([photoBase64, ...keptPhotos]).toContain(confirmed.photoBase64);
    }
  }
}

test(`no entry or photo is lost or duplicated in ${SCHEDULE_COUNT} schedules of faults`, async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async (schedule) => {
      const { server, device, entries, steps, getApp } = createSimulation();
      const recovery = [
        { type: 'setQuota', quota: Infinity },
        { type: 'restart' },
        { type: 'setOnline', isOnline: true },
      ];
      for (const step of [...schedule, ...recovery]) {
        steps[step.type](step);
        await advanceTime();
      }
      await getApp().finishSync();
      getApp().kill();
      jest.clearAllTimers();

      const items = getApp().getItems();
      expect(items.filter(({ status }) => status !== 'superseded')).toEqual([]);
      entries.forEach((entry) => expectLastVersion({ server, device, items }, entry));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
});
