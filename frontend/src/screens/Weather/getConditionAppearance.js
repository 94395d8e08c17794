import { CONDITION_COLORS } from '../../constants/weatherColors';

const DAY_ICONS = {
  clear: 'sunny',
  partlyCloudy: 'partly-sunny',
  overcast: 'cloudy',
  fog: 'reorder-three',
  rain: 'rainy',
  snow: 'snow',
  thunderstorm: 'thunderstorm',
  unknown: 'thermometer',
};
const NIGHT_ICONS = { clear: 'moon', partlyCloudy: 'cloudy-night' };

export function getConditionAppearance(condition, { isNight = false } = {}) {
  return isNight && NIGHT_ICONS[condition]
    ? { icon: NIGHT_ICONS[condition], ...CONDITION_COLORS.night }
    : { icon: DAY_ICONS[condition], ...CONDITION_COLORS[condition] };
}
