/** Hungary, shown when there is no field or position to start from. */
export const DEFAULT_MAP_BOUNDS = [16.1, 45.7, 22.9, 48.6];

/** A phone shows about 600 m across at this zoom level. */
export const FIELD_ZOOM = 16;

/** Below this zoom level a pixel is over 25 m, which is too coarse for work on a field. */
export const MIN_DETAIL_ZOOM = 12;

/** The drawn layer exceeds the view by this margin. Android allocates a bitmap of its full size. */
export const MAP_OVERSCAN_PX = 80;
