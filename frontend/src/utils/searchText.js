import { removeAccents } from '@barazda/core';

/** Lower-cases and strips accents, so that "dulo" finds "Dűlő". */
export function normalizeSearchText(text) {
  return removeAccents(text).toLowerCase().trim();
}

export function matchesSearch(text, query) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
