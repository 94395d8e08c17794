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

export async function runTransaction(server, update) {
  const writes = [];
  await update({
    set: ({ path }, data) => writes.push([path, data]),
    delete: ({ path }) => writes.push([path, null]),
  });
  return server.receiveRequest(() => server.commitWrites(writes));
}

export function getDocFromServer({ server, path }) {
  return server.receiveRequest(() => {
    const data = server.documents.get(path);
    if (!server.isMember || !data) throw createError('permission-denied');
    return { id: path.split('/')[1], exists: () => true, data: () => data };
  });
}
