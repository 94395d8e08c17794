import { HttpsError } from 'firebase-functions/https';

/** The app shows the translation `errors.<reason>`, filled from `details`. */
export function createHttpsError(code, reason, message, details = {}) {
  return new HttpsError(code, message, { ...details, reason });
}
