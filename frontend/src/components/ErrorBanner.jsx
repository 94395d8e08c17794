import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { getErrorReason } from '../utils/errorReason';
import Banner from './Banner';

const OFFLINE_REASONS = ['offline', 'recordsNotOnDevice'];
const OFFLINE_PROPS = { tone: 'warning', icon: 'cloud-offline' };

/** Renders nothing without an `error`. */
export default function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={style}
      {...(OFFLINE_REASONS.includes(getErrorReason(error)) && OFFLINE_PROPS)}
    />
  );
}
