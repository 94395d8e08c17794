import { useTranslation } from 'react-i18next';
import ErrorAlert from '../components/ErrorAlert.jsx';
import PageHeading from '../components/PageHeading.jsx';
import { useActionCode } from '../useActionCode.js';

export default function VerificationPage({ accounts, actionCode }) {
  const { t } = useTranslation();
  const { isPending, error } = useActionCode(accounts.verifyEmail, actionCode);

  if (isPending) return <PageHeading title={t('checkingLink')} />;
  if (error) {
    return (
      <>
        <PageHeading title={t('verify.title')} />
        <ErrorAlert error={error} />
        <p>{t('verify.failureHint')}</p>
      </>
    );
  }
  return <PageHeading isSuccess title={t('verify.doneTitle')} description={t('verify.done')} />;
}
