import { getCell, getEarliestHarvestDayKey } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { useFormatters } from '../../hooks/useFormatters';
import WeatherSummaryDetails from '../Weather/WeatherSummaryDetails';
import EntryContent from './EntryContent';
import EventIcon from './EventIcon';
import SyncFailurePanel from '../Sync/SyncFailurePanel';
import { getEventTitle } from './eventPresentation';

/** An event of any source in full. `cellIndex` is an entry's cell, or -1. */
export default function EventCard({ field, grid, event, cellIndex }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDay, formatNumber } = useFormatters();
  const { importSummary, weatherSummary } = event;
  const formatOccurredAt = weatherSummary ? formatDate : formatDateTime;
  const harvestDayKey = getEarliestHarvestDayKey(event, field.timeZone);

  function formatDataDays(periods) {
    const dayKeys = new Set([periods[0].firstDayKey, periods[periods.length - 1].lastDayKey]);
    return [...dayKeys].map((dayKey) => formatDay(dayKey)).join(' – ');
  }

  function getLinkName() {
    if (event.markerName) return event.markerName;
    if (cellIndex >= 0) return t('fieldView.cell.title', getCell(grid, cellIndex));
    return t(event.position ? 'records.link.outsideGrid' : 'records.link.types.field');
  }

  return (
    <Card>
      <ListRow
        icon={<EventIcon event={event} />}
        title={getEventTitle(t, event)}
        subtitle={formatOccurredAt(event.occurredAt, field.timeZone)}
        trailing={<SyncBadge syncStatus={event.syncStatus} />}
      />
      <SyncFailurePanel recordId={event.id} />
      {event.source === 'user' ? <EntryContent event={event} /> : null}
      {harvestDayKey ? (
        <DetailRow label={t('exports.columns.earliestHarvest')} value={formatDay(harvestDayKey)} />
      ) : null}
      {weatherSummary ? <WeatherSummaryDetails weatherSummary={weatherSummary} /> : null}
      {importSummary ? (
        <>
          <DetailRow label={t('records.event.file')} value={importSummary.fileName} />
          {(importSummary.source ? [] : ['rowsOk', 'rowsRejected']).map((key) => (
            <DetailRow
              key={key}
              label={t(`records.event.${key}`)}
              value={formatNumber(importSummary[key])}
            />
          ))}
          {importSummary.periods?.length > 0 ? (
            <DetailRow
              label={t('imports.detail.dataDays')}
              value={formatDataDays(importSummary.periods)}
            />
          ) : null}
        </>
      ) : null}
      <DetailRow label={t('records.event.field')} value={field.name} />
      {event.source === 'user' ? (
        <DetailRow label={t('records.link.label')} value={getLinkName()} />
      ) : null}
      {event.createdByName && !weatherSummary ? (
        <DetailRow label={t('records.event.author')} value={event.createdByName} />
      ) : null}
    </Card>
  );
}
