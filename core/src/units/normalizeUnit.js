import { TERM_ALIASES, UNIT_ALIASES, UNIT_DEFINITIONS } from './unitDefinitions.js';

function invertAliases(aliasesByKey) {
  return new Map(
    Object.entries(aliasesByKey).flatMap(([key, aliases]) => aliases.map((alias) => [alias, key])),
  );
}

const TERMS_BY_ALIAS = invertAliases(TERM_ALIASES);
const UNIT_KEYS_BY_ALIAS = invertAliases(UNIT_ALIASES);

// A quotient written with a negative exponent: "kg ha-1", or John Deere's "bu1ac-1".
const NEGATIVE_EXPONENT_PATTERN = /^(.+?)[1\s·.*]+([a-z]+)\^?[-−]1$/;

function getUnitKey(text) {
  const key = text
    .trim()
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    // Only the letter case separates a megagram from a milligram.
    .replace(/^Mg\b/, 't')
    .toLowerCase()
    .replace(NEGATIVE_EXPONENT_PATTERN, '$1/$2')
    .replace(/\sper\s/, '/')
    .replace(/[\s^._]/g, '')
    .split('/')
    .map((term) => TERMS_BY_ALIAS.get(term) ?? term)
    .join('/');
  return UNIT_KEYS_BY_ALIAS.get(key) ?? key;
}

const DEFINITIONS_BY_SYMBOL = new Map(UNIT_DEFINITIONS.map((unit) => [unit.symbol, unit]));
const DEFINITIONS_BY_KEY = new Map(UNIT_DEFINITIONS.map((unit) => [getUnitKey(unit.symbol), unit]));

export function findUnitDefinition(text) {
  if (!text) return null;
  return DEFINITIONS_BY_SYMBOL.get(text) ?? DEFINITIONS_BY_KEY.get(getUnitKey(text)) ?? null;
}

/** Returns the canonical spelling of a known unit, or the trimmed `text`. */
export function normalizeUnit(text) {
  return findUnitDefinition(text)?.symbol ?? (text ?? '').trim();
}

export function isKnownUnit(text) {
  return findUnitDefinition(text) !== null;
}

/** Returns the dimension shared by all units convertible to `unit`, or null for an unknown unit. */
export function getUnitDimension(unit) {
  return findUnitDefinition(unit)?.dimension ?? null;
}
