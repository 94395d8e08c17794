import { createDayPeriod, forEachPrefetched, listDiaryRows } from '@barazda/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { createExportReader } from '../../services/exports/createExportReader';
import { createExportTask } from '../../services/exports/createExportTask';
import { loadFieldRecords } from '../../services/exports/loadFieldRecords';
import { useSession } from '../useSession';

async function loadDiaryRows(session, { fields, firstDayKey, lastDayKey }, signal) {
  // After a reload the screen is shown before the session has been restored.
  await session.services.auth.authStateReady();
  const task = createExportTask(session, signal);
  const job = { session, task, reader: createExportReader(session, task) };
  const loadRecords = (field) =>
    loadFieldRecords(job, field, ['events', 'weatherHours'], {
      eventFilter: {
        category: 'treatment',
        ...createDayPeriod(firstDayKey, lastDayKey, field.timeZone),
      },
    });
  const fieldRecords = [];
  await forEachPrefetched(fields, loadRecords, (records) => fieldRecords.push(records)).finally(
    task.endTask,
  );
  return listDiaryRows(fieldRecords);
}

/** A query for the rows that the export `request` would list. It runs again on return from a fix. */
export function useDiaryRows(request) {
  const session = useSession();
  const { fields, firstDayKey, lastDayKey } = request;
  return useQuery({
    queryKey: [
      'diaryRows',
      firstDayKey,
      lastDayKey,
      JSON.stringify(fields, ['id', 'blockId', 'parcelId']),
    ],
    queryFn: ({ signal }) => loadDiaryRows(session, request, signal),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
