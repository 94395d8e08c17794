import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useOwnFields, useTeam } from '../../hooks/members/useTeam';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import InvitationCard from './InvitationCard';
import RoleBadges, { ROLE_APPEARANCES } from './RoleBadges';

const MAX_NAMED_FIELD_COUNT = 3;

function describeAccess({ role, fieldIds, readOnlyFieldCount, hasFutureFields }, ownFields, t) {
  const names = ownFields.filter(({ id }) => fieldIds.includes(id)).map(({ name }) => name);
  const fieldsText =
    names.length > MAX_NAMED_FIELD_COUNT
      ? t('team.fieldCount', { count: names.length, total: ownFields.length })
      : names.sort().join(', ');
  return [
    ...(hasFutureFields && names.length === ownFields.length
      ? [t('team.allFields')]
      : [fieldsText, hasFutureFields && t('team.futureFields')]),
    role === 'member' && readOnlyFieldCount && t('team.readOnly', { count: readOnlyFieldCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const ownFields = useOwnFields();
  const { people, isLoading, error, retry } = useTeam();
  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      <Columns>
        <Card title={t('team.listTitle')}>
          <ErrorBanner error={error} onRetry={retry} />
          {isLoading ? <LoadingState /> : null}
          {people.length === 0 && !isLoading && !error ? (
            <AppText variant="secondary">{t('team.empty')}</AppText>
          ) : null}
          {people.map((person) => (
            <ListRow
              key={person.email}
              {...ROLE_APPEARANCES[person.role]}
              title={person.displayName}
              subtitle={describeAccess(person, ownFields, t)}
              onPress={() => navigation.navigate('TeamPerson', { email: person.email })}
            >
              <RoleBadges role={person.role} isInvited={!person.userId} />
            </ListRow>
          ))}
        </Card>
        <InvitationCard />
      </Columns>
    </ScrollScreen>
  );
}
