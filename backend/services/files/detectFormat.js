const FORMATS_BY_SIGNATURE = {
  '504b0304': 'archive',
  '504b0506': 'archive',
  '53514c69': 'geopackage',
  d0cf11e0: 'legacyWorkbook',
  '49492a00': 'geotiff',
  '49492b00': 'geotiff',
  '4d4d002a': 'geotiff',
  '4d4d002b': 'geotiff',
  '0000000c': 'jpeg2000',
  '89504e47': 'noGeoreference',
  ffd8ff: 'noGeoreference',
  '0000270a': 'unzippedShapefile',
};
const TEXT_FORMAT_PATTERNS = {
  blank: /^$/,
  isoxml: /^<[^]*ISO11783_TaskData/,
  kml: /^(?=<)[^]*<(\w+:)?(kml|Placemark)\b/,
  geojson: /^\{[^]*"(Feature(Collection)?|features|geometry|geometries|coordinates)"/,
  other: /^(<[?!a-z]|\{\s*"|\[\s*[[{])/i,
};
const VENDOR_PATTERNS = {
  'John Deere': /\.(jdl|jdf|fd[dls]|fdshape|gsy|gsd)$/i,
  'Case IH / New Holland': /\.cn1(\/|$)|\.(vy1|vyg)$/i,
  'Ag Leader': /\.(agdata|agsetup|ilf|yld)$/i,
  'Precision Planting': /\.2020$/,
  CLAAS: /\.aft$/i,
  Raven: /\.(jdp|rbin)$/i,
  Trimble: /\.ag[fit]$/i,
};
const BYTE_ORDER_MARK_PATTERN = /^(\xff\xfe|\xfe\xff|\xef\xbb\xbf)/;
const UTF16_MARK_PATTERN = /^(\xff\xfe|\xfe\xff)/;
/** A run of zeros counts once: a logger that loses power leaves a whole sector of them. */
const CONTROL_CHARACTER_PATTERN = /\0{64,}|[\0-\x08\x0e-\x19]/g;
const MAX_CONTROL_CHARACTER_SHARE = 0.03;
const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_COUNT = 16;

/** Samples the whole file, because a proprietary log may start with pages of text. */
export function isBinary(bytes) {
  const signature = bytes.toString('latin1', 0, 4);
  if (UTF16_MARK_PATTERN.test(signature)) return false;
  const step = Math.max(SAMPLE_BYTE_COUNT, Math.ceil(bytes.length / SAMPLE_COUNT));
  let sample = '';
  for (let offset = 0; offset < bytes.length; offset += step) {
    sample += bytes.toString('latin1', offset, offset + SAMPLE_BYTE_COUNT);
  }
  const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  const textLength = sample.replace(CONTROL_CHARACTER_PATTERN, '').length;
  return signature === '%PDF' || controlCount > textLength * MAX_CONTROL_CHARACTER_SHARE;
}

/** The format of a file that starts with the bytes `head`, since vendors use extensions freely. */
export function detectFormat(head) {
  const format =
    FORMATS_BY_SIGNATURE[head.toString('hex', 0, 4)] ??
    FORMATS_BY_SIGNATURE[head.toString('hex', 0, 3)];
  if (format) return format;
  if (isBinary(head)) return 'other';
  const text = head
    .toString('latin1')
    .replace(BYTE_ORDER_MARK_PATTERN, '')
    .replaceAll('\0', '')
    .trim();
  return (
    Object.entries(TEXT_FORMAT_PATTERNS).find(([, pattern]) => pattern.test(text))?.[0] ?? 'text'
  );
}

export function findProprietaryVendor(path) {
  return Object.keys(VENDOR_PATTERNS).find((vendor) => VENDOR_PATTERNS[vendor].test(path));
}
