export const SPATIAL_COLORS = {
  position: '#2563EB',
  /** White text on it keeps 4.5:1 even over a white sky. */
  panel: 'rgba(1, 30, 14, 0.78)',
  backdrop: '#0A2114',
  ground: '#3C5A3E',
  soil: '#6F4E33',
  shadow: '#000000',
};
