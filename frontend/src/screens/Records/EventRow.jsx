import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import EventIcon from './EventIcon';
import { getEventSummary, getEventTitle, joinParts } from './eventPresentation';

export default function EventRow({ event, timeZone, hasDate = false, ...rowProps }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const summary = getEventSummary(t, formatters, event);
  const formatTime = hasDate ? formatters.formatDateTime : formatters.formatTime;

  return (
    <ListRow icon={<EventIcon event={event} />} title={getEventTitle(t, event)} {...rowProps}>
      {summary ? <AppText numberOfLines={2}>{summary}</AppText> : null}
      {event.source === 'weather' ? null : (
        <View style={styles.footer}>
          <AppText variant="caption" numberOfLines={1} style={styles.caption}>
            {joinParts([formatTime(event.occurredAt, timeZone), event.createdByName])}
          </AppText>
          {event.photoUrl ? (
            <Badge tone="neutral" icon="image-outline" label={t('records.photo.label')} />
          ) : null}
          <SyncBadge syncStatus={event.syncStatus} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
    marginTop: 2,
  },
  caption: { flexShrink: 1 },
});
