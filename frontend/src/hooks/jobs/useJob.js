import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createJobSource } from '../../services/jobs/createJobSource';
import { createRecordActions } from '../../services/records/createRecordActions';
import { sortFields } from '../../utils/sortFields';
import { useFields } from '../fields/useFields';
import { useOutcomeReport } from '../records/useRecordActions';
import { useFieldsById } from '../today/useFarmQuery';
import { useLiveValue } from '../useLiveValue';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';

const SAVING_ACTIONS = { events: 'saveEntry', plans: 'savePlan', seasons: 'saveSeason' };

/**
 * The state of `createJobSource` for the user's fields, ordered by field name; empty without `jobId`.
 * `editable` holds, by collection, the open plans and the entries that the user may change.
 */
export function useJob(jobId) {
  const session = useSession();
  const { locale } = usePreferences();
  const { fields } = useFields();
  const fieldsById = useFieldsById(fields);
  // Every entry changes its field, which must not start the queries again.
  const fieldIdsJson = useMemo(
    () => JSON.stringify(sortFields(fields, { order: 'name', locale }).map(({ id }) => id)),
    [fields, locale],
  );
  const source = useMemo(
    () => (jobId ? createJobSource(session, jobId, JSON.parse(fieldIdsJson)) : null),
    [session, jobId, fieldIdsJson],
  );
  const {
    plans = [],
    openPlans = [],
    entries = [],
    isLoading = false,
    isFromCache,
  } = useLiveValue(source);
  const canModify = (record) =>
    createRecordActions(session, fieldsById.get(record.fieldId)).canModify(record);
  return {
    plans,
    openPlans,
    entries,
    editable: { plans: openPlans.filter(canModify), events: entries.filter(canModify) },
    canModify,
    fieldsById,
    isLoading,
    isFromCache,
  };
}

/**
 * A mutation that queues a list of `{ collectionName, fieldId, content, base }`, with null `content`
 * for a deletion, and reports one outcome for all of them.
 */
export function useJobWrites({ onSuccess } = {}) {
  const session = useSession();
  const fieldsById = useFieldsById(useFields().fields);
  const reportOutcome = useOutcomeReport();
  return useMutation({
    async mutationFn(writes) {
      const items = [];
      const onQueued = (item) => items.push(item);
      for (const { collectionName, fieldId, content, base } of writes) {
        const actions = createRecordActions(session, fieldsById.get(fieldId), { onQueued });
        if (!content) await actions.deleteRecord(collectionName, base);
        else await actions[SAVING_ACTIONS[collectionName]](content, base);
      }
      const subject = items.at(-1)?.collectionName;
      if (subject) reportOutcome(items, subject === 'events' ? 'jobs' : subject);
    },
    onSuccess,
  });
}
