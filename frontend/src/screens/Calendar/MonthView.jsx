import { getDayKey } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import { SPACING } from '../../constants/theme';
import EventList from './EventList';
import EventListNotice from './EventListNotice';
import MonthCalendar from './MonthCalendar';

/** The month of `dayKey` and that day's events. `month` is as `useMonthEvents` returns it. */
export default function MonthView({
  month,
  timeZone,
  lastEventAt,
  source,
  dayKey,
  onSelectDay,
  controls,
  renderRow,
}) {
  const { t } = useTranslation();
  const { eventsByDay, ...state } = month;
  const dayEvents = useMemo(() => [[dayKey, eventsByDay.get(dayKey) ?? []]], [dayKey, eventsByDay]);
  const todayKey = getDayKey(Date.now(), timeZone);
  const lastEventDayKey = lastEventAt ? getDayKey(lastEventAt, timeZone) : dayKey;

  function renderFooter() {
    const events = eventsByDay.get(dayKey) ?? [];
    // Nearly every day has weather, which must not take away the shortcut to the last event.
    if (state.status === 'error' || events.some((event) => event.source !== 'weather')) return null;
    if (state.status === 'loading') return <LoadingState />;

    const { status, isRefreshing } = state.weatherState ?? {};
    const expectsWeather = dayKey <= todayKey && (!source || source === 'weather');
    return (
      <View style={styles.emptyDay}>
        {events.length > 0 ? null : (
          <AppText variant="secondary">
            {expectsWeather && (status === 'loading' || isRefreshing)
              ? t('weather.loading')
              : t(source ? 'calendar.emptyFilteredDay' : 'calendar.emptyDay')}
          </AppText>
        )}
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
  }

  return (
    <EventList
      timeZone={timeZone}
      renderRow={renderRow}
      eventsByDay={dayEvents}
      header={
        <>
          {controls}
          <EventListNotice source={source} {...state} />
          <MonthCalendar
            dayKey={dayKey}
            todayKey={todayKey}
            eventsByDay={eventsByDay}
            onSelectDay={onSelectDay}
          />
        </>
      }
      footer={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  emptyDay: { alignItems: 'flex-start', gap: SPACING.medium },
});
