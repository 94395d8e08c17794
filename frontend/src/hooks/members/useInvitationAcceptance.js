import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { startInvitationAcceptance } from '../../services/members/invitations';
import { useAuth } from '../account/useAuth';
import { useDialog } from '../useDialog';
import { useSession } from '../useSession';

export function useInvitationAcceptance() {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useDialog();
  const isEmailVerified = useAuth().user?.isEmailVerified;
  const reportAcceptance = useEffectEvent((count) => showToast(t('members.accepted', { count })));

  useEffect(
    () => startInvitationAcceptance(session, (count) => reportAcceptance(count)),
    [session, isEmailVerified],
  );
}
