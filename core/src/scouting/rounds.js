import { least, minIndex, sort } from 'd3-array';
import { computeDistanceM } from '../geometry/index.js';
import { defineFormat } from '../schemas/formats.js';
import { HOUR_MS } from '../time/index.js';
import { MAX_ROUND_NAME_LENGTH, itinerarySchema } from './roundSchema.js';

const ITINERARY_FORMAT = defineFormat('itinerary');
/** An entry this near to a stop is about that stop, whichever one guidance was leading to. */
const STOP_RADIUS_M = 50;
/** Further than this from its start and from each `leftAt`, a round is open but not being walked. */
const MAX_STEP_OFFSET_MS = 4 * HOUR_MS;

const pickItinerary = (round) =>
  Object.fromEntries(Object.keys(itinerarySchema.fields).map((key) => [key, round[key]]));

/** The content of a `scoutingRounds` record. A round has a `name` and the keys of `itinerarySchema`. */
export const serializeRound = (round) => ({
  name: round.name.slice(0, MAX_ROUND_NAME_LENGTH),
  itinerary: JSON.stringify(ITINERARY_FORMAT.addVersion(pickItinerary(round))),
});

/** A `scoutingRounds` record with its round, or null if this version cannot read it. */
export function parseRound(record) {
  try {
    const itinerary = ITINERARY_FORMAT.migrateValue(JSON.parse(record.itinerary));
    return {
      ...record,
      ...pickItinerary(itinerarySchema.validateSync(itinerary, { strict: true })),
    };
  } catch {
    return null;
  }
}

/** The stops that are neither visited nor skipped. Guidance leads to the first. */
export const listRemainingStops = ({ stops }) => stops.filter(({ leftAt }) => !leftAt);

export const updateStop = (round, changedStop, changes) => ({
  ...round,
  stops: round.stops.map((stop) => (stop === changedStop ? { ...stop, ...changes } : stop)),
});

/** `round` as it ends at `finishedAt`, with its remaining stops skipped. */
export const closeRound = (round, finishedAt) => ({
  ...round,
  finishedAt,
  stops: round.stops.map((stop) =>
    stop.leftAt ? stop : { ...stop, leftAt: finishedAt, isSkipped: true },
  ),
});

function findEntryStop({ stops, createdBy }, entry) {
  const distancesM = stops.map(({ position }) =>
    entry.position ? computeDistanceM(position, entry.position) : Infinity,
  );
  const nearestIndex = minIndex(distancesM);
  if (distancesM[nearestIndex] <= STOP_RADIUS_M) return stops[nearestIndex];
  if (entry.createdBy !== createdBy) return null;
  const getEndMs = ({ leftAt = Infinity }) => leftAt;
  return least(
    stops.filter((stop) => getEndMs(stop) > entry.occurredAt),
    getEndMs,
  );
}

/**
 * For each stop, its notes among `events`, oldest first. A note made during the round belongs to the
 * stop that it lies at, or else, if it is the walker's, to the stop that guidance was leading to.
 */
export function listStopNotes(round, events) {
  const { createdAt, finishedAt = Infinity, eventId } = round;
  const stepTimesMs = [createdAt, ...round.stops.flatMap(({ leftAt }) => leftAt ?? [])];
  const notes = events.filter(
    ({ id, category, treatment, occurredAt }) =>
      ['observation', 'other'].includes(category) &&
      !treatment &&
      id !== eventId &&
      occurredAt >= createdAt &&
      occurredAt < finishedAt &&
      stepTimesMs.some((stepMs) => Math.abs(occurredAt - stepMs) <= MAX_STEP_OFFSET_MS),
  );
  return round.stops.map((stop) =>
    sort(
      notes.filter((note) => findEntryStop(round, note) === stop),
      ({ occurredAt }) => occurredAt,
    ),
  );
}
