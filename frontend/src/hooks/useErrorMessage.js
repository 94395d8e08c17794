import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason, getReasonForCode } from '../utils/errorReason';

/** Returns `getErrorMessage(error)`, which translates a DomainError or a Firebase error. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      t([`errors.${getErrorReason(error)}`, `errors.${getReasonForCode(error.code)}`], {
        ...error.details,
      }),
    [t],
  );
}
