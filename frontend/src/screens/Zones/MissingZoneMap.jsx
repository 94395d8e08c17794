import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MissingRecord from '../../components/MissingRecord';

/** Shown in place of a zone map that `useZoneMaps`, with its `status` and `error`, does not list. */
export default function MissingZoneMap({ fieldId, status, error }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MissingRecord
      isLoading={status === 'loading'}
      error={error}
      icon="shapes-outline"
      title={t('zones.missing.title')}
      hint={t('zones.missing.hint')}
      actionLabel={t('zones.list.title')}
      onAction={() => navigation.popTo('Zones', { fieldId })}
    />
  );
}
