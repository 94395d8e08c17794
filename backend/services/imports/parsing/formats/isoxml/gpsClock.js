import { DAY_MS, HOUR_MS } from '@barazda/core';

const EPOCH_MS = Date.UTC(1980, 0, 1);
const [MIN_GPS_TIME_MS, MAX_GPS_TIME_MS] = [2000, 2100].map((year) => Date.UTC(year, 0));
const ZONE_STEP_MS = HOUR_MS / 4;
/** A clock that is no further off than this is right. */
const MAX_DRIFT_MS = HOUR_MS / 30;
const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

/** A record's time is milliseconds since midnight, then days since 1980. */
export function readTimeMs(view, offset) {
  return EPOCH_MS + view.getUint16(offset + 4, true) * DAY_MS + view.getUint32(offset, true);
}

/** The terminal's clock minus UTC, or NaN if the record's GPS time cannot be used. */
function computeClockOffsetMs(terminalTimeMs, gpsTimeMs) {
  if (!(gpsTimeMs >= MIN_GPS_TIME_MS && gpsTimeMs < MAX_GPS_TIME_MS)) return NaN;
  let offsetMs = terminalTimeMs - gpsTimeMs;
  if (Math.abs(offsetMs - WEEK_ROLLOVER_MS) < DAY_MS) offsetMs -= WEEK_ROLLOVER_MS;
  const zoneOffsetMs = Math.round(offsetMs / ZONE_STEP_MS) * ZONE_STEP_MS;
  return Math.abs(offsetMs - zoneOffsetMs) > MAX_DRIFT_MS ? offsetMs : zoneOffsetMs;
}

/**
 * Finds a log's first clock offset. A receiver without a fix repeats an old time, so `addRecord`
 * looks for two records in which both clocks run; failing that, the first offset counts.
 */
export function createOffsetFinder() {
  let last = {};
  const finder = {
    offsetMs: NaN,
    isSettled: false,
    addRecord(terminalTimeMs, gpsTimeMs) {
      const offsetMs = computeClockOffsetMs(terminalTimeMs, gpsTimeMs);
      finder.isSettled =
        gpsTimeMs > last.gpsTimeMs && Math.abs(offsetMs - last.offsetMs) < MAX_DRIFT_MS;
      if (finder.isSettled || Number.isNaN(finder.offsetMs)) finder.offsetMs = offsetMs;
      last = { gpsTimeMs, offsetMs };
    },
  };
  return finder;
}

/** CNH terminals can write their own time of day as the GPS time, with a date one day short. */
export function selectTaskOffsetMs(logOffsetsMs) {
  return logOffsetsMs.includes(DAY_MS) ? undefined : logOffsetsMs.find(Number.isFinite);
}

/**
 * Returns a function from a record's terminal and GPS times to UTC. It shifts the terminal's time,
 * which is finer and keeps running without a fix, and follows that clock when it is set.
 */
export function createClockCorrector(firstOffsetMs) {
  let offsetMs = firstOffsetMs;
  let lastGpsTimeMs = NaN;
  return (terminalTimeMs, gpsTimeMs) => {
    if (gpsTimeMs > lastGpsTimeMs) {
      const newOffsetMs = computeClockOffsetMs(terminalTimeMs, gpsTimeMs);
      if (Math.abs(newOffsetMs - offsetMs) > 2 * MAX_DRIFT_MS) offsetMs = newOffsetMs;
    }
    lastGpsTimeMs = gpsTimeMs;
    return terminalTimeMs - offsetMs;
  };
}
