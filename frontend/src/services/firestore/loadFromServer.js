import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { convertFirestoreError } from './convertFirestoreError';
import { convertSnapshot } from './convertSnapshot';

/** The document at `path`, or null if it is missing or refused: the rules do not tell which. */
export async function loadDocument(session, path) {
  try {
    const snapshot = await getDocFromServer(doc(session.services.firestore, path));
    return snapshot.exists() ? convertSnapshot(snapshot) : null;
  } catch (error) {
    if (error.code === 'permission-denied') return null;
    throw convertFirestoreError(error);
  }
}

/** The complete result of a query. Rejects with `offline` rather than returning part of it. */
export async function loadDocuments(session, query) {
  try {
    return (await getDocsFromServer(query)).docs.map(convertSnapshot);
  } catch (error) {
    throw convertFirestoreError(error);
  }
}
