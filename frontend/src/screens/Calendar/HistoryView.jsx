import { groupEventsByDay } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import { useEventHistory } from '../../hooks/calendar/useEventHistory';
import EventList from './EventList';
import EventListNotice from './EventListNotice';

export default function HistoryView({ field, source, controls }) {
  const { t } = useTranslation();
  const { events, hasNextPage, nextPageError, loadNextPage, ...state } = useEventHistory(
    field,
    source,
  );
  const eventsByDay = useMemo(
    () => groupEventsByDay(events, field.timeZone),
    [events, field.timeZone],
  );

  function renderFooter() {
    if (nextPageError) return <ErrorBanner error={nextPageError} onRetry={loadNextPage} />;
    if (state.status === 'loading' || hasNextPage) return <LoadingState />;
    if (state.status === 'error' || events.length > 0) return null;
    if (source === 'weather' && state.weatherState.status === 'loading') return <LoadingState />;
    const hint = field.canEdit && t(`calendar.emptyHints.${source ?? 'user'}`);
    return <EmptyState icon="calendar-outline" title={t('calendar.emptyTitle')} hint={hint} />;
  }

  return (
    <EventList
      timeZone={field.timeZone}
      eventsByDay={eventsByDay}
      header={
        <>
          {controls}
          <EventListNotice source={source} {...state} />
        </>
      }
      footer={renderFooter()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}
