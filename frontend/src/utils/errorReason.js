const REASONS_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/network-request-failed': 'signInUnreachable',
  'functions/unauthenticated': 'signInRequired',
  'functions/permission-denied': 'forbidden',
  'functions/deadline-exceeded': 'timeout',
  // A failed fetch and an unhandled server error both arrive as "internal".
  'functions/internal': 'serverUnavailable',
  'functions/unavailable': 'serverUnavailable',
  unauthenticated: 'signInRequired',
  'permission-denied': 'forbidden',
  unavailable: 'offline',
};

/** The reason implied by a Firebase error code alone. */
export function getReasonForCode(code) {
  return REASONS_BY_FIREBASE_CODE[code] ?? 'unknown';
}

/** The key under `errors` that describes a DomainError or a Firebase error. */
export function getErrorReason(error) {
  return error.reason ?? getReasonForCode(error.code);
}
