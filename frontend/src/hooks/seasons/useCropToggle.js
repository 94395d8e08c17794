import { useCallback, useMemo } from 'react';
import { createCropToggle } from '../../services/seasons/createCropToggle';
import { useDialog } from '../useDialog';
import { useErrorMessage } from '../useErrorMessage';
import { useSession } from '../useSession';

/** `createCropToggle` as a function of a field. Only a failure shows a toast. */
export function useCropToggle(harvestYear, crop) {
  const session = useSession();
  const { showToast } = useDialog();
  const getErrorMessage = useErrorMessage();
  const toggleCrop = useMemo(
    () => createCropToggle(session, harvestYear, crop),
    [session, harvestYear, crop],
  );
  return useCallback(
    (field) => toggleCrop(field.id).catch((error) => showToast(getErrorMessage(error))),
    [toggleCrop, showToast, getErrorMessage],
  );
}
