import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

export default function NoCellDataState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="grid-outline"
      tone="warning"
      title={t('analysis.noCellData.title')}
      hint={t('analysis.noCellData.hint')}
    />
  );
}
