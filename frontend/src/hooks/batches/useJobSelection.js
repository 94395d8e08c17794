import { useMemo, useState } from 'react';

/**
 * The table's jobs, each with its `field`, `isPending` and `isSelected`. A rough outline around a
 * few points is rarely a field, so it is preselected only if there is nothing else.
 */
export function useJobSelection({ table, record }) {
  const [choicesByKey, setChoicesByKey] = useState({});
  const startedKeys = record?.status === 'done' ? null : record?.request.jobKeys;
  const jobs = useMemo(() => {
    const fieldsByKey = new Map(table.fields.map((field) => [field.key, field]));
    const hasOnlyRoughFields = table.fields.every(({ origin }) => origin === 'points');
    return table.jobs.map((job) => {
      const field = fieldsByKey.get(job.fieldKey);
      const isPending = ['new', 'continued'].includes(job.status);
      const isChosen =
        choicesByKey[job.key] ??
        startedKeys?.includes(job.key) ??
        (field.origin !== 'points' || hasOnlyRoughFields);
      return { ...job, field, isPending, isSelected: isPending && isChosen };
    });
  }, [table, choicesByKey, startedKeys]);
  return {
    jobs,
    selectedJobs: jobs.filter(({ isSelected }) => isSelected),
    selectJobs: (changedJobs, isSelected) =>
      setChoicesByKey((choices) => ({
        ...choices,
        ...Object.fromEntries(changedJobs.map(({ key }) => [key, isSelected])),
      })),
  };
}
