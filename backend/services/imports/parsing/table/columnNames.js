import { getSearchKey } from '../cells/text.js';

const COORDINATE_PREFIX = '((gps|gnss|wgs ?84|geo|pos|position|foldrajzi|decimal|station|site) ?)?';
const COORDINATE_SUFFIX = '( (dd|deg|degrees?|fok|wgs ?84|[nsew]|[xy]))*';
const createCoordinatePattern = (names) =>
  new RegExp(`^${COORDINATE_PREFIX}(${names})${COORDINATE_SUFFIX}$`);

/** Column names by meaning, matched against `getSearchKey(name)`. */
const NAME_PATTERNS = {
  latitude: createCoordinatePattern('lat|latt?itude|szelesseg|szelessegi|breite|breitengrad'),
  longitude: createCoordinatePattern(
    'lon|lng|long|longitude|hosszusag|hosszusagi|lange|langengrad',
  ),
  x: /^((point|utm|eov|gps|pos|coord) ?)?(x|easting|east)( ?(coord\w*|koord\w*|eov|utm|m))?$/,
  y: /^((point|utm|eov|gps|pos|coord) ?)?(y|northing|north)( ?(coord\w*|koord\w*|eov|utm|m))?$/,
  metricName:
    /^(metric|parameter|variable|measurement|measure|quantity|element|analyte|determinand|nutrient|vizsgalt parameter|metrika|meres|mutato|jellemzo|valtozo|(mert )?mennyiseg)( (name|type|neve|tipusa))?$/,
  sensorName: /^(sensor|channel|type|name|szenzor|erzekelo|tipus|megnevezes)( (name|type|neve))?$/,
  device:
    /^(probe|sensor|device|logger|station|node|gauge|szonda|szenzor|erzekelo|eszkoz|(mero)?allomas|sonde|gerat|messstelle) ?(id|name|no|nr|number|serial|neve?|szama?|azonosito(ja)?)?$|^(serial( (no|number))?|dev ?eui|sorozatszam)$/,
  value: /^((measured|measurement|sensor|mert) )?(value|val|reading|result|ertek|wert|valeur)$/,
  unit: /^(units?|uom|unit of measure|mertekegyseg|egyseg|einheit|unite)$/,
  note: /^(notes?|comments?|remarks?|megjegyzes)$/,
  depth: /^(depth|melyseg|tiefe)( cm)?$/,
  utcOffset: /^(utc offset|time ?zone|tz|idozona)$/,
  year: /^(year|yr|yyyy|yy|ev|jahr|annee)$/,
  month: /^(month|mo|mon|mm|honap|ho|monat|mois)$/,
  day: /^(day|dy|dd|da|nap|tag|jour)$/,
  dayOfYear: /^(doy|yday|jday|jul|day of (the )?year|julian( day)?|(az )?ev napja)$/,
  hour: /^(hour|hr|hh|hhmm|hhmmss|hour minute|ora|stunde|heure)( [a-z]{2}[tc])?$/,
  clockTime:
    /^((gps|utc|local|helyi) )?(time|time of day|ido|idopont|zeit|uhrzeit)( (utc|gmt|local|[a-z]{2,3}t)\b.*)?$/,
  minute: /^(minute|min|mi|mn|perc)$/,
  second: /^(second|sec|ss|masodperc)$/,
  timestamp:
    /time|\bdate|datum|\bido(pont|belyeg)?\b|\bideje\b|zeit|horodat|yyyymm|epoch|unix|^(ts|dt|utc|day|nap)$|ed at$/,
  identifier: new RegExp(
    [
      '\\b(id|fid|oid|uid|uuid|no|nr|sn|serial|code|kod|flag|status|azonosito|sorszam)$',
      '(object|serial|section|station|device|sensor|logger|machine|product|record|pass|row|line|load|port) ?(id|num|number|hash)$',
      '^(#|n?index|idx|rec|record|row|seq|sequence|counter|unnamed \\d+|stn|station|allomas\\w*)$',
      '^(crop|field|farm|load|pass|machine|variety|product|dataset|device|sensor|logger|session|fix|epsg|eor)$',
      '^(q|qn|qc) |quality|\\b(sats|satellites|[hpv]dop)\\b',
    ].join('|'),
  ),
};

export function hasMeaning(name, meaning) {
  return NAME_PATTERNS[meaning].test(getSearchKey(name));
}

export function hasAnyMeaning(name) {
  const key = getSearchKey(name);
  return Object.values(NAME_PATTERNS).some((pattern) => pattern.test(key));
}
