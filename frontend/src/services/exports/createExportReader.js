import { DomainError, decodeChunk, getReadingChunkId } from '@barazda/core';
import { sum } from 'd3-array';
import {
  collection,
  doc,
  getCount,
  getDoc,
  getDocs,
  getFirestore,
  limit,
  query,
  startAfter,
} from 'firebase/firestore/lite';
import { LRUCache } from 'lru-cache';
import { getRetryDelayMs } from '../../utils/getRetryDelayMs';
import { convertFirestoreError } from '../firestore/convertFirestoreError';
import { convertSnapshot } from '../firestore/convertSnapshot';

/** An unanswered request is sent again after this time, and fails after twice this time. */
const RESPONSE_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 4;
/** A failed fetch has the code 'unknown', and a response that breaks off has none. */
const TRANSIENT_CODES = [
  undefined,
  'unknown',
  'unavailable',
  'internal',
  'aborted',
  'deadline-exceeded',
  'resource-exhausted',
  'auth/network-request-failed',
];
const DEFAULT_PAGE_SIZE = 100;
/** An event takes about 1 KB, and an import up to 1 MB. */
const PAGE_SIZES = { events: 500, imports: 25 };
const MAX_DECODED_BYTES = 8_000_000;

/**
 * Reads for one export. It uses Firestore Lite, whose requests are plain fetches: the full SDK keeps
 * each document that it reads in memory for minutes, and reports a slow query as being offline.
 */
export function createExportReader(session, task) {
  const { network } = session.services;
  const firestore = getFirestore(session.services.firestore.app);
  const chunks = new LRUCache({ maxSize: MAX_DECODED_BYTES });

  function sendWithTimeout(sendRequest) {
    const response = sendRequest();
    return task.waitForResponse(response, RESPONSE_TIMEOUT_MS).catch((error) => {
      if (error.reason !== 'exportTimeout') throw error;
      return task.waitForResponse(Promise.race([response, sendRequest()]), RESPONSE_TIMEOUT_MS);
    });
  }

  async function sendWithRetries(sendRequest, attemptCount = 1) {
    await task.yieldControl();
    try {
      return await sendWithTimeout(sendRequest);
    } catch (error) {
      const isTransient = TRANSIENT_CODES.includes(error.code);
      if (error instanceof DomainError || !isTransient) throw convertFirestoreError(error);
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw new DomainError(network.isOnline() ? 'serverUnavailable' : 'offline', error.message);
      }
      await task.waitForDelay(getRetryDelayMs(attemptCount));
      return sendWithRetries(sendRequest, attemptCount + 1);
    }
  }

  async function loadDocument(path) {
    const snapshot = await sendWithRetries(() => getDoc(doc(firestore, path)));
    return snapshot.exists() ? convertSnapshot(snapshot) : null;
  }

  /** Null if it is missing. The rules refuse that too, so reading the field tells the two apart. */
  async function loadFieldDocument(fieldId, path) {
    try {
      return await loadDocument(path);
    } catch (error) {
      if (error.reason !== 'forbidden') throw error;
      await loadDocument(`fields/${fieldId}`);
      return null;
    }
  }

  /** Every document that matches `constraints`, a page at a time. */
  async function loadDocuments(collectionName, constraints, onProgress) {
    const wholeQuery = query(collection(firestore, collectionName), ...constraints);
    const pageSize = PAGE_SIZES[collectionName] ?? DEFAULT_PAGE_SIZE;
    const documents = [];
    let cursor = [];
    let totalCount;
    for (;;) {
      const pageQuery = query(wholeQuery, ...cursor, limit(pageSize));
      const { docs } = await sendWithRetries(() => getDocs(pageQuery));
      documents.push(...docs.map(convertSnapshot));
      if (docs.length < pageSize) return documents;
      cursor = [startAfter(docs.at(-1))];
      if (!onProgress) continue;
      totalCount ??= (await sendWithRetries(() => getCount(wholeQuery))).data().count;
      onProgress(Math.min(1, documents.length / totalCount));
    }
  }

  async function downloadChunk(fieldId, chunkId) {
    const document = await loadFieldDocument(fieldId, `readings/${chunkId}`);
    if (!document) throw new DomainError('exportDataChanged', `Chunk ${chunkId} was deleted`);
    await task.yieldControl();
    const parts = decodeChunk(document.payload);
    const size = sum(Object.values(parts), ({ byteLength }) => byteLength);
    chunks.set(chunkId, Promise.resolve(parts), { size });
    return parts;
  }

  async function loadChunk(fieldId, { importId, chunkIndex }) {
    await task.yieldControl();
    const chunkId = getReadingChunkId(importId, chunkIndex);
    if (!chunks.has(chunkId)) chunks.set(chunkId, downloadChunk(fieldId, chunkId), { size: 1 });
    return chunks.get(chunkId);
  }

  return { loadDocument, loadFieldDocument, loadDocuments, loadChunk };
}
