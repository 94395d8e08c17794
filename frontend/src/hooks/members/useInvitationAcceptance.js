import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptInvitations, subscribeToResumption } from '../../services/members/invitations';
import { useAuth } from '../account/useAuth';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

/** Accepts invitations at sign-in, after verification, on reconnecting and on returning to the app. */
export function useInvitationAcceptance() {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useDialog();
  const isEmailVerified = useAuth().user?.isEmailVerified;
  const reportAcceptance = useEffectEvent((count) => {
    if (count > 0) showToast(t('members.accepted', { count }));
  });

  useEffect(() => {
    // The user did not ask for this call, so a failure is not shown; the next trigger repeats it.
    const runAcceptance = () =>
      acceptInvitations(session).then(
        (count) => reportAcceptance(count),
        () => {},
      );
    runAcceptance();
    return subscribeToResumption(session, runAcceptance);
  }, [session, isEmailVerified]);
}
