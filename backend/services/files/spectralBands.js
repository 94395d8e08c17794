import { posix } from 'node:path';
import { greatest } from 'd3-array';

const createBandPattern = (names) => new RegExp(`(?<![a-z\\d])(${names})(?![a-z\\d])`, 'gi');

/** Band numbers: Landsat's by satellite, and otherwise Sentinel-2's. */
const BAND_PATTERNS = [
  {
    sensorPattern: /L[ET]0[457]_|landsat[ _-]?[457]/i,
    red: createBandPattern('(B|band)0?3'),
    nearInfrared: createBandPattern('(B|band)0?4'),
  },
  {
    sensorPattern: /L[CO]0[89]_|landsat|HLS\.L30|SR_B\d/i,
    red: createBandPattern('(B|band)0?4'),
    nearInfrared: createBandPattern('(B|band)0?5'),
  },
  {
    sensorPattern: /^/,
    red: createBandPattern('B0?4'),
    nearInfrared: createBandPattern('B0?8|B8A'),
  },
];
const COLOR_PATTERNS = {
  red: createBandPattern('(?<!infra[ _-])red(?![ _-]?edge)'),
  nearInfrared: createBandPattern('nir(08)?|near[ _-]?(ir|infra[ _-]?red)'),
};
const ANY_BAND_PATTERN = createBandPattern(
  `(B|band)\\d\\d?A?|blue|green|red([ _-]?edge)?|${COLOR_PATTERNS.nearInfrared.source}`,
);
/** The cloud and quality masks of Planet, Landsat and Sentinel-2. */
const QUALITY_PATH_PATTERN =
  /[_./](udm2?|QA_(PIXEL|RADSAT|AEROSOL)|SCL_\d0m|Fmask|MSK_[A-Z]{6})[_.][^/]*$/;
const PRODUCT_METADATA_PATTERN = /(^|\/)MTD_MSIL\w+\.xml$/i;

const separateWords = (text) => text.replace(/([a-z]{2})([A-Z])/g, '$1_$2');

/** The path without its band's name. Another such word, as in "B12_red.tif", can name a field. */
function getSceneName({ path }) {
  const words = separateWords(path);
  const otherBandName =
    !findBandRole(path) && posix.basename(words).match(ANY_BAND_PATTERN)?.at(-1);
  return words.replace(ANY_BAND_PATTERN, (name) =>
    name === otherBandName || findBandRole(name, path) ? '' : name,
  );
}

/** 'red' or 'nearInfrared', if a path or the name of a band in the file `fileTitle` says so. */
export function findBandRole(text, fileTitle = '') {
  const numberPatterns = BAND_PATTERNS.find(({ sensorPattern }) =>
    sensorPattern.test(`${fileTitle} ${text}`),
  );
  const name = separateWords(posix.basename(text));
  return [COLOR_PATTERNS, numberPatterns]
    .flatMap((patterns) => ['nearInfrared', 'red'].filter((role) => name.match(patterns[role])))
    .at(0);
}

/**
 * Makes one unit of the GeoTIFFs whose paths differ only in naming the red and the near-infrared
 * band, and leaves out that scene's other bands and any quality mask beside an image. A GeoTIFF also
 * gets the `productEntry` among `entries` that describes its Sentinel-2 scene.
 */
export function joinBandUnits(units, entries) {
  const bands = units
    .filter(({ format, nearInfraredUnit }) => format === 'geotiff' && !nearInfraredUnit)
    .map((unit) => ({ unit, role: findBandRole(unit.path), sceneName: getSceneName(unit) }));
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
  const joinedSceneNames = new Set(
    bands.filter(({ unit }) => pairs.get(unit)).map(({ sceneName }) => sceneName),
  );
  const isMask = ({ unit }) => QUALITY_PATH_PATTERN.test(unit.path);
  const isOmitted = (band) =>
    isMask(band)
      ? !bands.every(isMask)
      : band.role !== 'red' && joinedSceneNames.has(band.sceneName);
  const omittedUnits = new Set(bands.filter(isOmitted).map(({ unit }) => unit));
  return units
    .filter((unit) => !omittedUnits.has(unit))
    .map((unit) =>
      unit.format === 'geotiff'
        ? {
            ...unit,
            productEntry: unit.productEntry ?? findProduct(unit),
            nearInfraredUnit: unit.nearInfraredUnit ?? pairs.get(unit),
          }
        : unit,
    );
}
