import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';
import { createEntryDraftStore } from '../../services/records/createEntryDraftStore';
import { useSession } from '../useSession';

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
  const draftStore = useSession().getService(createEntryDraftStore);
  const isClosed = useRef(false);

  useEffect(() => {
    if (isClosed.current) return;
    if (isDirty || draft.isPickingPhoto) draftStore.writeDraft(draft);
    else draftStore.removeDraft(draft.params);
  }, [draftStore, draft, isDirty]);

  return {
    storeBeforePicking: () => draftStore.writeDraft({ ...draft, isPickingPhoto: true }),
    closeDraft() {
      isClosed.current = true;
      return draftStore.removeDraft(draft.params);
    },
  };
}

/**
 * Reopens the entry form that was open when the system ended the app. On web the address does so,
 * and a second tab must not open the first one's form. Mount it once for the signed-in user.
 */
export function useEntryDraftRecovery() {
  const navigation = useNavigation();
  const draftStore = useSession().getService(createEntryDraftStore);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    draftStore.takeLatestParams().then((params) => {
      if (params) navigation.navigate('EntryEditor', params);
    });
  }, [draftStore, navigation]);
}
