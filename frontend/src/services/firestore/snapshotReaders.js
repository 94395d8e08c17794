import { max, sort } from 'd3-array';
import { Timestamp, query, where } from 'firebase/firestore';
import { convertSnapshot } from './convertSnapshot';

/*
 * A reader turns the snapshots of one listener into `{ isEmpty, readDocuments() }`. An unchanged
 * document keeps its identity between snapshots, so it is converted and parsed only once.
 */

export function createQueryReader() {
  const documentsById = new Map();

  function readDocument(documentSnapshot) {
    const { id } = documentSnapshot;
    if (!documentsById.has(id)) documentsById.set(id, convertSnapshot(documentSnapshot));
    return documentsById.get(id);
  }

  return (snapshot) => {
    snapshot.docChanges().forEach((change) => documentsById.delete(change.doc.id));
    return { isEmpty: snapshot.empty, readDocuments: () => snapshot.docs.map(readDocument) };
  };
}

export function createDocumentReader() {
  return (snapshot) => ({
    isEmpty: !snapshot.exists(),
    readDocuments: () => (snapshot.exists() ? [convertSnapshot(snapshot)] : []),
  });
}

/** A commit can become visible slightly after the server time that it carries. */
const CURSOR_MARGIN_MS = 10_000;

/**
 * Reads a query of the documents changed since a stored copy's `cursorMs`, and merges them into
 * its `documents`, newest first. A deletion arrives as a tombstone.
 */
export function createChangeReader() {
  const readChanges = createQueryReader();
  let copy = { cursorMs: 0, documents: [] };

  function mergeChanges(changes) {
    const documentsById = new Map(
      [...copy.documents, ...changes].map((document) => [document.id, document]),
    );
    const latestChangeMs = max(changes, (document) => document.updatedAt) ?? 0;
    copy = {
      cursorMs: Math.max(
        copy.cursorMs,
        Math.min(latestChangeMs + 1, Date.now() - CURSOR_MARGIN_MS),
      ),
      documents: sort(documentsById.values(), (document) => -document.createdAt).filter(
        ({ deleted }) => !deleted,
      ),
    };
    return copy.documents;
  }

  return {
    getCopy: () => copy,
    restoreCopy(storedCopy) {
      if (Number.isFinite(storedCopy.cursorMs)) copy = storedCopy;
    },
    restrictQuery: (wholeQuery) =>
      query(wholeQuery, where('updatedAt', '>=', Timestamp.fromMillis(copy.cursorMs))),
    readSnapshot(snapshot) {
      const { isEmpty, readDocuments } = readChanges(snapshot);
      return { isEmpty, readDocuments: () => mergeChanges(readDocuments()) };
    },
  };
}
