import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Why a failed or superseded item is not on the server. */
export default function QueueItemNotice({
  item: { status, failureReason, edits, isPhotoReadOnly },
  ...bannerProps
}) {
  const { t } = useTranslation();
  const keyLabels = edits
    .flatMap(({ changes }) => Object.keys(changes))
    .filter((key) => key !== 'deleted' || failureReason !== 'recordReplaced')
    .map((key) => t(`sync.keys.${key.split('.')[0]}`, { defaultValue: '' }));
  const reason = t([`sync.reasons.${failureReason}`, 'errors.recordInvalid'], {
    keys: [...new Set(keyLabels)].filter(Boolean).join(', '),
  });
  const message = isPhotoReadOnly ? `${reason} ${t('sync.unsynced.photoReadOnly')}` : reason;
  return (
    <Banner tone={status === 'failed' ? 'error' : 'warning'} message={message} {...bannerProps} />
  );
}
