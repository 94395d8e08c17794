import {
  canHaveEventsIn,
  compareEvents,
  getDayKey,
  groupByJob,
  isListedUnder,
} from '@barazda/core';
import { rollup } from 'd3-array';
import { useMemo } from 'react';
import { createMonthQuery } from '../../services/today/farmQueries';
import { useFarmDigest } from './useFarmDigest';
import { useFarmQuery, useFarmRecords } from './useFarmQuery';

/** `useMonthEvents` for all `fields`, with one row per job. Open plans have the source 'plan'. */
export function useFarmMonthEvents(fields, monthKey, source) {
  const { openPlans, fieldsById } = useFarmDigest(fields);
  const queriedFields = useMemo(
    () => fields.filter((field) => canHaveEventsIn(field, monthKey)),
    [fields, monthKey],
  );
  const { data, ...state } = useFarmQuery(createMonthQuery, queriedFields, monthKey);
  const events = useFarmRecords('events', data, fieldsById);
  const eventsByDay = useMemo(() => {
    const records = [...events, ...openPlans.map((plan) => ({ ...plan, source: 'plan' }))];
    return rollup(
      records.filter((record) => isListedUnder(record, source)).sort(compareEvents),
      (dayRecords) => groupByJob(dayRecords, (record) => record.source),
      (record) => getDayKey(record.occurredAt, fieldsById.get(record.fieldId).timeZone),
    );
  }, [events, openPlans, fieldsById, source]);
  return { ...state, eventsByDay, fieldsById };
}
