import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorReason, getReasonForCode } from '../utils/errorReason';
import { useIsOnline } from './useIsOnline';

/** Returns `getErrorMessage(error)`, which translates a DomainError or a Firebase error. */
export function useErrorMessage() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return useCallback(
    (error) => {
      const reason = getErrorReason(error);
      // The action still failed, but "Offline" is no longer true.
      const key = reason === 'offline' && isOnline ? 'connectionLost' : reason;
      return t([`errors.${key}`, `errors.${getReasonForCode(error.code)}`], { ...error.details });
    },
    [t, isOnline],
  );
}
