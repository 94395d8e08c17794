/** Version of every stored format: Firestore documents, the device cache and the queue. */
export const SCHEMA_VERSION = 1;
