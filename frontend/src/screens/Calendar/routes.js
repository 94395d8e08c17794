import CalendarScreen from './CalendarScreen';
import FarmCalendarScreen from './FarmCalendarScreen';

export default [
  { name: 'Calendar', component: CalendarScreen, titleKey: 'calendar.title' },
  { name: 'FarmCalendar', component: FarmCalendarScreen, titleKey: 'today.calendar' },
];
