import { listOpenPlans } from '@barazda/core';
import { useMemo } from 'react';
import { createDigestQuery } from '../../services/today/farmQueries';
import { useSession } from '../useSession';
import { useDigestRefresh } from './useDigestRefresh';
import { useFarmQuery, useFieldsById, useFarmRecords } from './useFarmQuery';

/** The `openPlans` and the latest `events` of `fields`, queued ones included. */
export function useFarmDigest(fields) {
  const { user } = useSession();
  const fieldsById = useFieldsById(fields);
  const { data: digests, ...state } = useFarmQuery(createDigestQuery, fields, user.uid);
  const storedEvents = useMemo(() => digests?.flatMap((digest) => digest.events), [digests]);
  const storedPlans = useMemo(() => digests?.flatMap((digest) => digest.plans), [digests]);
  const events = useFarmRecords('events', storedEvents, fieldsById);
  const plans = useFarmRecords('plans', storedPlans, fieldsById);
  const openPlans = useMemo(() => listOpenPlans(plans, events), [plans, events]);

  const digestFieldIds = new Set(digests?.map((digest) => digest.fieldId));
  const missingFields = state.isSynced
    ? fields.filter((field) => field.lastEventAt && !digestFieldIds.has(field.id))
    : [];
  const refresh = useDigestRefresh('missing', missingFields);

  return {
    ...state,
    fieldsById,
    events,
    openPlans,
    isLoading: state.status === 'loading' || refresh.isFetching,
    ...(missingFields.length > 0 && { error: refresh.error, retry: refresh.refetch }),
  };
}
