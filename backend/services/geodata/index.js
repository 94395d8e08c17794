import { readShapefile } from './readShapefile.js';
import { reprojectFeatures } from './reprojectFeatures.js';

export { isNumericField } from './dbfFields.js';
export { openPointShapefile } from './readShapefile.js';
export { reprojectPoint } from './reprojectFeatures.js';

// proj4 and shpjs are imported on demand, so that functions that read no geodata start quickly.

const WGS84_IDENTIFIER_PATTERN = /CRS:?84$|\b4326$|^WGS.?84$/i;

/**
 * Reads every shapefile among the entries of `unpackArchive`. Returns `[{ path, features }]` in
 * WGS 84; a feature's geometry is null if the record has none or it cannot be placed.
 */
export async function readShapefiles(entries, coordinateSystem) {
  return Promise.all(
    entries
      .filter(({ path }) => /\.shp$/i.test(path))
      .map(async (entry) => ({
        path: entry.path,
        features: await readShapefile(entry, entries, coordinateSystem),
      })),
  );
}

/** Converts `features` to WGS 84 from a system such as "EPSG:23700"; null means undeclared. */
export async function convertFeaturesToWgs84(features, identifier) {
  if (!identifier || WGS84_IDENTIFIER_PATTERN.test(identifier)) {
    return reprojectFeatures(features, identifier ? { name: 'WGS 84' } : null);
  }
  const { createSystemFromIdentifier } = await import('./createCoordinateSystem.js');
  return reprojectFeatures(features, await createSystemFromIdentifier(identifier));
}
