import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { getFieldListSource } from '../../services/fields/fieldList';
import { createEntryDraftStore } from '../../services/records/createEntryDraftStore';
import { createRecordActions } from '../../services/records/createRecordActions';
import { createMutex } from '../../utils/createMutex';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';
import { isPlanned, parseEntryFormValues } from './entryFormValues';
import { getDefaultLink } from './entryLinks';

/** The stored draft of the form that `params` open: undefined while loading, null if there is none. */
export function useRestoredDraft(params) {
  const draftStore = useSession().getService(createEntryDraftStore);
  const { data, refetch } = useQuery({
    queryKey: ['entryDraft', useId()],
    queryFn: () => draftStore.readDraft(params),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { draft: data, reloadDraft: () => refetch() };
}

/** Keeps `draft` on the device while `isDirty`, until the user saves or discards the form. */
export function useStoredDraft(draft, isDirty) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const draftStore = useSession().getService(createEntryDraftStore);
  const isClosed = useRef(false);

  useEffect(() => {
    if (isClosed.current) return;
    if (isDirty || draft.isPickingPhoto) draftStore.writeDraft(draft);
    else draftStore.removeDraft(draft.params);
  }, [draftStore, draft, isDirty]);

  function closeDraft() {
    isClosed.current = true;
    return draftStore.removeDraft(draft.params);
  }

  async function discardDraft(onDiscarded) {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await closeDraft().then(onDiscarded);
  }

  const storeDraft = (changes) => draftStore.writeDraft({ ...draft, ...changes });
  return { storeDraft, closeDraft, discardDraft };
}

/** A form cannot open without its field, so such a draft moves to Unsynced records, unsent. */
async function enqueueInaccessibleDrafts(session) {
  const { data: fields, status, isFromCache } = getFieldListSource(session).getState();
  if (status !== 'ready' || isFromCache) return;
  const draftStore = session.getService(createEntryDraftStore);
  for (const params of (await draftStore.listClosedDrafts()) ?? []) {
    if (!params.fieldId || fields.some(({ id }) => id === params.fieldId)) continue;
    const { field, base, values, gpsPosition } = await draftStore.readDraft(params);
    const link = values.link ?? getDefaultLink(values.category, gpsPosition);
    const { saveEntry, savePlan } = createRecordActions(
      session,
      { id: params.fieldId, ...field },
      { failureReason: 'draftFieldUnavailable' },
    );
    const saveContent = isPlanned(values, base) && !values.photoBase64 ? savePlan : saveEntry;
    await saveContent(parseEntryFormValues({ ...values, link }, base, { markers: [] }), base);
    await draftStore.removeDraft(params);
  }
}

/**
 * Reopens the form that was open when the system ended the app. On web the address does so,
 * and a second tab must not open the first one's form. Mount it once for the signed-in user.
 */
export function useEntryDraftRecovery() {
  const navigation = useNavigation();
  const session = useSession();
  const draftStore = session.getService(createEntryDraftStore);

  useEffect(() => {
    const runExclusive = createMutex();
    // After a failure the draft is still stored, and the next change of the list tries again.
    return getFieldListSource(session).subscribe(() =>
      runExclusive(() => enqueueInaccessibleDrafts(session)).catch(() => {}),
    );
  }, [session]);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    draftStore.takeLatestParams().then((params) => {
      if (params) navigation.navigate(params.fieldId ? 'EntryEditor' : 'JobEditor', params);
    });
  }, [draftStore, navigation]);
}
