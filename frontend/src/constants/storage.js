/** The size limits that the user chooses from, in bytes. */
export const STORAGE_LIMITS = [250e6, 1e9, 4e9];
export const DEFAULT_STORAGE_LIMIT = 1e9;

export const MAX_COPY_AGE_HOURS = 12;
