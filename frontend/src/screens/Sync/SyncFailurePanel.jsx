import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordQueue } from '../../hooks/sync/useRecordQueue';
import QueueItemActions from './QueueItemActions';
import QueueItemNotice from './QueueItemNotice';

/** The notices of a record's refused and superseded writes. Renders nothing if it has none. */
export default function SyncFailurePanel({ recordId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRecordQueue().items.filter(({ record }) => record.id === recordId);
  const failedItem = items.find(({ status }) => status === 'failed');
  const supersededItem = items.find(({ status }) => status === 'superseded');

  return (
    <>
      {failedItem ? <QueueItemNotice item={failedItem} /> : null}
      {failedItem ? <QueueItemActions item={failedItem} /> : null}
      {supersededItem ? (
        <QueueItemNotice
          item={supersededItem}
          actionLabel={t(`sync.unsynced.showVersion.${supersededItem.displayStatus}`)}
          onAction={() => navigation.navigate('UnsyncedRecords')}
        />
      ) : null}
    </>
  );
}
