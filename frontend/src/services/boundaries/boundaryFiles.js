import {
  formatBoundariesAsGeoJson,
  formatBoundariesAsKml,
  splitFieldRequests,
} from '@barazda/core';
import { waitUntilFieldListed } from '../fields/fieldList';

const EXPORT_FORMATS = {
  geojson: { mimeType: 'application/geo+json', formatContent: formatBoundariesAsGeoJson },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', formatContent: formatBoundariesAsKml },
};

/** Updates the field of each request with a `fieldId` and creates the others, reporting the count. */
export async function importFields(session, requests, onProgress) {
  const results = [];
  for (const request of requests.filter(({ fieldId }) => fieldId)) {
    onProgress(results.length);
    results.push(await session.callFunction('saveField', request));
  }
  for (const fields of splitFieldRequests(requests.filter(({ fieldId }) => !fieldId))) {
    onProgress(results.length);
    results.push(...(await session.callFunction('importFields', { fields })).fields);
  }
  onProgress(results.length);
  await waitUntilFieldListed(session, results.at(-1).fieldId);
}

/** `extension` is 'geojson' or 'kml'. */
export function shareBoundaries(session, { fields, baseName, extension }) {
  const { mimeType, formatContent } = EXPORT_FORMATS[extension];
  const name = `${baseName}.${extension}`;
  return session.services.files.shareFile({ name, mimeType, content: formatContent(fields) });
}
