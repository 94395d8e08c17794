import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ScrollScreen from '../../components/ScrollScreen';
import { useBatchRecords } from '../../hooks/batches/useBatchRecords';
import UploadCard from '../Imports/UploadCard';
import BatchRecordRow from './BatchRecordRow';

export default function FarmUploadsScreen({ navigation }) {
  const { t } = useTranslation();
  const { records, error } = useBatchRecords();
  return (
    <ScrollScreen>
      <UploadCard
        title={t('batches.upload.title')}
        header={<AppText>{t('batches.upload.introduction')}</AppText>}
        onUploaded={(uploadId) => navigation.navigate('Batch', { uploadId })}
      />
      {error?.reason === 'offline' ? null : <ErrorBanner error={error} />}
      {records.length > 0 ? (
        <Card title={t('batches.history')}>
          {records.map((record) => (
            <BatchRecordRow key={record.id} record={record} />
          ))}
        </Card>
      ) : null}
    </ScrollScreen>
  );
}
