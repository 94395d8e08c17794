import { registrationSchema } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountForm from '../components/AccountForm.jsx';
import PageHeading from '../components/PageHeading.jsx';
import PageLink from '../components/PageLink.jsx';

export default function RegistrationPage({ accounts }) {
  const { t } = useTranslation();
  const [registeredEmail, setRegisteredEmail] = useState(null);
  const [isResent, setIsResent] = useState(false);

  if (registeredEmail) {
    return (
      <>
        <PageHeading
          isSuccess
          title={t('register.doneTitle')}
          description={t(isResent ? 'register.resent' : 'register.sent', {
            email: registeredEmail,
          })}
        />
        <ol>
          <li>{t('register.verifyStep')}</li>
          <li>{t('register.signInStep')}</li>
        </ol>
        <AccountForm
          isSecondary
          submitLabel={t('register.resend')}
          onSubmit={() => accounts.sendVerification().then(() => setIsResent(true))}
        />
      </>
    );
  }

  return (
    <>
      <PageHeading title={t('register.title')} description={t('register.description')} />
      <AccountForm
        schema={registrationSchema}
        submitLabel={t('register.submit')}
        onSubmit={(values) =>
          accounts.register(values).then(() => setRegisteredEmail(values.email))
        }
      />
      <PageLink pageName="reset">{t('register.resetLink')}</PageLink>
    </>
  );
}
