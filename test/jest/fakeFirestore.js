/*
 * The part of `firebase/firestore` that the queue uses, over a server whose requests a test
 * delivers, delays or drops. It enforces last-write-wins and membership like firestore.rules.
 */

export class Timestamp {
  constructor(timeMs) {
    this.toMillis = () => timeMs;
  }
}

const createError = (code) => Object.assign(new Error(code), { code });

const convertDates = (data) =>
  Object.fromEntries(
    Object.entries(data).map(([key, value]) => [
      key,
      value instanceof Date ? new Timestamp(+value) : value,
    ]),
  );

export function createFakeServer() {
  const server = { documents: new Map(), requests: [], isMember: true };

  server.receiveRequest = (execute) =>
    new Promise((resolve, reject) => server.requests.push({ execute, resolve, reject }));

  /** `fault` is 'lostRequest', 'lostAcknowledgement' or undefined. */
  server.deliverRequest = (index = 0, fault) => {
    const [{ execute, resolve, reject }] = server.requests.splice(index, 1);
    if (fault) reject(createError('unavailable'));
    try {
      if (fault !== 'lostRequest') resolve(execute());
    } catch (error) {
      reject(error);
    }
  };

  server.commitWrites = (writes) => {
    const isStale = ([path, data]) =>
      data?.updatedAt < server.documents.get(path)?.updatedAt?.toMillis();
    if (!server.isMember || writes.some(isStale)) throw createError('permission-denied');
    for (const [path, data] of writes) {
      if (data) server.documents.set(path, convertDates(data));
      else server.documents.delete(path);
    }
  };
  return server;
}

export const doc = (server, ...segments) => ({ server, path: segments.join('/') });

export const deleteField = () => undefined;

function readSnapshot(server, path) {
  const data = server.documents.get(path);
  if (!server.isMember && data) throw createError('permission-denied');
  return { id: path.split('/')[1], exists: () => Boolean(data), data: () => data };
}

/** Like the SDK's, it holds no lock, and fails if a document changed after it was read. */
export async function runTransaction(server, update) {
  const reads = new Map();
  const writes = [];
  const result = await update({
    async get({ path }) {
      const snapshot = await server.receiveRequest(() => readSnapshot(server, path));
      reads.set(path, snapshot.data());
      return snapshot;
    },
    set: ({ path }, data) => writes.push([path, data]),
    update({ path }, changes) {
      const entries = Object.entries({ ...reads.get(path), ...changes });
      writes.push([path, Object.fromEntries(entries.filter(([, value]) => value !== undefined))]);
    },
    delete: ({ path }) => writes.push([path, null]),
  });
  await server.receiveRequest(() => {
    const hasChanged = [...reads].some(([path, data]) => server.documents.get(path) !== data);
    if (hasChanged) throw createError('failed-precondition');
    server.commitWrites(writes);
  });
  return result;
}

export const getDocFromServer = ({ server, path }) =>
  server.receiveRequest(() => readSnapshot(server, path));

/** `server` as a device reaches it: a request fails at once while `isOnline()` is false. */
export const connectToServer = (server, isOnline) =>
  Object.assign(Object.create(server), {
    receiveRequest: (execute) =>
      isOnline() ? server.receiveRequest(execute) : Promise.reject(createError('unavailable')),
  });
