/** Lower-cases and strips accents, so that "dulo" finds "Dűlő". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

export function matchesSearch(text, query) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
