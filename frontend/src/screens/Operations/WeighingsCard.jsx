import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { formatWeighing, joinParts } from '../Records/eventPresentation';

/** A weighing is a harvest entry with a mass, so it is added and edited as one. */
export default function WeighingsCard({ field, operation: { entries, lastDayKey }, onNavigate }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasEntries = entries.length > 0;
  return (
    <Card title={t('operations.weighing.title')}>
      {hasEntries ? null : <AppText variant="secondary">{t('operations.weighing.hint')}</AppText>}
      {entries.map(({ id, harvest, occurredAt, createdByName, syncStatus }) => (
        <ListRow
          key={id}
          icon="scale-outline"
          title={formatWeighing(t, formatters, harvest)}
          subtitle={joinParts([formatters.formatDate(occurredAt, field.timeZone), createdByName])}
          onPress={() => onNavigate('EventDetail', { eventId: id })}
        >
          <SyncBadge syncStatus={syncStatus} />
        </ListRow>
      ))}
      {field.canEdit ? (
        <Button
          label={t(hasEntries ? 'operations.weighing.addAnother' : 'operations.weighing.add')}
          icon="add"
          variant="secondary"
          onPress={() => onNavigate('EntryEditor', { category: 'harvest', dayKey: lastDayKey })}
        />
      ) : null}
    </Card>
  );
}
