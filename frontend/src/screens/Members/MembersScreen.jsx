import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import withField from '../withField';
import InvitationCard from './InvitationCard';
import MemberListCard from './MemberListCard';

function MembersScreen({ navigation, field, isOwner }) {
  const { t } = useTranslation();
  if (!isOwner) return <EmptyState icon="lock-closed-outline" title={t('members.ownerOnly')} />;
  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      <Columns>
        <MemberListCard field={field} />
        <>
          <InvitationCard field={field} />
          <Button
            variant="text"
            icon="people"
            label={t('team.link')}
            onPress={() => navigation.navigate('Team')}
          />
        </>
      </Columns>
    </ScrollScreen>
  );
}

export default withField(MembersScreen);
