import { getDayKey, getDisplayConversion, getZoneOffsetMs } from '@barazda/core';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { hu } from 'date-fns/locale/hu';
import { parseISO } from 'date-fns/parseISO';

const MISSING_VALUE = '–';
const LOCALE_FORMATS = {
  en: {
    dateLocale: enGB,
    day: 'd MMM yyyy',
    shortDay: 'd MMM',
    timeSeparator: ', ',
    seeds: 'seeds',
  },
  hu: { dateLocale: hu, day: 'yyyy. MMM d.', shortDay: 'MMM d.', timeSeparator: ' ', seeds: 'mag' },
};

/** Enough digits for 0.036 and 78.05 to stay exact, and none for 60,692. */
function chooseFractionDigits(value) {
  const magnitude = Math.abs(value);
  if (magnitude >= 1000 || magnitude === 0) return 0;
  if (magnitude >= 100) return 1;
  return Math.min(8, Math.max(2, 2 - Math.floor(Math.log10(magnitude))));
}

export function createFormatters({ locale, unitSystem }) {
  const { dateLocale, day, shortDay, timeSeparator, seeds } = LOCALE_FORMATS[locale];
  const numberFormats = [];

  function formatNumber(value, maximumFractionDigits = chooseFractionDigits(value)) {
    if (!Number.isFinite(value)) return MISSING_VALUE;
    numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat(locale, {
      maximumFractionDigits,
    });
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maximumFractionDigits;
    return numberFormats[maximumFractionDigits].format(roundsToZero ? 0 : value);
  }

  /** Every other unit is a symbol. */
  const formatUnit = (unit) => unit.replace(/^seeds\b/, seeds);

  /** Appends `unit` without converting. */
  function formatValue(value, unit, maximumFractionDigits) {
    const text = formatNumber(value, maximumFractionDigits);
    if (!unit || !Number.isFinite(value)) return text;
    return unit === '%' || unit === '°' ? text + unit : `${text}\u00A0${formatUnit(unit)}`;
  }

  /** Converts from `unit` to the user's unit system first. */
  function formatQuantity(value, unit, maximumFractionDigits, bushelWeightLb) {
    if (!Number.isFinite(value)) return MISSING_VALUE;
    const conversion = getDisplayConversion(unit, unitSystem, bushelWeightLb);
    return formatValue(conversion.convert(value), conversion.unit, maximumFractionDigits);
  }

  const formatDayKey = (dayKey, pattern) =>
    format(parseISO(`${dayKey}T12:00`), pattern, { locale: dateLocale });
  const formatDate = (timeMs, timeZone) => formatDayKey(getDayKey(timeMs, timeZone), day);
  const formatTime = (timeMs, timeZone) =>
    new Date(timeMs + getZoneOffsetMs(timeMs, timeZone)).toISOString().slice(11, 16);

  return {
    formatNumber,
    formatUnit,
    formatValue,
    formatQuantity,
    /** All three decimals that can be typed, unless they are the remainder of a conversion. */
    formatEnteredQuantity(value, unit) {
      const isConverted = getDisplayConversion(unit, unitSystem).unit !== unit;
      return formatQuantity(value, unit, isConverted ? undefined : 3);
    },
    /** The fraction digits of an operation's total, in the unit in which it is displayed. */
    countTotalDigits(total, unit, bushelWeightLb) {
      const { convert } = getDisplayConversion(unit, unitSystem, bushelWeightLb);
      return [10, 1000].filter((limit) => convert(total) < limit).length;
    },
    /** A figure of a layer's summary, which is in the metric's unit, in the layer's unit. */
    formatSummaryValue: ({ metric, bushelWeightLb }, value) =>
      formatQuantity(value, metric.unit, undefined, bushelWeightLb),
    formatArea: (areaHa) => formatQuantity(areaHa, 'ha', areaHa < 100 ? 2 : 1),
    formatDistance: (distanceM) =>
      distanceM < 1000
        ? formatQuantity(distanceM, 'm', 0)
        : formatQuantity(distanceM / 1000, 'km', distanceM < 100000 ? 1 : 0),
    formatDay: (dayKey) => formatDayKey(dayKey, day),
    formatShortDay: (dayKey) => formatDayKey(dayKey, shortDay),
    formatWeekday: (dayKey) => formatDayKey(dayKey, 'EEE'),
    formatDate,
    formatTime,
    formatDateTime: (timeMs, timeZone) =>
      formatDate(timeMs, timeZone) + timeSeparator + formatTime(timeMs, timeZone),
  };
}
