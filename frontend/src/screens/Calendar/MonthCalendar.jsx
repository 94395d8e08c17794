import { addDaysToKey, addMonthsToKey, isListedUnder } from '@barazda/core';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import { SOURCE_COLORS } from '../../constants/logColors';
import { COLORS, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import CalendarDay from './CalendarDay';

const MONDAY = 1;
const MONDAY_FIRST_WEEK = range(7).map((dayCount) => addDaysToKey('2024-01-01', dayCount));
const THEME = { calendarBackground: COLORS.card, weekVerticalMargin: 0 };
const MONTH_FORMAT = { year: 'numeric', month: 'long', timeZone: 'UTC' };

function WeekdayHeader() {
  const { formatWeekday } = useFormatters();
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {MONDAY_FIRST_WEEK.map((dayKey) => (
        <AppText key={dayKey} variant="caption" style={styles.centered}>
          {formatWeekday(dayKey)}
        </AppText>
      ))}
    </View>
  );
}

function createMarkedDates(eventsByDay, selectedDayKey, todayKey) {
  const dayKeys = [...eventsByDay.keys(), selectedDayKey, todayKey];
  return Object.fromEntries(
    dayKeys.map((dayKey) => {
      const events = eventsByDay.get(dayKey) ?? [];
      const sources = Object.keys(SOURCE_COLORS).filter((source) =>
        events.some((event) => isListedUnder(event, source)),
      );
      return [
        dayKey,
        { sources, isSelected: dayKey === selectedDayKey, isToday: dayKey === todayKey },
      ];
    }),
  );
}

/** The month of `dayKey`, with a dot for each source that has events on a day. */
export default function MonthCalendar({ dayKey, todayKey, eventsByDay, onSelectDay }) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const monthKey = dayKey.slice(0, 7);

  function stepMonth(monthCount) {
    const nextMonthKey = addMonthsToKey(monthKey, monthCount);
    onSelectDay(todayKey.startsWith(nextMonthKey) ? todayKey : `${nextMonthKey}-01`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => stepMonth(-1)}
        />
        <SectionTitle aria-live="polite" style={styles.centered}>
          {new Date(`${monthKey}-01T12:00:00Z`).toLocaleDateString(locale, MONTH_FORMAT)}
        </SectionTitle>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => stepMonth(1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('common.date')}>
        <Calendar
          key={monthKey}
          current={dayKey}
          firstDay={MONDAY}
          hideExtraDays
          disableMonthChange
          theme={THEME}
          style={styles.calendar}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          markedDates={createMarkedDates(eventsByDay, dayKey, todayKey)}
          onDayPress={({ dateString }) => onSelectDay(dateString)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { marginBottom: SPACING.small },
  centered: { flex: 1, textAlign: 'center' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
