export const HOUR_MS = 3600000;
export const DAY_MS = 24 * HOUR_MS;

/** Zone transitions fall on quarter hours of UTC. */
const TRANSITION_STEP_MS = HOUR_MS / 4;
const FIXED_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;
const MAX_CACHED_OFFSET_COUNT = 50000;

const offsetLookups = new Map();

/**
 * Derives the offset from a numeric date format. Hermes lacks `timeZoneName: 'longOffset'`, which
 * @date-fns/tz needs unless the app bundles a time zone database.
 */
function createNamedZoneLookup(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const offsets = new Map();
  const getOffsetMs = (timeMs) => {
    let offsetMs = offsets.get(timeMs);
    if (offsetMs === undefined) {
      const [month, day, year, hour, minute] = formatter.format(timeMs).match(/\d+/g).map(Number);
      offsetMs = Date.UTC(year, month - 1, day, hour % 24, minute) - timeMs;
      if (offsets.size >= MAX_CACHED_OFFSET_COUNT) offsets.clear();
      offsets.set(timeMs, offsetMs);
    }
    return offsetMs;
  };
  let dayStartMs = NaN;
  let constantOffsetMs = null;
  return (timeMs) => {
    if (!(timeMs >= dayStartMs && timeMs < dayStartMs + DAY_MS)) {
      const startMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
      const startOffsetMs = getOffsetMs(startMs);
      constantOffsetMs = startOffsetMs === getOffsetMs(startMs + DAY_MS) ? startOffsetMs : null;
      dayStartMs = startMs;
    }
    return (
      constantOffsetMs ?? getOffsetMs(Math.floor(timeMs / TRANSITION_STEP_MS) * TRANSITION_STEP_MS)
    );
  };
}

function createOffsetLookup(timeZone) {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (!match) return createNamedZoneLookup(timeZone);
  const magnitudeMs = (Number(match[2]) * 60 + Number(match[3])) * 60000;
  const offsetMs = match[1] === '-' ? 0 - magnitudeMs : magnitudeMs;
  return () => offsetMs;
}

/** Wall time minus UTC. `timeZone` is an IANA name or a fixed offset such as "+02:00". */
export function getZoneOffsetMs(timeMs, timeZone) {
  let lookUpOffset = offsetLookups.get(timeZone);
  if (!lookUpOffset) {
    lookUpOffset = createOffsetLookup(timeZone);
    offsetLookups.set(timeZone, lookUpOffset);
  }
  return lookUpOffset(timeMs);
}

export function isValidTimeZone(timeZone) {
  try {
    return typeof timeZone === 'string' && Number.isFinite(getZoneOffsetMs(0, timeZone));
  } catch {
    return false;
  }
}

/**
 * `wallTimeMs` is a clock reading encoded with `Date.UTC`. A repeated reading resolves to its first
 * occurrence; a skipped one uses the offset before the transition.
 */
export function convertWallTimeToUtc(wallTimeMs, timeZone) {
  const earlierOffsetMs = getZoneOffsetMs(wallTimeMs - DAY_MS, timeZone);
  const earlierTimeMs = wallTimeMs - earlierOffsetMs;
  const actualOffsetMs = getZoneOffsetMs(earlierTimeMs, timeZone);
  if (actualOffsetMs === earlierOffsetMs) return earlierTimeMs;
  const laterTimeMs = wallTimeMs - actualOffsetMs;
  return getZoneOffsetMs(laterTimeMs, timeZone) === actualOffsetMs ? laterTimeMs : earlierTimeMs;
}
