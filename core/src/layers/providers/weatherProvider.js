import { PALETTES, createFixedScale } from '../colorScale.js';

/**
 * `statistics` maps each statistic to its key in a daily summary, the default first. One value
 * covers the field, so the class `breaks` are fixed, in display units.
 */
export const WEATHER_METRICS = {
  temperature: {
    unit: '°C',
    statistics: { mean: 'meanTempC', min: 'minTempC', max: 'maxTempC' },
    palette: PALETTES.temperature,
    breaks: { metric: [0, 5, 10, 15, 20, 25, 30], imperial: [32, 41, 50, 59, 68, 77, 86] },
  },
  precipitation: {
    unit: 'mm',
    statistics: { total: 'precipMm' },
    palette: PALETTES.water,
    breaks: { metric: [0.1, 1, 2, 5, 10, 20, 40], imperial: [0.01, 0.05, 0.1, 0.25, 0.5, 1, 2] },
  },
  wind: {
    unit: 'm/s',
    statistics: { mean: 'meanWindMs', maxGust: 'maxGustMs' },
    palette: PALETTES.heat,
    breaks: { metric: [1, 2, 3, 4, 7, 10, 15], imperial: [2, 4, 6, 9, 15, 22, 35] },
  },
  humidity: {
    unit: '%',
    statistics: { mean: 'meanHumidityPct' },
    palette: PALETTES.water,
    breaks: { metric: [30, 40, 50, 60, 70, 80, 90], imperial: [30, 40, 50, 60, 70, 80, 90] },
  },
};

const findDay = ({ weather }, { selection }) =>
  weather.days.find(({ dayKey }) => dayKey === selection.dayKey);

/** Reads `context.weather`, which is `{ days, todayKey }`. Opens on today and runs into the forecast. */
export const weatherProvider = {
  inputName: 'weather',

  listMetrics({ weather: { days, todayKey }, localization: { translate } }) {
    if (days.length === 0) return [];
    const dayKeys = days.map(({ dayKey }) => dayKey);
    return Object.entries(WEATHER_METRICS).map(([key, { unit, statistics }]) => ({
      key,
      label: translate(`weather.metrics.${key}`),
      unit,
      statistics: Object.keys(statistics).map((value) => ({
        value,
        label: translate(`weather.statistics.${value}`),
      })),
      dayKeys,
      defaultDayKey: dayKeys.find((dayKey) => dayKey === todayKey),
      periods: [],
    }));
  },

  getVersion: (context, choice) => JSON.stringify(findDay(context, choice)),

  loadValues(context, choice) {
    const { translate, unitSystem } = context.localization;
    const { metricKey, statistic } = choice.selection;
    const { statistics, breaks, palette } = WEATHER_METRICS[metricKey];
    const day = findDay(context, choice);
    return {
      label: translate(`weather.layerLabels.${day.period}`, {
        metric: choice.metric.label,
        statistic: translate(`weather.statistics.${statistic}`).toLowerCase(),
      }),
      values: new Float64Array(context.grid.cellCount).fill(day[statistics[statistic]] ?? NaN),
      scale: createFixedScale(breaks[unitSystem], palette),
      day,
    };
  },
};
