/** Okabe and Ito's colour-blind-safe set, by the reason for which cleaning removes a row. */
export const REMOVAL_COLORS = {
  notWorking: '#333333',
  turn: '#0072B2',
  passEnd: '#009E73',
  speed: '#E69F00',
  partWidth: '#CC79A7',
  outlier: '#D55E00',
};
