import CalendarScreen from './CalendarScreen';

export default [{ name: 'Calendar', component: CalendarScreen, titleKey: 'calendar.title' }];
