import { posix } from 'node:path';
import { greatest } from 'd3-array';

const createBandPattern = (names) => new RegExp(`(?<![a-z\\d])(${names})(?![a-z\\d])`, 'gi');

/** Sentinel-2's band numbers, and words. Landsat numbers its bands otherwise. */
const BAND_PATTERNS = [
  {
    pathPattern: /L[CO]0[89]_/,
    red: createBandPattern('B4'),
    nearInfrared: createBandPattern('B5'),
  },
  {
    pathPattern: /L[ET]0[457]_/,
    red: createBandPattern('B3'),
    nearInfrared: createBandPattern('B4'),
  },
  {
    pathPattern: /./,
    red: createBandPattern('B0?4|(?<!infra[ _-])red(?![ _-]?edge)'),
    nearInfrared: createBandPattern('B0?8|nir|near[ _-]?(ir|infra[ _-]?red)'),
  },
];
const PRODUCT_METADATA_PATTERN = /(^|\/)MTD_MSIL\w+\.xml$/i;

/** `{ role, sceneName }` if a path or a band's name says 'red' or 'nearInfrared'. */
export function findSpectralBand(text) {
  const patterns = BAND_PATTERNS.find(({ pathPattern }) => pathPattern.test(text));
  const role =
    patterns && ['nearInfrared', 'red'].find((name) => posix.basename(text).match(patterns[name]));
  return (
    role && { role, sceneName: text.replace(patterns.nearInfrared, '').replace(patterns.red, '') }
  );
}

/**
 * Makes one unit of the GeoTIFFs whose paths differ only in naming the red and the near-infrared
 * band. A GeoTIFF also gets the `productEntry` among `entries` that describes its Sentinel-2 scene.
 */
export function joinBandUnits(units, entries) {
  const bands = units
    .filter(({ format, nearInfraredUnit }) => format === 'geotiff' && !nearInfraredUnit)
    .map((unit) => ({ unit, ...findSpectralBand(unit.path) }));
  const pairs = new Map(
    bands
      .filter(({ role }) => role === 'red')
      .map((red) => [
        red.unit,
        bands.find(({ role, sceneName }) => role === 'nearInfrared' && sceneName === red.sceneName)
          ?.unit,
      ]),
  );
  const products = entries.filter(({ path }) => PRODUCT_METADATA_PATTERN.test(path));
  const findProduct = ({ entry }) =>
    greatest(
      products.filter(({ path }) =>
        entry.path.startsWith(path.slice(0, -posix.basename(path).length)),
      ),
      ({ path }) => path.length,
    );
  const joinedUnits = new Set(pairs.values());
  return units
    .filter((unit) => !joinedUnits.has(unit))
    .map((unit) =>
      unit.format === 'geotiff'
        ? { productEntry: findProduct(unit), nearInfraredUnit: pairs.get(unit), ...unit }
        : unit,
    );
}
