import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

export default function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="construct-outline"
      tone="warning"
      title={t('recovery.title')}
      hint={t('recovery.hint')}
      actionLabel={t('recovery.action')}
      onAction={resetErrorBoundary}
    />
  );
}
