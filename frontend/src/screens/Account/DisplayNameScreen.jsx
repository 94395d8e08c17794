import { displayNameSchema } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { useProfileActions } from '../../hooks/account/useProfileActions';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSession } from '../../hooks/useSession';

export default function DisplayNameScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { saveDisplayName } = useProfileActions();
  const { showToast } = useDialog();
  const form = useFormik({
    initialValues: { displayName: user.displayName === user.email ? '' : user.displayName },
    validationSchema: displayNameSchema,
    onSubmit: submitName,
  });
  const allowLeave = useDiscardGuard(form.dirty);

  async function submitName({ displayName }, { setStatus }) {
    setStatus(null);
    try {
      await saveDisplayName(displayName);
      showToast(t('displayName.saved'));
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setStatus(error);
    }
  }

  return (
    <ScrollScreen>
      <FormikProvider value={form}>
        <FormTextField
          name="displayName"
          label={t('displayName.label')}
          hint={t('displayName.hint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <ErrorBanner error={form.status} />
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </ScrollScreen>
  );
}
