/** Makes the EPSG, OGC and ESRI spellings comparable: "D_S_JTSK" and "S-JTSK" become "sjtsk". */
export function normalizeDatumName(name) {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^d_|[^a-z0-9+]/g, '');
}
