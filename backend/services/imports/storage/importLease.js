import { DomainError } from '@barazda/core';
import { Timestamp } from 'firebase-admin/firestore';

/** A file at the limits takes most of an instance's memory, so each reads one at a time. */
export const FILE_FUNCTION_OPTIONS = {
  memory: '1GiB',
  concurrency: 1,
  timeoutSeconds: 300,
  requestQuota: 'fileReads',
};

/** Outlasts the function that holds it, so an expired lease has no writer left. */
const LEASE_DURATION_MS = (FILE_FUNCTION_OPTIONS.timeoutSeconds + 10) * 1000;

export function createLeaseExpiry() {
  return Timestamp.fromMillis(Date.now() + LEASE_DURATION_MS);
}

/** Keeps the writing and the removal of one import's chunks from running at the same time. */
export function assertLeaseExpired(importId, record) {
  if (record.leaseExpiresAt?.toMillis() > Date.now()) {
    throw new DomainError('importBusy', `Import ${importId} is leased by another request.`);
  }
}
