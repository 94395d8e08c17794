import { getDayKey } from '@barazda/core';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import { COLORS, SPACING } from '../../constants/theme';
import { useMonthEvents } from '../../hooks/calendar/useMonthEvents';
import withField from '../withField';
import HistoryView from './HistoryView';
import MonthView from './MonthView';
import SourceFilter from './SourceFilter';

const VIEW_ICONS = { month: 'calendar-outline', history: 'list-outline' };

function FieldMonthView({ field, ...viewProps }) {
  const month = useMonthEvents(field, viewProps.dayKey.slice(0, 7), viewProps.source);
  return (
    <MonthView
      month={month}
      timeZone={field.timeZone}
      lastEventAt={field.lastEventAt}
      {...viewProps}
    />
  );
}

function CalendarScreen({ field, canEdit, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('month');
  const [source, setSource] = useState();
  const [dayKey, setDayKey] = useState(() => getDayKey(Date.now(), field.timeZone));
  const isMonthView = view === 'month';

  // In the header, because a floating button covers the month's last days on a small phone.
  useLayoutEffect(() => {
    if (!canEdit) return undefined;
    const params = { fieldId: field.id, ...(isMonthView && { dayKey }) };
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          color={COLORS.header}
          style={styles.addButton}
          icon="add"
          label={t('records.editor.addTitle')}
          onPress={() => navigation.navigate('EntryEditor', params)}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, field.id, canEdit, isMonthView, dayKey, t]);

  const viewOptions = Object.entries(VIEW_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`calendar.views.${value}`),
  }));
  const controls = (
    <>
      <SegmentedControl
        label={t('calendar.view')}
        options={viewOptions}
        value={view}
        onChange={setView}
      />
      <SourceFilter value={source} onChange={setSource} />
    </>
  );

  return isMonthView ? (
    <FieldMonthView
      field={field}
      source={source}
      dayKey={dayKey}
      onSelectDay={setDayKey}
      controls={controls}
    />
  ) : (
    <HistoryView key={source} field={field} source={source} controls={controls} />
  );
}

export default withField(CalendarScreen);

const styles = StyleSheet.create({
  addButton: { marginHorizontal: SPACING.small, backgroundColor: COLORS.lime },
});
