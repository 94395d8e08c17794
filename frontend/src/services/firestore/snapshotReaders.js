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
