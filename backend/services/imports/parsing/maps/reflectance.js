import { median, quantile } from 'd3-array';

/** Sentinel-2 has added 1,000 to every value since this day. Some providers take it off again. */
const SENTINEL = { offset: -1000, firstDayKey: '2022-01-25' };
const SENTINEL_PATH_PATTERN = /(?<![a-z\d])(B0?[48]|S2[A-D]?)(?![a-z\d])|sentinel/i;
/** The Copernicus Browser's downloads have no offset. */
const HARMONIZED_PATH_PATTERN = /\(Raw\)|harmoni[sz]ed/i;
/** Landsat's reflectance is 0.0000275 × value − 0.2 at Level 2, and 0.00002 × value − 0.1 at Level 1. */
const LANDSAT_PRODUCTS = [
  { offset: -0.2 / 0.0000275, namePattern: /L[CET]0\d_L2S[PR]_|SR_B\d/ },
  { offset: -0.1 / 0.00002, namePattern: /L[CO]0[89]_L1/ },
];
/** Reflectance stored as a fraction stays below this. */
const MAX_FRACTION = 2;
const DARK_QUANTILE = 0.05;

/**
 * What may have to be added to red and near-infrared values, the likelier first. There is one
 * offset if the file's metadata or its `redSample` settles it.
 */
export function listReflectanceOffsets({ redBand, redSample, metadata, productXml, path, dayKey }) {
  if (redBand.offset !== 0) return [0];
  const isFraction = median(redSample) < MAX_FRACTION;
  if (isFraction || quantile(redSample, DARK_QUANTILE) < -SENTINEL.offset) return [0];
  const name = `${path} ${redBand.description}`;
  const landsat = LANDSAT_PRODUCTS.find(({ namePattern }) => namePattern.test(name));
  if (landsat) return [median(redSample) > -landsat.offset ? landsat.offset : 0];
  const metadataText = productXml ?? JSON.stringify([metadata, redBand.metadata]);
  const stated = /_ADD_OFFSET(?:":"| [^>]*>)(-?\d+)/.exec(metadataText)?.[1];
  if (stated || productXml) return [Number(stated ?? 0)];
  const isLikely =
    SENTINEL_PATH_PATTERN.test(name) &&
    !HARMONIZED_PATH_PATTERN.test(path) &&
    dayKey >= SENTINEL.firstDayKey;
  return isLikely ? [SENTINEL.offset, 0] : [0, SENTINEL.offset];
}

/** A band's 0 marks a pixel without data. Noise can make a dark pixel's reflectance negative. */
export function computeNdvi(reds, nearInfrareds, offset) {
  return reds.map((value, index) => {
    const red = Math.max(0, value + offset);
    const nearInfrared = Math.max(0, nearInfrareds[index] + offset);
    return value && nearInfrareds[index] ? (nearInfrared - red) / (nearInfrared + red) : NaN;
  });
}
