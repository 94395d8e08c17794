import { randomUUID } from 'node:crypto';
import { createRecordActions } from '../../frontend/src/services/records/createRecordActions';
import { createRecordQueue } from '../../frontend/src/services/sync/createRecordQueue';
import { startQueueReplay } from '../../frontend/src/services/sync/startQueueReplay';
import { advanceTime } from './fakeClock';
import { connectToServer } from './fakeFirestore';

export const FIELD = {
  id: 'field',
  name: 'North field',
  timeZone: 'Europe/Budapest',
  ownerId: 'owner',
};

const MAX_RETRY_DELAY_MS = 30_000;

/** The app's write path without React, on a fake device and a fake Firestore server. */
export function startFakeApp(device, server, uid) {
  const firestore = connectToServer(server, device.connectivity.getState);
  const session = device.startSession(uid, { firestore, createUuid: randomUUID });
  const queue = session.getService(createRecordQueue);
  const stopReplay = startQueueReplay(session);
  const getItems = () => queue.getState().data;

  return {
    session,
    queue,
    getItems,
    ...createRecordActions(session, FIELD),
    kill() {
      session.killAfter(0);
      stopReplay();
    },
    /** Delivers every request, and waits out any backoff, until nothing is pending. */
    async finishSync() {
      await advanceTime();
      const isSyncing = () =>
        server.requests.length > 0 || getItems().some(({ status }) => status === 'pending');
      for (let stepCount = 0; isSyncing(); stepCount++) {
        if (stepCount > 500) throw new Error('The queue did not drain in 500 steps');
        const hasRequest = server.requests.length > 0;
        if (hasRequest) server.deliverRequest();
        await advanceTime(hasRequest ? 0 : MAX_RETRY_DELAY_MS);
      }
    },
  };
}
