import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runExport } from '../../services/exports/runExport';
import { createStore } from '../../utils/createStore';
import { useKeepAwake } from '../location/useKeepAwake';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';

/**
 * A mutation that runs an export in the user's language and units, until `cancel` or unmounting.
 * `progressStore` holds a number from 0 to 1, so that only its subscriber renders as it changes.
 */
export function useExport() {
  const { t } = useTranslation();
  const session = useSession();
  const { locale, unitSystem } = usePreferences();
  const [progressStore] = useState(() => createStore(0));
  const controllerRef = useRef(null);
  const mutation = useMutation({
    mutationFn(request) {
      controllerRef.current = new AbortController();
      return runExport(session, {
        ...request,
        localization: { translate: t, language: locale, unitSystem },
        signal: controllerRef.current.signal,
        onProgress: progressStore.setState,
      });
    },
    onSettled: () => progressStore.setState(0),
  });
  useKeepAwake(mutation.isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return { ...mutation, progressStore, cancel: () => controllerRef.current?.abort() };
}
