import { DomainError, MAX_OFFLINE_AREA_BYTES, formatTileUrl } from '@barazda/core';
import pMap from 'p-map';

const CONCURRENT_REQUEST_COUNT = 4;
const REQUEST_TIMEOUT_MS = 20_000;
// Servers answer with one of these for a tile outside their coverage or zoom range.
const MISSING_TILE_STATUSES = [204, 400, 404];
const REFUSAL_STATUSES = [401, 403, 429];

/** Resolves to the image's bytes, or to null if the server has no such tile. */
async function fetchTile(url, signal) {
  const request = new AbortController();
  const abortRequest = () => request.abort();
  const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(url, { signal: request.signal });
    const { status } = response;
    if (MISSING_TILE_STATUSES.includes(status)) return null;
    if (REFUSAL_STATUSES.includes(status)) {
      throw new DomainError('tileServerRefused', `Tile request returned status ${status}`);
    }
    const contentType = response.headers.get('content-type') ?? '';
    if (!response.ok || /text|json|xml/.test(contentType)) {
      throw new Error(`status ${status}, content type "${contentType}"`);
    }
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('tileServerFailed', `Tile request failed: ${error.message}`);
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', abortRequest);
  }
}

function fetchTileWithRetry(url, signal) {
  return fetchTile(url, signal).catch((error) => {
    if (signal.aborted || error.reason !== 'tileServerFailed') throw error;
    return fetchTile(url, signal);
  });
}

/**
 * Downloads `tiles` in order and passes each to `writeTile(tile, bytes)`, until `maxByteCount` is
 * reached. It settles only after every write has, so the caller can clean up after a failure.
 */
export async function downloadTiles({
  tiles,
  urlTemplate,
  writeTile,
  signal,
  maxByteCount = MAX_OFFLINE_AREA_BYTES,
}) {
  const result = { tileCount: 0, byteCount: 0, isTruncated: false };
  let failure = null;

  async function downloadTile(tile) {
    if (failure || signal.aborted || result.isTruncated) return;
    const bytes = await fetchTileWithRetry(formatTileUrl(urlTemplate, tile), signal);
    if (bytes && result.byteCount + bytes.length > maxByteCount) {
      result.isTruncated = true;
    } else if (bytes?.length) {
      result.tileCount += 1;
      result.byteCount += bytes.length;
      await writeTile(tile, bytes);
    }
  }

  const recordFailure = (error) => {
    failure ??= error;
  };
  await pMap(tiles, (tile) => downloadTile(tile).catch(recordFailure), {
    concurrency: CONCURRENT_REQUEST_COUNT,
  });
  if (signal.aborted) throw new DomainError('cancelled', 'The download was aborted');
  if (failure) throw failure;
  return result;
}
