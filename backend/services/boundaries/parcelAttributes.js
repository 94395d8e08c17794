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

/** Lists the attribute names of `records` and proposes those of the name and crop, or null. */
export function describeAttributes(records) {
  const attributeNames = [...new Set(records.flatMap(Object.keys))].slice(0, MAX_ATTRIBUTE_COUNT);
  const listValues = (name) =>
    records.filter((record) => Object.hasOwn(record, name)).map((record) => record[name]);
  const isDistinctive = (name) => 2 * new Set(listValues(name)).size > Math.max(2, records.length);
  const textNames = attributeNames.filter((name) =>
    listValues(name).some((text) => /\p{L}{2}/u.test(text)),
  );
  const cropAttribute = findAttribute(textNames, CROP_PATTERNS) ?? null;
  const nameAttribute =
    findAttribute(attributeNames.filter(isDistinctive), NAME_PATTERNS) ??
    findAttribute(attributeNames, NAME_PATTERNS) ??
    textNames.find((name) => name !== cropAttribute && !/id$/i.test(name) && isDistinctive(name)) ??
    null;
  return { attributeNames, nameAttribute, cropAttribute };
}
