import { truncateParcelText } from '@barazda/core';

const MAX_ATTRIBUTE_COUNT = 100;

// Patterns match an attribute name in lower case, without accents or separators; the best is first.
const NAME_PATTERNS = [
  /^(field|fld|parcel|plot|paddock|schlag)name?$|^tabla(nev|neve)$/,
  /^(name|nev|megnevezes|elnevezes|nazev|nazov|naziv|nazwa|nume|denumire|bezeichnung)$/,
  /^(field|tabla|parcel|parcela|parcella|schlag|paddock|plot|title|label)$/,
  /^(tabla|field|parcel|schlag)(az|azon|azonosito|szam|sorsz|kod|code|id|no|nr|number)$/,
  /^(hrsz|zkod|zkoddpb|flik)$/,
];
const CROP_PATTERNS = [
  /^crop(name|type)?$/,
  /^(noveny|novenynev|plodina|plodinana|kultura|kultur)$/,
];
const BLOCK_PATTERNS = [
  /^(mepar)?(blokk|block)(az[a-z]*|kod|szam|id|code)$/,
  /^(mepar(az[a-z]*|kod|id|blokk)?|blokk|blosz|flik|lpis(id)?)$/,
];
const PARCEL_PATTERNS = [
  /^(tabla|parcella|parcel)(az[a-z]*|szam|sors[a-z]*|kod|code|id|no|nr|number)$/,
];
const MEPAR_BLOCK_PATTERN = /^[A-Z0-9]{5}-[A-Z0-9]-\d\d$/;
const AREA_TEXT_PATTERN =
  /^((area|terület):? )?\d[\d .,]*(ha|hekt[aá]r|hectares?|ac|acres?|m2|m²|km²|sq\.? ?\w+)\.?$/iu;
const DATE_TEXT_PATTERN = /^\d{1,4}[-./]\d\d?[-./]\d{1,4}[ T]\d\d?:/;
/** A hectare in hectares, acres, ares and square metres. */
const AREA_UNITS_PER_HECTARE = [1, 2.47105, 100, 10_000];
const AREA_TOLERANCE = 0.05;

/** The non-empty text and number values of `properties`, as single-line text. */
export function readAttributes(properties) {
  const entries = Object.entries(typeof properties === 'object' ? (properties ?? {}) : {})
    .filter(([, value]) => typeof value === 'string' || Number.isFinite(value))
    .map(([key, value]) => [
      truncateParcelText(key),
      truncateParcelText(
        String(value)
          .normalize()
          .replace(/[\p{Cc}\u00a0]+/gu, ' ')
          .trim(),
      ),
    ])
    // The callable protocol reserves the key "@type".
    .filter(([key, text]) => key && key !== '@type' && text);
  return Object.fromEntries(entries.slice(0, MAX_ATTRIBUTE_COUNT));
}

function findAttribute(attributeNames, patterns) {
  const keys = attributeNames.map((name) =>
    name
      .normalize('NFD')
      .toLowerCase()
      .replace(/[^a-z]/g, ''),
  );
  const indexes = patterns.map((pattern) => keys.findIndex((key) => pattern.test(key)));
  return attributeNames[indexes.find((index) => index >= 0)];
}

/** Whether most `texts` are areas or times. A code such as "1.2" is an area only if it fits one. */
function hasMeasurements(texts, areasHa) {
  const isMostly = (isMatch) =>
    2 * texts.filter((text, index) => text && isMatch(text, index)).length >
    texts.filter(Boolean).length;
  const isArea = (factor) => (text, index) =>
    /^\d+[.,]\d+$|^\d{4,}$/.test(text) &&
    Math.abs(text.replace(',', '.') / (factor * areasHa[index]) - 1) < AREA_TOLERANCE;
  return (
    isMostly((text) => AREA_TEXT_PATTERN.test(text) || DATE_TEXT_PATTERN.test(text)) ||
    AREA_UNITS_PER_HECTARE.map(isArea).some(isMostly)
  );
}

/** Lists the attribute names of `records` and proposes those of the name and crop, or null. */
export function describeAttributes(records, areasHa) {
  const attributeNames = [...new Set(records.flatMap(Object.keys))].slice(0, MAX_ATTRIBUTE_COUNT);
  const listValues = (name) =>
    records.filter((record) => Object.hasOwn(record, name)).map((record) => record[name]);
  const isDistinctive = (name) => 2 * new Set(listValues(name)).size > Math.max(2, records.length);
  const textNames = attributeNames.filter((name) =>
    listValues(name).some((text) => /\p{L}{2}/u.test(text)),
  );
  const cropAttribute = findAttribute(textNames, CROP_PATTERNS) ?? null;
  const candidateNames = attributeNames.filter(
    (name) =>
      !hasMeasurements(
        records.map((record) => Object.hasOwn(record, name) && record[name]),
        areasHa,
      ),
  );
  const nameAttribute =
    findAttribute(candidateNames.filter(isDistinctive), NAME_PATTERNS) ??
    findAttribute(candidateNames, NAME_PATTERNS) ??
    candidateNames.find(
      (name) =>
        textNames.includes(name) &&
        name !== cropAttribute &&
        !/id$/i.test(name) &&
        isDistinctive(name),
    ) ??
    null;
  return { attributeNames, nameAttribute, cropAttribute };
}

/** The `blockId` and `parcelId` that a parcel's `attributes` have. */
export function findParcelIds(attributes) {
  const findValue = (patterns) => attributes[findAttribute(Object.keys(attributes), patterns)];
  const blockId =
    findValue(BLOCK_PATTERNS) ??
    Object.values(attributes).find((text) => MEPAR_BLOCK_PATTERN.test(text));
  const parcelId = findValue(PARCEL_PATTERNS);
  return { ...(blockId && { blockId }), ...(parcelId && { parcelId }) };
}
