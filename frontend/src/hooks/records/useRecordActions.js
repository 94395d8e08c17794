import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createRecordActions } from '../../services/records/createRecordActions';
import { createRecordQueue } from '../../services/sync/createRecordQueue';
import { getItemChanges } from '../../services/sync/queueItems';
import { SLOW_SYNC_MS } from '../sync/useSyncSummary';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

/** Stands in for the field of a record that belongs to the user, such as a saved mix. */
const NO_FIELD = { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };

/** Calls `showMessage` with a translation key. It says "saved" only once the server has said so. */
async function reportOutcome(session, item, showMessage) {
  const action = getItemChanges(item).deleted ? 'deleted' : 'saved';
  const showQueued = () => showMessage(`sync.outcomes.queued.${action}`);
  if (!session.services.network.isOnline()) {
    showQueued();
    return;
  }
  const timer = setTimeout(showQueued, SLOW_SYNC_MS);
  const outcome = await session.getService(createRecordQueue).waitForOutcome(item);
  clearTimeout(timer);
  const key = outcome === 'synced' ? `synced.${item.collectionName}.${action}` : outcome;
  showMessage(`sync.outcomes.${key}`);
}

/** The actions of `createRecordActions` for `field`. Each write reports its outcome in a toast. */
export function useRecordActions(field = NO_FIELD) {
  const session = useSession();
  const { t } = useTranslation();
  const { showToast } = useDialog();
  return useMemo(
    () =>
      createRecordActions(session, field, {
        onQueued: (item) => reportOutcome(session, item, (key) => showToast(t(key))),
      }),
    [session, field, showToast, t],
  );
}
