import { COLORS } from './theme';

export const CHART_COLORS = {
  gridLine: COLORS.inputBorder,
  axisText: COLORS.secondary,
  line: COLORS.primary,
  bar: '#3B82F6',
  markedTime: COLORS.marker,
};
