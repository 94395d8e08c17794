import { getDayKey } from '@barazda/core';
import { max } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFarmMonthEvents } from '../../hooks/today/useFarmMonthEvents';
import { useCurrentTime } from '../../hooks/weather/useCurrentTime';
import PlanRow from '../Today/PlanRow';
import { getFarmRowProps } from '../Today/farmRows';
import withFields from '../Today/withFields';
import CalendarEventRow from './CalendarEventRow';
import MonthView from './MonthView';
import SourceFilter from './SourceFilter';

function FarmCalendarScreen({ fields, navigation }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(true);
  const { timeZone } = fields[0];
  const [source, setSource] = useState();
  const [dayKey, setDayKey] = useState(getDayKey(nowMs, timeZone));
  const month = useFarmMonthEvents(fields, dayKey.slice(0, 7), source);

  function renderRow({ event, style }) {
    const isPlan = event.source === 'plan';
    const rowProps = { style, ...getFarmRowProps(t, event, month.fieldsById) };
    if (isPlan || event.fieldIds.length > 1) {
      rowProps.onPress = () => navigation.navigate('Job', { jobId: event.jobId });
    }
    return isPlan ? (
      <PlanRow plan={event} nowMs={nowMs} {...rowProps} />
    ) : (
      <CalendarEventRow event={event} {...rowProps} />
    );
  }

  return (
    <MonthView
      month={month}
      timeZone={timeZone}
      lastEventAt={max(fields, (field) => field.lastEventAt)}
      source={source}
      dayKey={dayKey}
      onSelectDay={setDayKey}
      controls={<SourceFilter lastSource="plan" value={source} onChange={setSource} />}
      renderRow={renderRow}
    />
  );
}

export default withFields(FarmCalendarScreen);
