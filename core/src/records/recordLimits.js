/** firestore.rules repeats these limits, and its tests check that both agree. */

export const MAX_MARKER_NAME_LENGTH = 40;
export const MAX_MARKER_NOTE_LENGTH = 2000;
export const MAX_MARKER_GEOMETRY_LENGTH = 50_000;
export const MAX_ENTRY_TEXT_LENGTH = 2000;
export const MAX_AUTHOR_NAME_LENGTH = 254;
export const MAX_PHOTO_SIZE_PX = 1600;
export const MAX_PHOTO_BASE64_LENGTH = 900_000;
/** How far `updatedAt` may be ahead of the server's clock. */
export const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;
/** The rules may read ten documents for a query: the account's tombstone, and one per field. */
export const MAX_QUERY_FIELD_COUNT = 9;
