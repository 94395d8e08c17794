import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';

export default function BatchRecordRow({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { id: uploadId, fileName, status, doneCount, jobCount, updatedAt, request } = record;
  const isDone = status === 'done';
  const params = {
    uploadId,
    fieldId: request.fieldId ?? undefined,
    kind: request.kind ?? undefined,
  };
  return (
    <ListRow
      icon={isDone ? 'cloud-done-outline' : 'hourglass-outline'}
      tone={isDone ? 'success' : 'warning'}
      title={fileName}
      subtitle={
        isDone
          ? `${t('batches.jobCount', { count: jobCount })} · ${formatDateTime(updatedAt)}`
          : t('batches.unfinished', { doneCount, jobCount })
      }
      onPress={() => navigation.navigate('Batch', params)}
    />
  );
}
