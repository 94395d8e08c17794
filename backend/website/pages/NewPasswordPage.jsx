import { newPasswordSchema } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountForm from '../components/AccountForm.jsx';
import ErrorAlert from '../components/ErrorAlert.jsx';
import PageHeading from '../components/PageHeading.jsx';
import PageLink from '../components/PageLink.jsx';
import { useActionCode } from '../useActionCode.js';

export default function NewPasswordPage({ accounts, actionCode }) {
  const { t } = useTranslation();
  const { isPending, error, result: email } = useActionCode(accounts.getResetEmail, actionCode);
  const [isSaved, setIsSaved] = useState(false);

  if (isPending) return <PageHeading title={t('checkingLink')} />;
  if (isSaved) {
    return (
      <PageHeading
        isSuccess
        title={t('newPassword.doneTitle')}
        description={t('newPassword.done')}
      />
    );
  }
  if (error) {
    return (
      <>
        <PageHeading title={t('newPassword.title')} />
        <ErrorAlert error={error} />
        <PageLink pageName="reset">{t('newPassword.resetLink')}</PageLink>
      </>
    );
  }

  return (
    <>
      <PageHeading
        title={t('newPassword.title')}
        description={t('newPassword.description', { email })}
      />
      <AccountForm
        schema={newPasswordSchema}
        submitLabel={t('newPassword.submit')}
        onSubmit={({ password }) =>
          accounts.resetPassword(actionCode, password).then(() => setIsSaved(true))
        }
      />
    </>
  );
}
