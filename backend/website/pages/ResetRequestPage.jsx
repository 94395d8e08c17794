import { resetRequestSchema } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountForm from '../components/AccountForm.jsx';
import PageHeading from '../components/PageHeading.jsx';
import PageLink from '../components/PageLink.jsx';

export default function ResetRequestPage({ accounts }) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState(null);

  if (recipient) {
    return (
      <PageHeading
        isSuccess
        title={t('reset.doneTitle')}
        description={t('reset.sent', { email: recipient })}
      />
    );
  }

  return (
    <>
      <PageHeading title={t('reset.title')} description={t('reset.description')} />
      <AccountForm
        schema={resetRequestSchema}
        submitLabel={t('reset.submit')}
        onSubmit={({ email }) =>
          accounts.requestPasswordReset(email).then(() => setRecipient(email))
        }
      />
      <PageLink pageName="register">{t('reset.registerLink')}</PageLink>
    </>
  );
}
