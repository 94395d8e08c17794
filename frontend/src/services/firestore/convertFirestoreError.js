import { DomainError } from '@barazda/core';

const REASONS_BY_CODE = {
  'permission-denied': 'forbidden',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
};

/** Maps a refusal or a connection failure to a DomainError, and returns other errors unchanged. */
export function convertFirestoreError(error) {
  const reason = REASONS_BY_CODE[error.code];
  return reason ? new DomainError(reason, error.message) : error;
}
