import { doesGeometryTouchCell, findEntryCellIndex } from '@barazda/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import SectionTitle from '../../components/SectionTitle';
import { SPACING } from '../../constants/theme';
import { useLocatedEntries } from '../../hooks/records/useLocatedEntries';
import { useMarkers } from '../../hooks/markers/useMarkers';
import EventRow from './EventRow';

const PAGE_SIZE = 10;

/** The entries of `markerId`, or else those in a cell and those of the markers that touch it. */
export default function CellEntriesSection({ field, grid, cellIndex, markerId, onNavigate }) {
  const { t } = useTranslation();
  const { entries, status, error } = useLocatedEntries(field.id);
  const { markers } = useMarkers(field.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const cellEntries = useMemo(() => {
    if (markerId) return entries.filter((entry) => entry.markerId === markerId);
    const cellMarkers = markers.filter(({ geometry }) =>
      doesGeometryTouchCell(grid, cellIndex, geometry),
    );
    return entries.filter(
      (entry) =>
        cellMarkers.some(({ id }) => id === entry.markerId) ||
        findEntryCellIndex(grid, entry.position) === cellIndex,
    );
  }, [entries, markers, grid, cellIndex, markerId]);
  const emptyKey = markerId ? 'records.cell.emptyMarker' : 'records.cell.empty';

  return (
    <View style={styles.section}>
      <SectionTitle>{t('records.sources.user')}</SectionTitle>
      {status === 'error' ? <ErrorBanner error={error} /> : null}
      {status !== 'error' && cellEntries.length === 0 ? (
        <AppText variant="secondary">
          {t(status === 'loading' ? 'common.loading' : emptyKey)}
        </AppText>
      ) : null}
      {cellEntries.slice(0, visibleCount).map((event) => (
        <EventRow
          key={event.id}
          hasDate
          event={event}
          timeZone={field.timeZone}
          onPress={() => onNavigate('EventDetail', { fieldId: field.id, eventId: event.id })}
        />
      ))}
      {cellEntries.length > visibleCount ? (
        <Button
          isCompact
          variant="text"
          label={t('records.cell.showOlder', { remainingCount: cellEntries.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.medium },
});
