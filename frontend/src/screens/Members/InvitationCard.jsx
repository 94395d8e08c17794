import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ProgressBar from '../../components/ProgressBar';
import { useInvitationForm } from '../../hooks/members/useInvitationForm';
import OtherFieldsPicker from './OtherFieldsPicker';

export default function InvitationCard({ field }) {
  const { t } = useTranslation();
  const { formik, progress, error } = useInvitationForm(field.id);
  const { otherFieldIds } = formik.values;
  return (
    <FormikProvider value={formik}>
      <Card title={t('members.invite.title')}>
        <AppText variant="secondary">{t('members.invite.rights')}</AppText>
        <FormTextField
          name="email"
          label={t('members.invite.email')}
          hint={t('members.invite.hint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <ErrorBanner error={error} />
        <OtherFieldsPicker
          field={field}
          selectedIds={otherFieldIds}
          onChange={(fieldIds) => formik.setFieldValue('otherFieldIds', fieldIds)}
        />
        {formik.isSubmitting && otherFieldIds.length > 0 ? (
          <ProgressBar label={t('members.invite.progress')} progress={progress} />
        ) : null}
        <Button
          icon="person-add"
          label={t('members.invite.submit', { count: otherFieldIds.length + 1 })}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </Card>
    </FormikProvider>
  );
}
