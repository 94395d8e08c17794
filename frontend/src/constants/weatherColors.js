import { COLORS } from './theme';

export const WEATHER_COLORS = {
  cardText: '#FFFFFF',
  cardHighlight: 'rgba(255, 255, 255, 0.08)',
  cardIconBackground: 'rgba(255, 255, 255, 0.14)',
  temperature: '#EA580C',
  precipitation: '#2563EB',
  wind: '#0F766E',
  humidity: '#0369A1',
  frost: '#0284C7',
};

/** The weather card's background and icon colour, and the icon colour on white, by condition. */
export const CONDITION_COLORS = {
  clear: { background: '#075985', cardIcon: '#FDE047', listIcon: '#D97706' },
  partlyCloudy: { background: '#1E4E79', cardIcon: '#FEF08A', listIcon: '#D97706' },
  overcast: { background: '#3F4C60', cardIcon: '#E2E8F0', listIcon: '#64748B' },
  fog: { background: '#4B5563', cardIcon: '#E5E7EB', listIcon: '#64748B' },
  rain: { background: '#1E3A5F', cardIcon: '#93C5FD', listIcon: '#2563EB' },
  snow: { background: '#2B5572', cardIcon: '#E0F2FE', listIcon: '#0284C7' },
  thunderstorm: { background: '#312E81', cardIcon: '#FDE047', listIcon: '#4F46E5' },
  night: { background: '#172554', cardIcon: '#E0E7FF', listIcon: '#4F46E5' },
  unknown: { background: COLORS.header, cardIcon: COLORS.lime, listIcon: COLORS.secondary },
};

/** An hour of the spray timeline, by the group of its first reason. Based on the Okabe-Ito set. */
export const SPRAY_COLORS = {
  suitable: COLORS.primary,
  rain: '#56B4E9',
  wind: '#F0C24B',
  temperature: '#DDA3C4',
  dryAir: '#F2A477',
  noData: COLORS.noData,
};
