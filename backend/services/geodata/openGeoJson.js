import {
  DomainError,
  MAX_MACHINE_ROWS,
  MAX_TEXT_FILE_BYTES,
  MAX_UPLOAD_BYTES,
} from '@barazda/core';
import { assertUnpackedSize, decodeText } from '../files/index.js';

const MAX_DEPTH = 32;
/** The root object and its `features` array enclose a feature. */
const FEATURE_DEPTH = 2;
const [QUOTE, BACKSLASH, COMMA, OPEN_ARRAY, CLOSE_ARRAY, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');
const FEATURES_KEY_PATTERN = /"features"\s*:\s*$/;
const MAX_KEY_LENGTH = 100;

const createInvalidError = (message) => new DomainError('invalidGeoJsonFile', message);

function assertComplexity(count, limit, noun) {
  if (count > limit)
    throw new DomainError('fileTooComplex', `The GeoJSON has over ${limit} ${noun}.`);
}

/** Parsed JSON takes many times the memory of its text, so it is parsed a feature at a time. */
function parseJson(text) {
  assertComplexity(text.length, MAX_TEXT_FILE_BYTES, 'characters in one feature');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createInvalidError(`The file is not valid JSON: ${error.message}.`);
  }
}

/** The offsets of the brackets of the root's `features` array, and of the commas between them. */
function findFeatureDelimiters(text) {
  const offsets = [];
  let depth = 0;
  let isInFeatures = false;
  for (let offset = 0; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    if (code === QUOTE) {
      for (offset++; offset < text.length && text.charCodeAt(offset) !== QUOTE; offset++) {
        if (text.charCodeAt(offset) === BACKSLASH) offset++;
      }
    } else if (code === OPEN_ARRAY || code === OPEN_OBJECT) {
      assertComplexity(++depth, MAX_DEPTH, 'levels of nesting');
      if (depth !== FEATURE_DEPTH) continue;
      isInFeatures =
        code === OPEN_ARRAY &&
        offsets.length === 0 &&
        FEATURES_KEY_PATTERN.test(text.slice(Math.max(0, offset - MAX_KEY_LENGTH), offset));
      if (isInFeatures) offsets.push(offset);
    } else if (code === COMMA || code === CLOSE_ARRAY || code === CLOSE_OBJECT) {
      if (isInFeatures && depth === FEATURE_DEPTH) {
        assertComplexity(offsets.push(offset) - 1, MAX_MACHINE_ROWS, 'features');
      }
      if (code !== COMMA) depth--;
    }
  }
  if (depth !== 0) throw createInvalidError('The JSON is truncated.');
  return offsets;
}

/** Some exporters quote their coordinates. */
function convertQuotedNumbers(value) {
  if (Array.isArray(value)) return value.map(convertQuotedNumbers);
  return typeof value === 'string' && /\d/.test(value) ? Number(value) : value;
}

function listRootFeatures(root) {
  if (Array.isArray(root?.features)) return root.features;
  if (root?.type === 'Feature') return [root];
  if (root?.coordinates || root?.geometries) return [{ geometry: root }];
  throw createInvalidError('Expected a FeatureCollection, Feature or geometry.');
}

/** Reads the `crs` member of the 2008 format and of its drafts. */
function getSystemIdentifier(crs) {
  if (!crs) return null;
  const { name, href, code } = crs.properties ?? {};
  const identifier = name ?? href ?? (Number(code) ? `EPSG:${Number(code)}` : crs);
  return typeof identifier === 'string' ? identifier : JSON.stringify(identifier);
}

/**
 * Opens a GeoJSON `unit` as `{ featureCount, readFeature(index), declaration }`. A feature is
 * `{ geometry, properties }` in the coordinate system that `declaration` names.
 */
export function openGeoJson({ entry }) {
  assertUnpackedSize(entry.size, MAX_UPLOAD_BYTES);
  const text = decodeText(entry.bytes);
  const offsets = findFeatureDelimiters(text);
  const isSplit = offsets.length > 2;
  const root = parseJson(
    isSplit ? text.slice(0, offsets[0] + 1) + text.slice(offsets.at(-1)) : text,
  );
  const rootFeatures = listRootFeatures(root);
  const parseFeature = (index) =>
    isSplit ? parseJson(text.slice(offsets[index] + 1, offsets[index + 1])) : rootFeatures[index];

  function readFeature(index) {
    const { geometry, properties } = parseFeature(index) ?? {};
    return {
      geometry: geometry && {
        ...geometry,
        coordinates: convertQuotedNumbers(geometry.coordinates),
      },
      properties: typeof properties === 'object' ? (properties ?? {}) : {},
    };
  }

  const firstFeature = parseFeature(0);
  return {
    featureCount: isSplit ? offsets.length - 1 : rootFeatures.length,
    readFeature,
    declaration: getSystemIdentifier(root.crs ?? firstFeature?.crs ?? firstFeature?.geometry?.crs),
  };
}
