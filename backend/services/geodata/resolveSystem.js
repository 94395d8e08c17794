// proj4 is imported on demand, so that functions that read no projected data start quickly.

const WGS84_PATTERN =
  /^[^[]*(CRS:?84|\b4326)$|^WGS.?84$|^GEOGCS\["[^"]*",\s*DATUM\["(D_)?WGS_1984".*"Greenwich".*"degree"/is;
const MAX_DECLARATION_LENGTH = 10_000;

/** `declaration` is WKT or an identifier such as "EPSG:23700". Without one, the result is null. */
export async function resolveSystem(declaration) {
  if (!declaration) return null;
  const text = declaration.slice(0, MAX_DECLARATION_LENGTH);
  if (WGS84_PATTERN.test(text)) return { name: 'WGS 84' };
  const { createSystemFromIdentifier, createSystemFromPrj } =
    await import('./createCoordinateSystem.js');
  return text.includes('[') ? createSystemFromPrj(text) : createSystemFromIdentifier(text);
}
