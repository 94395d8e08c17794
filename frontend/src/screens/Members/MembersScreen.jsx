import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import withField from '../withField';
import InvitationCard from './InvitationCard';
import MemberListCard from './MemberListCard';

function MembersScreen({ field, isOwner }) {
  const { t } = useTranslation();
  if (!isOwner) return <EmptyState icon="lock-closed-outline" title={t('members.ownerOnly')} />;
  return (
    <ScrollScreen>
      <InvitationCard field={field} />
      <MemberListCard field={field} />
    </ScrollScreen>
  );
}

export default withField(MembersScreen);
