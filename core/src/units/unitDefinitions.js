const METERS_PER_FOOT = 0.3048;
const METERS_PER_INCH = 0.0254;
const METERS_PER_MILE = 1609.344;
const HECTARES_PER_ACRE = 0.40468564224;
const KILOGRAMS_PER_POUND = 0.45359237;
const KILOGRAMS_PER_SHORT_TON = 2000 * KILOGRAMS_PER_POUND;
const LITERS_PER_US_GALLON = 3.785411784;
const SECONDS_PER_HOUR = 3600;

/**
 * Units by dimension. `(value + offset) * factor` is the value in the dimension's base unit.
 * `metric` and `imperial` name the unit that replaces this one in that unit system.
 */
const UNITS_BY_DIMENSION = {
  length: {
    mm: { factor: 0.001, imperial: 'in' },
    cm: { factor: 0.01, imperial: 'in' },
    m: { factor: 1, imperial: 'ft' },
    km: { factor: 1000, imperial: 'mi' },
    in: { factor: METERS_PER_INCH, metric: 'mm' },
    ft: { factor: METERS_PER_FOOT, metric: 'm' },
    mi: { factor: METERS_PER_MILE, metric: 'km' },
  },
  area: {
    'm²': { factor: 0.0001, imperial: 'ft²' },
    ha: { factor: 1, imperial: 'ac' },
    'ft²': { factor: 0.0001 * METERS_PER_FOOT ** 2, metric: 'm²' },
    ac: { factor: HECTARES_PER_ACRE, metric: 'ha' },
  },
  temperature: {
    '°C': { factor: 1, imperial: '°F' },
    '°F': { factor: 5 / 9, offset: -32, metric: '°C' },
  },
  speed: {
    'mm/s': { factor: 0.001, metric: 'km/h', imperial: 'mph' },
    'm/s': { factor: 1, imperial: 'mph' },
    'km/h': { factor: 1000 / SECONDS_PER_HOUR, imperial: 'mph' },
    'ft/s': { factor: METERS_PER_FOOT, metric: 'm/s' },
    mph: { factor: METERS_PER_MILE / SECONDS_PER_HOUR, metric: 'km/h' },
  },
  precipitationRate: {
    'mm/h': { factor: 0.001, imperial: 'in/h' },
    'in/h': { factor: METERS_PER_INCH, metric: 'mm/h' },
  },
  mass: {
    kg: { factor: 1, imperial: 'lb' },
    t: { factor: 1000, imperial: 'US ton' },
    lb: { factor: KILOGRAMS_PER_POUND, metric: 'kg' },
    'US ton': { factor: KILOGRAMS_PER_SHORT_TON, metric: 't' },
  },
  massFlow: {
    'kg/s': { factor: 1, imperial: 'lb/s' },
    'kg/h': { factor: 1 / SECONDS_PER_HOUR, imperial: 'US ton/h' },
    't/h': { factor: 1000 / SECONDS_PER_HOUR, imperial: 'US ton/h' },
    'lb/s': { factor: KILOGRAMS_PER_POUND, metric: 'kg/s' },
    'US ton/h': { factor: KILOGRAMS_PER_SHORT_TON / SECONDS_PER_HOUR, metric: 't/h' },
  },
  massPerArea: {
    'g/ha': { factor: 0.001, imperial: 'oz/ac' },
    'kg/ha': { factor: 1, imperial: 'lb/ac' },
    'dt/ha': { factor: 100, imperial: 'lb/ac' },
    't/ha': { factor: 1000, imperial: 'US ton/ac' },
    'oz/ac': { factor: KILOGRAMS_PER_POUND / 16 / HECTARES_PER_ACRE, metric: 'g/ha' },
    'lb/ac': { factor: KILOGRAMS_PER_POUND / HECTARES_PER_ACRE, metric: 'kg/ha' },
    'US ton/ac': { factor: KILOGRAMS_PER_SHORT_TON / HECTARES_PER_ACRE, metric: 't/ha' },
  },
  volume: {
    l: { factor: 1, imperial: 'gal' },
    'm³': { factor: 1000, imperial: 'gal' },
    gal: { factor: LITERS_PER_US_GALLON, metric: 'l' },
  },
  volumeFlow: {
    'l/h': { factor: 1, imperial: 'gal/h' },
    'gal/h': { factor: LITERS_PER_US_GALLON, metric: 'l/h' },
  },
  volumePerArea: {
    'l/ha': { factor: 1, imperial: 'gal/ac' },
    'm³/ha': { factor: 1000, imperial: 'gal/ac' },
    'gal/ac': { factor: LITERS_PER_US_GALLON / HECTARES_PER_ACRE, metric: 'l/ha' },
  },
  seedsPerArea: {
    'seeds/ha': { factor: 1, imperial: 'seeds/ac' },
    'seeds/m²': { factor: 10000, imperial: 'seeds/ac' },
    'kseeds/ha': { factor: 1000, imperial: 'kseeds/ac' },
    'seeds/ac': { factor: 1 / HECTARES_PER_ACRE, metric: 'seeds/ha' },
    'kseeds/ac': { factor: 1000 / HECTARES_PER_ACRE, metric: 'kseeds/ha' },
  },
  // A bushel is a volume whose mass depends on the crop, so it has no metric counterpart.
  bushelsPerArea: { 'bu/ac': { factor: 1 } },
  pressure: {
    hPa: { factor: 100, imperial: 'inHg' },
    kPa: { factor: 1000, imperial: 'psi' },
    bar: { factor: 100000, imperial: 'psi' },
    mmHg: { factor: 133.322387415, imperial: 'inHg' },
    inHg: { factor: 3386.388640341, metric: 'hPa' },
    psi: { factor: 6894.757293168, metric: 'kPa' },
  },
  duration: { s: { factor: 1 }, h: { factor: SECONDS_PER_HOUR } },
  massFraction: { 'mg/kg': { factor: 1 }, ppm: { factor: 1 } },
  percentage: { '%': { factor: 1 } },
  angle: { '°': { factor: 1 } },
  voltage: { V: { factor: 1 } },
  irradiance: { 'W/m²': { factor: 1 }, 'kW/m²': { factor: 1000 } },
};

export const UNIT_DEFINITIONS = Object.entries(UNITS_BY_DIMENSION).flatMap(([dimension, units]) =>
  Object.entries(units).map(([symbol, unit]) => ({ symbol, dimension, offset: 0, ...unit })),
);

/** Other spellings of a numerator or denominator, in lower case and without spaces. */
export const TERM_ALIASES = {
  mm: ['millimeter', 'millimeters', 'millimetre', 'millimetres', 'milliméter'],
  cm: ['centimeter', 'centimeters', 'centimetre', 'centimetres', 'centiméter'],
  m: ['meter', 'meters', 'metre', 'metres', 'méter'],
  km: ['kilometer', 'kilometers', 'kilometre', 'kilometres', 'kilométer'],
  in: ['inch', 'inches'],
  ft: ['foot', 'feet', 'ussurveyfoot', 'ftus'],
  mi: ['mile', 'miles'],
  ha: ['hectare', 'hectares', 'hektár'],
  ac: ['acre', 'acres'],
  seeds: ['seed', 'sds', 'mag', 'szem', 'körner'],
  kseeds: ['ksds'],
  '°c': ['c', 'oc', 'c°', 'degc', 'degreec', 'degreesc', 'celsius', 'degreescelsius'],
  '°f': ['f', 'degf', 'degreef', 'degreesf', 'fahrenheit', 'degreesfahrenheit'],
  s: ['sec', 'second', 'mp'],
  h: ['hr', 'hour', 'ó', 'óra'],
  kg: ['kgs', 'kilogram', 'kilograms', 'kilogramm'],
  dt: ['q', 'mázsa'],
  t: ['tonne', 'tonnes', 'tonna'],
  lb: ['lbs', 'pound', 'pounds'],
  l: ['liter', 'liters', 'litre', 'litres'],
  gal: ['gallon', 'gallons', 'usgal'],
  bu: ['bushel', 'bushels'],
  hpa: ['mbar', 'millibar'],
  '%': ['prcnt', 'pct', 'percent', 'százalék', 'prozent'],
  '°': ['deg', 'degree', 'degrees', 'arcdeg', 'fok'],
  v: ['volt', 'volts'],
};

/** Spellings that apply only to a whole unit: a "ton" is metric per hectare and short per acre. */
export const UNIT_ALIASES = {
  'km/h': ['kph', 'kmh', 'kmph'],
  'm/s': ['mps'],
  mph: ['mi/h'],
  't/ha': ['ton/ha', 'tons/ha'],
  'uston/ac': ['ton/ac', 'tons/ac'],
};
