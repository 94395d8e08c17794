import { onSnapshot } from 'firebase/firestore';
import { createFakeDevice } from '../../../../test/jest/createFakeDevice';
import { advanceTime } from '../../../../test/jest/fakeClock';
import { createJobSource } from '../jobs/createJobSource';
import { createRecordStore } from '../records/createRecordStore';
import { createRecordQueue } from '../sync/createRecordQueue';
import { createDigestQuery } from './farmQueries';
import { watchFarmQuery } from './watchFarmQuery';

jest.mock('firebase/firestore', () => ({
  ...require('../../../../test/jest/fakeFirestore'),
  collection: jest.fn(),
  query: jest.fn(),
  where: jest.fn(),
  onSnapshot: jest.fn(),
}));
jest.useFakeTimers();

let session, digestQuery;

beforeEach(() => {
  session = createFakeDevice().startSession();
  const { uid } = session.user;
  digestQuery = createDigestQuery(
    ['north', 'south'].map((id) => ({ id, ownerId: uid })),
    uid,
  );
  onSnapshot.mockReset().mockReturnValue(() => {});
});
afterEach(() => session.dispose());

async function emitDigests(digests, { fromCache = false } = {}) {
  await advanceTime(1000);
  const docs = digests.map(({ fieldId, ...content }) => ({
    id: fieldId,
    data: () => ({ fieldId, content: JSON.stringify(content) }),
  }));
  const [, , onNext] = onSnapshot.mock.calls[0];
  onNext({ docs, metadata: { fromCache }, docChanges: () => docs.map((doc) => ({ doc })) });
  await advanceTime(1000);
}

test('without an answer from the server, a job has the open fields that Today last showed', async () => {
  const [north, south] = ['north', 'south'].map((id) => ({
    id,
    fieldId: id,
    jobId: 'job',
    updatedAt: 1,
  }));
  await session.getService(createRecordQueue).reloadItems();
  await session.getService(createRecordStore).applyRecord('plans', north);
  watchFarmQuery(session, digestQuery, () => {});
  await emitDigests([
    { fieldId: 'north', plans: [], closedPlanIds: [north.id] },
    { fieldId: 'south', plans: [south], closedPlanIds: [] },
  ]);

  const job = createJobSource(session, 'job', ['north', 'south']);
  await advanceTime(1000);
  expect(job.getState().openPlans).toMatchObject([south]);
});

test('a query without a stored copy reopens after the connection is lost', async () => {
  const farmQuery = { ...digestQuery, storageName: null };
  const digests = [{ fieldId: 'north' }];
  const stopWatching = watchFarmQuery(session, farmQuery, () => {});
  await emitDigests(digests);
  stopWatching();
  await emitDigests(digests, { fromCache: true });

  const onState = jest.fn();
  watchFarmQuery(session, farmQuery, onState);
  await advanceTime(1000);
  expect(onState.mock.lastCall[0]).toMatchObject({ data: digests, isFromCache: true });
});
