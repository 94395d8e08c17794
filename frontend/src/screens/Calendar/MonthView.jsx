import { getDayKey } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import { SPACING } from '../../constants/theme';
import { useMonthEvents } from '../../hooks/calendar/useMonthEvents';
import EventList from './EventList';
import EventListNotice from './EventListNotice';
import MonthCalendar from './MonthCalendar';

export default function MonthView({ field, source, dayKey, onSelectDay, controls }) {
  const { t } = useTranslation();
  const { eventsByDay, ...state } = useMonthEvents(field, dayKey.slice(0, 7), source);
  const dayEvents = useMemo(() => [[dayKey, eventsByDay.get(dayKey) ?? []]], [dayKey, eventsByDay]);
  const todayKey = getDayKey(Date.now(), field.timeZone);
  const lastEventDayKey = field.lastEventAt ? getDayKey(field.lastEventAt, field.timeZone) : dayKey;

  const emptyDay =
    state.status === 'loading' ? (
      <LoadingState />
    ) : (
      <View style={styles.emptyDay}>
        <AppText variant="secondary">
          {t(source ? 'calendar.emptyFilteredDay' : 'calendar.emptyDay')}
        </AppText>
        {source || lastEventDayKey === dayKey ? null : (
          <Button
            isCompact
            variant="secondary"
            label={t('calendar.goToLastEvent')}
            onPress={() => onSelectDay(lastEventDayKey)}
          />
        )}
      </View>
    );

  return (
    <EventList
      field={field}
      eventsByDay={dayEvents}
      header={
        <>
          {controls}
          <EventListNotice {...state} />
          <MonthCalendar
            dayKey={dayKey}
            todayKey={todayKey}
            eventsByDay={eventsByDay}
            onSelectDay={onSelectDay}
          />
        </>
      }
      footer={eventsByDay.has(dayKey) || state.status === 'error' ? null : emptyDay}
    />
  );
}

const styles = StyleSheet.create({
  emptyDay: { alignItems: 'flex-start', gap: SPACING.medium },
});
