import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runExport } from '../../services/exports/runExport';
import { usePreferences } from '../usePreferences';
import { useSession } from '../useSession';

/** A mutation that runs an export in the user's language and units, with its `progress` (0 to 1). */
export function useExport() {
  const { t } = useTranslation();
  const session = useSession();
  const { unitSystem } = usePreferences();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    onMutate: () => setProgress(0),
    mutationFn: (request) =>
      runExport(session, {
        ...request,
        localization: { translate: t, unitSystem },
        onProgress: setProgress,
      }),
  });
  return { ...mutation, progress };
}
