import { applyQueueItem, computeInteriorPoint, parseSeasonId } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import SyncBadge from '../../components/sync/SyncBadge';
import { useFields } from '../../hooks/fields/useFields';
import { useRecords } from '../../hooks/records/useRecords';
import { useFormatters } from '../../hooks/useFormatters';
import PrescriptionDetails from '../Prescriptions/PrescriptionDetails';
import EntryContent from '../Records/EntryContent';
import { getEventIcon, getEventTitle } from '../Records/eventPresentation';
import PriceDetails from '../Results/PriceDetails';
import SeasonDetails from '../Seasons/SeasonDetails';
import QueueItemActions from './QueueItemActions';
import QueueItemNotice from './QueueItemNotice';

const formatPosition = ([lon, lat]) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

function getRecordTitle(t, collectionName, record) {
  if (record.category) return getEventTitle(t, record);
  if (record.crop) return t('seasons.title', { crop: record.crop, ...parseSeasonId(record.id) });
  return record.name ?? t(`sync.recordTitles.${collectionName}`);
}

function getRecordIcon(record) {
  if (record.category) return getEventIcon(record);
  if (record.crop) return 'leaf-outline';
  return record.geometry ? 'location-outline' : 'document-text-outline';
}

/** Shows a record of any type by the keys that it has. */
function RecordContent({ record, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const position = record.geometry ? computeInteriorPoint(record.geometry) : record.position;
  return (
    <>
      {record.note ? <AppText selectable>{record.note}</AppText> : null}
      <EntryContent event={record} />
      <SeasonDetails season={record} />
      <PriceDetails record={record} />
      <PrescriptionDetails record={record} />
      <DetailRow
        label={t('records.editor.occurredAt')}
        value={formatDateTime(record.occurredAt ?? record.updatedAt, timeZone)}
      />
      {position ? (
        <DetailRow label={t('sync.unsynced.coordinates')} value={formatPosition(position)} />
      ) : null}
    </>
  );
}

/** The version that a superseded item would change, if the device has it. */
function CurrentVersion({ item: { collectionName, record, field, photoPath } }) {
  const { t } = useTranslation();
  const { records } = useRecords({ collectionName, fieldId: record.fieldId, serverSource: null });
  const { seasonRecords = [] } = useFields().fields.find(({ id }) => id === record.fieldId) ?? {};
  const current = [...records, ...seasonRecords].find(({ id }) => id === record.id);
  if (!current || current.deleted) return null;
  const isSamePhoto = !photoPath && current.photoUrl === record.photoUrl;
  return (
    <>
      <SectionTitle>
        {t('sync.unsynced.currentVersion', { name: getRecordTitle(t, collectionName, current) })}
      </SectionTitle>
      <RecordContent
        record={isSamePhoto ? { ...current, photoUrl: null } : current}
        timeZone={field.timeZone}
      />
    </>
  );
}

/** A queue item in full, from the item alone: its field may no longer be accessible. */
export default function UnsyncedRecordCard({ item }) {
  const { t } = useTranslation();
  const { field, status } = item;
  const isSuperseded = status === 'superseded';
  const { record } = isSuperseded ? item : applyQueueItem(item);
  const name = getRecordTitle(t, item.collectionName, record);

  return (
    <Card>
      <ListRow
        icon={getRecordIcon(record)}
        title={record.deleted ? t('sync.unsynced.deletion', { name }) : name}
        subtitle={field.name}
        trailing={<SyncBadge syncStatus={item.displayStatus} />}
      />
      {status === 'pending' ? null : <QueueItemNotice item={item} />}
      {isSuperseded ? (
        <SectionTitle>
          {t(`sync.unsynced.keptVersion.${item.displayStatus}`, { name })}
        </SectionTitle>
      ) : null}
      <RecordContent record={{ ...record, queueItemId: item.id }} timeZone={field.timeZone} />
      {isSuperseded ? <CurrentVersion item={item} /> : null}
      {status === 'pending' ? null : <QueueItemActions item={item} />}
    </Card>
  );
}
