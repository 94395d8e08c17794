import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import withField from '../withField';
import InvitationCard from './InvitationCard';
import MemberListCard from './MemberListCard';

function MembersScreen({ navigation, field, isOwner }) {
  const { t } = useTranslation();
  if (!isOwner) return <EmptyState icon="lock-closed-outline" title={t('members.ownerOnly')} />;
  return (
    <ScrollScreen>
      <MemberListCard field={field} />
      <InvitationCard field={field} />
      <Button
        variant="text"
        icon="people"
        label={t('team.link')}
        onPress={() => navigation.navigate('Team')}
      />
    </ScrollScreen>
  );
}

export default withField(MembersScreen);
