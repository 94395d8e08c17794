import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import { useAuth } from '../../hooks/account/useAuth';
import VerificationNotice from '../Fields/VerificationNotice';
import withField from '../withField';
import InvitationCard from './InvitationCard';
import MemberListCard from './MemberListCard';

function MembersScreen({ field, isOwner }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  if (!isOwner) return <EmptyState icon="lock-closed-outline" title={t('members.ownerOnly')} />;
  return (
    <ScrollScreen>
      {user?.isEmailVerified ? <InvitationCard field={field} /> : <VerificationNotice />}
      <MemberListCard field={field} />
    </ScrollScreen>
  );
}

export default withField(MembersScreen);
