import { removeAccents } from '@barazda/core';

/** Lower-cases and strips accents, so that "dulo" finds "Dűlő". */
export function normalizeSearchText(text) {
  return removeAccents(text).toLowerCase().trim();
}

/** Whether `text` contains every word of `query`, in any order. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
