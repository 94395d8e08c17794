import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDialog } from './useDialog';

/**
 * Asks before leaving a screen with unsaved changes, and calls `onLeave` if the user does leave.
 * Call the returned `allowLeave` after saving.
 */
export function useDiscardGuard(isDirty, onLeave) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowed.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (!shouldLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return undefined;
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
