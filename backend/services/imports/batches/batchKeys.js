import { createHash } from 'node:crypto';

export const computeKey = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

export const computeFieldKey = ({ boundary }) =>
  computeKey(boundary.coordinates.flat().map(([lon, lat]) => [lon, lat]));

/** The `idempotencyKey` under which a batch stores the boundary of a proposed `field`. */
export const getBoundaryKey = (uploadId, field) => `${uploadId}:${field.origin}:${field.key}`;

export const isCreatedByBatch = (field, uploadId) =>
  field.idempotencyKey?.startsWith(`${uploadId}:`);

/** Whether the boundary is still the outline that a batch drew around a track. */
export const hasTrackOutline = (field) =>
  (field.boundaryKey ?? field.idempotencyKey)?.endsWith(`:track:${computeFieldKey(field)}`);
