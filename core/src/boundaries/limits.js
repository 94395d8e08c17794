export const CELL_SIZES_M = [10, 25, 50];
export const DEFAULT_CELL_SIZE_M = 25;
export const MAX_CELL_COUNT = 20_000;
export const MIN_AREA_HA = 0.1;
export const MAX_AREA_HA = 5_000;

/** Keeps a polygon's GeoJSON string under half of Firestore's 1 MiB document limit. */
export const MAX_VERTEX_COUNT = 10_000;

/** Bounds the row count of a grid, which the area limit alone does not. */
export const MAX_EXTENT_KM = 100;

/** Limits of one `importFields` request, which is written in a single commit. */
export const MAX_BATCH_FIELD_COUNT = 50;
export const MAX_BATCH_VERTEX_COUNT = 40_000;
