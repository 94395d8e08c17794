import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';

export default function MissingEvent() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash-outline"
      tone="neutral"
      title={t('records.event.missingTitle')}
      hint={t('records.event.missingHint')}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}
