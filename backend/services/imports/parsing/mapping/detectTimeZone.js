import { isValidTimeZone } from '@barazda/core';
import { parseUtcOffset } from '../cells/times.js';
import { findRoleIndexes } from './columnValues.js';

const OFFSET_PATTERN =
  /(?<![a-z])((utc|gmt) ?[+-] ?\d\d?(:?\d\d)?|utc|gmt|ut|[ce]es?t|mes?z|[ecmp][sd]t)(?![a-z])|[+-]\d\d:\d\d/i;
const ZONE_NAME_PATTERN = /\b(Africa|America|Asia|Atlantic|Australia|Europe|Pacific|US)\/[\w/-]+/;
const ZONE_STATEMENT_PATTERN =
  /time ?zone|időzóna|utc.offset|\b(times?|timestamps?|dates?)\b\D*\b(utc?|gmt)\b|(?<![\d:] ?)(utc|gmt) ?[+-] ?\d/i;

function findZoneInText(text) {
  const zoneName = ZONE_NAME_PATTERN.exec(text)?.[0];
  if (zoneName && isValidTimeZone(zoneName)) return zoneName;
  const offsetMs = parseUtcOffset(OFFSET_PATTERN.exec(text)?.[0] ?? '');
  if (Number.isNaN(offsetMs)) return null;
  if (offsetMs === 0) return 'UTC';
  return (offsetMs < 0 ? '-' : '+') + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
}

/** Returns the zone that a time column's heading or a title row states, or null. */
export function detectTimeZone({ columns, titleLines }, columnMappings) {
  const headings = findRoleIndexes(columnMappings, 'timestamp', 'time').map(
    (index) => `${columns[index].label} ${columns[index].unit}`,
  );
  // A metadata block may have the names on one line and the values on the next.
  const statements = titleLines.flatMap((line, index) =>
    ZONE_STATEMENT_PATTERN.test(line)
      ? [line.replace(/utc.offset/gi, ''), titleLines[index + 1] ?? '']
      : [],
  );
  return [...headings, ...statements].map(findZoneInText).find(Boolean) ?? null;
}
