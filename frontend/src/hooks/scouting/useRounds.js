import { listStopNotes, parseRound } from '@barazda/core';
import { useMemo } from 'react';
import { useEvents } from '../records/useEvents';
import { useRecords } from '../records/useRecords';
import { useSession } from '../useSession';

const selectRecords = (records) =>
  records
    .flatMap((record) => parseRound(record) ?? [])
    .sort((first, second) => second.createdAt - first.createdAt);

/** The field's scouting `rounds`, newest first, and the `activeRound` that the user is walking. */
export function useRounds(field) {
  const { uid } = useSession().user;
  const { records, status, error } = useRecords({
    collectionName: 'scoutingRounds',
    fieldId: field.id,
    selectRecords,
  });
  const activeRound = records.find(
    ({ createdBy, finishedAt }) => field.canEdit && createdBy === uid && !finishedAt,
  );
  return { rounds: records, activeRound, status, error };
}

/** The notes of each of the round's stops, and the `error` of a query that gave none. */
export function useStopNotes(round) {
  const { fieldId, createdAt: startMs, finishedAt: endMs } = round;
  const filter = useMemo(() => ({ source: 'user', startMs, endMs }), [startMs, endMs]);
  const { events, status, error } = useEvents(fieldId, filter);
  return { notesByStop: listStopNotes(round, events), error: status === 'error' ? error : null };
}
