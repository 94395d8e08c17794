import { computeCentroid } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { useFormatters } from '../../hooks/useFormatters';
import EntryContent from '../Records/EntryContent';
import SyncFailurePanel from './SyncFailurePanel';
import { getEventIcon, getEventTitle } from '../Records/eventPresentation';

const formatPosition = ([lon, lat]) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** A queue item in full, from the item alone: its field may no longer be accessible. */
export default function UnsyncedRecordCard({ item: { collectionName, record, field, status } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isMarker = collectionName === 'markers';
  const position = isMarker ? computeCentroid(record.geometry) : record.position;
  const name = isMarker ? record.name : getEventTitle(t, record);

  return (
    <Card>
      <ListRow
        icon={isMarker ? 'location-outline' : getEventIcon(record)}
        title={record.deleted ? t('sync.unsynced.deletion', { name }) : name}
        subtitle={field.name}
        trailing={<SyncBadge syncStatus={status} />}
      />
      {record.note ? <AppText selectable>{record.note}</AppText> : null}
      <EntryContent event={record} />
      <DetailRow
        label={t('records.editor.occurredAt')}
        value={formatDateTime(record.occurredAt ?? record.updatedAt, field.timeZone)}
      />
      {position ? (
        <DetailRow label={t('sync.unsynced.coordinates')} value={formatPosition(position)} />
      ) : null}
      <SyncFailurePanel recordId={record.id} />
    </Card>
  );
}
