import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormTextField from '../../components/FormTextField';
import { useAuth } from '../../hooks/account/useAuth';
import { useInvitationForm } from '../../hooks/members/useInvitationForm';
import VerificationNotice from '../Fields/VerificationNotice';
import AccessFields from './AccessFields';
import InvitationMessageSheet from './InvitationMessageSheet';

/** Proposes `field`, or without it all fields. */
export default function InvitationCard({ field }) {
  const { t } = useTranslation();
  const { user } = useAuth();
  const [invitedEmails, setInvitedEmails] = useState([]);
  const form = useInvitationForm({
    access: { hasAllFields: !field, fieldIds: field ? [field.id] : [] },
    onSaved: setInvitedEmails,
  });
  if (!user?.isEmailVerified) return <VerificationNotice />;
  return (
    <FormikProvider value={form.formik}>
      <Card title={t('members.invite.title')}>
        <FormTextField
          name="emails"
          label={t('members.invite.emails')}
          hint={t('members.invite.hint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          multiline
        />
        <AccessFields {...form} />
        <Button
          icon="person-add"
          label={t('members.invite.submit')}
          isLoading={form.formik.isSubmitting}
          onPress={form.formik.submitForm}
        />
      </Card>
      <InvitationMessageSheet emails={invitedEmails} onClose={() => setInvitedEmails([])} />
    </FormikProvider>
  );
}
