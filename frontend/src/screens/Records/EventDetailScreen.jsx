import { findEntryCellIndex, getCell } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import ScrollScreen from '../../components/ScrollScreen';
import { SPACING } from '../../constants/theme';
import { useCalendarEvent } from '../../hooks/calendar/useCalendarEvents';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useDialog } from '../../hooks/useDialog';
import EventRound from '../Scouting/EventRound';
import withField from '../withField';
import EventCard from './EventCard';
import MissingEvent from './MissingEvent';

/** Field view's parameters for the data or the cell of an event, or null if it has neither. */
function getGridFocus({ source, importSummary }, grid, cellIndex) {
  if (importSummary)
    return {
      source: importSummary.source ?? source,
      metricKey: importSummary.metricKey,
      dayKey: importSummary.dayKey,
    };
  return cellIndex >= 0 ? { source: 'entries', cellId: getCell(grid, cellIndex).cellId } : null;
}

function EventDetailScreen({ field, grid, route, navigation }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { fieldId, eventId = '' } = route.params;
  const { event, isLoading, error } = useCalendarEvent(field, eventId);
  const { canModify, deleteEntry } = useRecordActions(field);
  const deletion = useMutation({
    mutationFn: () => deleteEntry(event),
    onSuccess: () => navigation.goBack(),
  });

  if (!event && !deletion.isIdle && !deletion.isError) return null;
  if (!event) return <MissingEvent isLoading={isLoading} error={error} />;

  const cellIndex = findEntryCellIndex(grid, event.position);
  const focus = getGridFocus(event, grid, cellIndex);

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('records.event.deleteTitle'),
      message: t('records.event.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = canModify(event) ? (
    <>
      <ErrorBanner error={deletion.error} />
      <View style={styles.actions}>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={confirmDelete}
          style={styles.action}
        />
        <Button
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EntryEditor', { fieldId, eventId })}
          style={styles.action}
        />
      </View>
    </>
  ) : null;

  return (
    <ScrollScreen footer={footer} tabIndex={0}>
      <EventCard field={field} grid={grid} event={event} cellIndex={cellIndex} />
      {event.source === 'user' ? <EventRound field={field} grid={grid} event={event} /> : null}
      {event.jobId ? (
        <Button
          variant="secondary"
          icon="albums-outline"
          label={t('jobs.showJob')}
          onPress={() => navigation.navigate('Job', { jobId: event.jobId })}
        />
      ) : null}
      {focus ? (
        <Button
          variant="secondary"
          icon="grid-outline"
          label={t('records.event.showOnGrid')}
          onPress={() => navigation.popTo('FieldView', { fieldId, ...focus })}
        />
      ) : null}
      {event.importSummary ? (
        <Button
          variant="text"
          label={t('records.event.importDetails')}
          onPress={() =>
            navigation.navigate('ImportDetail', { fieldId, importId: event.importSummary.importId })
          }
        />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(EventDetailScreen);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.small },
  action: { flexGrow: 1, flexShrink: 1 },
});
