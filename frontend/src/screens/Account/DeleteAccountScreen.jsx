import { passwordConfirmationSchema } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useExportableFields } from '../../hooks/fields/useExportableFields';
import DeletionEffectsCard from './DeletionEffectsCard';

const EXPORT_PARAMS = { exportType: 'everything', scope: 'account' };

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { fields, status } = useExportableFields(EXPORT_PARAMS);
  const { confirmAndDeleteAccount, isPending, error } = useAccountDeletion();
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: passwordConfirmationSchema,
    onSubmit: ({ password }) => confirmAndDeleteAccount(password),
  });
  const hasNothingToExport = status === 'ready' && fields.length === 0;

  return (
    <ScrollScreen>
      <DeletionEffectsCard fields={fields} />
      {hasNothingToExport ? null : (
        <Card>
          <AppText variant="secondary">{t('account.exportHint')}</AppText>
          <Button
            label={t('account.export')}
            icon="download-outline"
            variant="secondary"
            isDisabled={isPending}
            onPress={() => navigation.navigate('Export', EXPORT_PARAMS)}
          />
        </Card>
      )}
      <FormikProvider value={form}>
        <FormTextField
          name="password"
          label={t('account.password')}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormikProvider>
      <ErrorBanner error={error} />
      <Button
        label={t('account.submit')}
        variant="danger"
        isLoading={isPending}
        onPress={form.submitForm}
      />
    </ScrollScreen>
  );
}
