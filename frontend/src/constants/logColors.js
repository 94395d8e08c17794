import { TONES } from './theme';

/** By event source: the colour of its calendar dot and icon, and the tint behind the icon. */
export const SOURCE_COLORS = {
  user: TONES.success,
  sensor: { color: '#A21CAF', backgroundColor: '#FAE8FF' },
  machine: { color: '#D97706', backgroundColor: TONES.warning.backgroundColor },
  maps: { color: '#64748B', backgroundColor: '#F1F5F9' },
  weather: { color: '#0284C7', backgroundColor: '#E0F2FE' },
  plan: TONES.info,
};
