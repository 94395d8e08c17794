import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useInvitationForm } from '../../hooks/members/useInvitationForm';
import { useOwnFields, usePersonRemoval, useTeam } from '../../hooks/members/useTeam';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import FarmLoader from '../Fields/FarmLoader';
import AccessFields from './AccessFields';
import { ROLE_APPEARANCES } from './RoleBadges';

function PersonForm({ person, onDone }) {
  const { t } = useTranslation();
  const { email, displayName } = person;
  const ownFieldIds = useOwnFields().map(({ id }) => id);
  const fieldIds = ownFieldIds.filter((id) => person.fieldIds.includes(id));
  const hasAllFields = person.hasFutureFields && fieldIds.length === ownFieldIds.length;
  const form = useInvitationForm({ person, access: { hasAllFields, fieldIds }, onSaved: onDone });
  const confirmAndRemove = usePersonRemoval();
  const { dirty, isSubmitting, submitForm } = form.formik;

  async function removePerson() {
    if (!(await confirmAndRemove({ email, name: displayName }))) return;
    form.allowLeave();
    onDone();
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!dirty}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <ListRow
          {...ROLE_APPEARANCES[person.role]}
          title={displayName}
          subtitle={displayName === email ? null : email}
        />
        <AccessFields {...form} />
      </Card>
      <Button
        variant="danger"
        icon="person-remove"
        label={t('team.remove.action')}
        onPress={removePerson}
      />
    </ScrollScreen>
  );
}

export default function TeamPersonScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { people, isLoading, error } = useTeam();
  const person = people.find(({ email }) => email === route.params?.email);
  const showTeam = () => navigation.popTo('Team');
  if (isLoading) return <LoadingState />;
  if (person)
    return (
      <FarmLoader>
        {() => <PersonForm key={JSON.stringify(person)} person={person} onDone={showTeam} />}
      </FarmLoader>
    );
  return (
    <EmptyState
      icon="people-outline"
      title={error ? getErrorMessage(error) : t('team.missing')}
      actionLabel={t('team.title')}
      onAction={showTeam}
    />
  );
}
