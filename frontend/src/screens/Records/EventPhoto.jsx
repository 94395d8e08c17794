import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import LoadingState from '../../components/LoadingState';
import { useEventPhoto } from '../../hooks/records/useEventPhoto';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import PhotoView from './PhotoView';

export default function EventPhoto({ event, height }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: photoBase64, isFetching, error, refetch } = useEventPhoto(event);

  if (photoBase64) return <PhotoView photoBase64={photoBase64} height={height} />;
  if (isFetching) return <LoadingState label={t('records.photo.loading')} />;
  if (!error)
    return <Banner tone="neutral" icon="image-outline" message={t('records.photo.missing')} />;
  return (
    <Banner
      tone="warning"
      icon="image-outline"
      title={t('records.photo.notLoaded')}
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  );
}
