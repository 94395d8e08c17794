import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createRecordActions } from '../../services/records/createRecordActions';
import { createRecordQueue } from '../../services/sync/createRecordQueue';
import { getItemChanges } from '../../services/sync/queueItems';
import { SLOW_SYNC_MS } from '../sync/useSyncSummary';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

/** Stands in for the field of a record that belongs to the user, such as a saved mix. */
const NO_FIELD = { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };

/**
 * Returns a function that reports the outcome of the queue `items` of one action in a toast. It says
 * "saved", with the texts of `subject`, only once the server has accepted them all.
 */
export function useOutcomeReport() {
  const session = useSession();
  const { t } = useTranslation();
  const { showToast } = useDialog();
  return useCallback(
    async (items, subject = items[0].collectionName) => {
      const showOutcome = (key) => showToast(t(`sync.outcomes.${key}`));
      const action = items.every((item) => getItemChanges(item).deleted) ? 'deleted' : 'saved';
      const showQueued = () => showOutcome(`queued.${action}`);
      if (!session.services.network.isOnline()) {
        showQueued();
        return;
      }
      const queue = session.getService(createRecordQueue);
      let failure;
      for (const item of items) {
        const timer = setTimeout(showQueued, SLOW_SYNC_MS);
        const outcome = await queue.waitForOutcome(item);
        clearTimeout(timer);
        if (outcome !== 'synced') failure = outcome;
      }
      showOutcome(failure ?? `synced.${subject}.${action}`);
    },
    [session, showToast, t],
  );
}

/** The actions of `createRecordActions` for `field`. Each write reports its outcome in a toast. */
export function useRecordActions(field = NO_FIELD) {
  const session = useSession();
  const reportOutcome = useOutcomeReport();
  return useMemo(
    () => createRecordActions(session, field, { onQueued: (item) => reportOutcome([item]) }),
    [session, field, reportOutcome],
  );
}
