import { MAX_SUMMARY_REQUEST_FIELD_COUNT, isHarvestSummaryCurrent } from '@barazda/core';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { waitUntilFieldListed } from '../../services/fields/fieldList';
import { useSession } from '../useSession';

const REQUEST_TIMEOUT_MS = 300_000;

async function refreshSummaries(session, fields) {
  const fieldIds = fields.map(({ id }) => id);
  await session.callFunction(
    'refreshHarvestSummaries',
    { fieldIds },
    { timeoutMs: REQUEST_TIMEOUT_MS },
  );
  await Promise.all(
    fieldIds.map((id) => waitUntilFieldListed(session, id, isHarvestSummaryCurrent)),
  );
}

/**
 * Has the server renew the harvest summaries of the `outdatedFields` among `fields`. Each version
 * of a field is attempted once until `retry`, so a field that fails holds up no other.
 */
export function useSummaryRefresh(fields, isConnected) {
  const session = useSession();
  const isFocused = useIsFocused();
  const [attemptedFields, setAttemptedFields] = useState([]);
  const outdatedFields = useMemo(
    () => fields.filter((field) => !isHarvestSummaryCurrent(field)),
    [fields],
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (batch) => refreshSummaries(session, batch),
    onSettled: (_data, _error, batch) => setAttemptedFields((others) => [...others, ...batch]),
  });
  if (!isConnected && attemptedFields.length > 0) setAttemptedFields([]);

  const waitingFields = outdatedFields.filter((field) => !attemptedFields.includes(field));
  const isRefreshing = isConnected && waitingFields.length > 0;
  useEffect(() => {
    if (isRefreshing && isFocused && !isPending)
      mutate(waitingFields.slice(0, MAX_SUMMARY_REQUEST_FIELD_COUNT));
  });

  return { outdatedFields, isRefreshing, retry: () => setAttemptedFields([]) };
}
