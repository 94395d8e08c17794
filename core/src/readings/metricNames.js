import { removeAccents } from '../removeAccents.js';
import { getUnitDimension, normalizeUnit } from '../units/normalizeUnit.js';

// The patterns match lower-case words without accents, in English and Hungarian.
const YIELD_PATTERN = /yield|\byld\b|hozam|\btermes(atlag)?\b/;
const SOIL_MOISTURE_PATTERN = /soil ?(moist|water)|\bvwc\b|talaj ?nedv/;
const MOISTURE_PATTERN = /moist|humid|nedves|paratart/;
const RAINFALL_PATTERN = /\brain(fall)?\b|\bprecip|\bprcp\b|csapadek|\beso\b/;
/** Rates, forecasts and running totals, whose readings must not be added up. */
const NON_ADDITIVE_PATTERN =
  /rate\b|inten[sz]|\b(ac)?cum|prob|\bmax|daily|weekly|monthly|yearly|season|event|storm|24 ?h|halmoz|kumul|napi|heti|havi|\beves|valoszin/;
const ELEVATION_PATTERN =
  /\belev(ation)?\b|\balt(itude)?\b|^position up$|^(gps |gnss )?magassag|terepmagassag|tengerszint|\btszf\b/;
const TELEMETRY_PATTERN =
  /dist|swath|wi?dth|heading|track|durat|offset|batt|\bsats?\b|rpm|tilt|tavolsag|szelesseg|irany|akku|fordulat/;

/** Identifies a metric regardless of letter case, word separators and convertible units. */
export function getMetricKey(name, unit) {
  const words = name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();
  return `${words}|${getUnitDimension(unit) ?? `unit:${normalizeUnit(unit)}`}`;
}

/** Roles in the order in which metrics are listed; the first metric is a layer's default. */
export const METRIC_ROLES = [
  'yield',
  'soilMoisture',
  'rainfall',
  'other',
  'elevation',
  'telemetry',
];

export function getMetricRole(name, unit) {
  const words = removeAccents(name.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  const symbol = normalizeUnit(unit);
  const canBeLength = symbol === '' || getUnitDimension(unit) === 'length';
  // HungaroMet's column "r" is the precipitation of one interval.
  const hasRainfallName = RAINFALL_PATTERN.test(words) || (words === 'r' && symbol === 'mm');
  if (SOIL_MOISTURE_PATTERN.test(words)) return 'soilMoisture';
  if (YIELD_PATTERN.test(words) && !MOISTURE_PATTERN.test(words)) return 'yield';
  if (hasRainfallName && canBeLength && !NON_ADDITIVE_PATTERN.test(words)) return 'rainfall';
  if (ELEVATION_PATTERN.test(words) && canBeLength) return 'elevation';
  return TELEMETRY_PATTERN.test(words) ? 'telemetry' : 'other';
}
