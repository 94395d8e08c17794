import { getDayKey } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FloatingAddButton from '../../components/FloatingAddButton';
import SegmentedControl from '../../components/SegmentedControl';
import withField from '../withField';
import HistoryView from './HistoryView';
import MonthView from './MonthView';
import SourceFilter from './SourceFilter';

const VIEW_ICONS = { month: 'calendar-outline', history: 'list-outline' };

function CalendarScreen({ field, navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('month');
  const [source, setSource] = useState();
  const [dayKey, setDayKey] = useState(() => getDayKey(Date.now(), field.timeZone));
  const isMonthView = view === 'month';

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
  const addEntry = () =>
    navigation.navigate('EntryEditor', { fieldId: field.id, ...(isMonthView && { dayKey }) });

  return (
    <View style={styles.screen}>
      {isMonthView ? (
        <MonthView
          field={field}
          source={source}
          dayKey={dayKey}
          onSelectDay={setDayKey}
          controls={controls}
        />
      ) : (
        <HistoryView key={source} field={field} source={source} controls={controls} />
      )}
      <FloatingAddButton label={t('records.editor.addTitle')} onPress={addEntry} />
    </View>
  );
}

export default withField(CalendarScreen);

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
