/** Okabe and Ito's colour-blind-safe palette, for the commonest crops by EPPO code. */
export const MAIN_CROP_COLORS = {
  TRZAW: '#E69F00',
  ZEAMX: '#009E73',
  HELAN: '#F0E442',
  BRSNW: '#CC79A7',
  HORVW: '#56B4E9',
  GLXMA: '#D55E00',
  MEDSA: '#0072B2',
};

export const OTHER_CROP_COLORS = [
  '#882255',
  '#999933',
  '#6A3D9A',
  '#B2DF8A',
  '#8C510A',
  '#CAB2D6',
  '#E31A1C',
  '#8DD3C7',
  '#FDD0A2',
];
