import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EventRow from '../Records/EventRow';
import { joinParts } from '../Records/eventPresentation';

/** Marks a weather day whose values are not the record of a whole day. */
const getWeatherNote = (t, { isComplete, period = 'past' }) =>
  joinParts([
    period !== 'past' && t(`weather.periods.${period}`),
    !isComplete && t('weather.partOfDay'),
  ]);

/** An `EventRow` that opens the event's detail. */
export default function CalendarEventRow({ event, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      subtitle={event.weatherSummary && getWeatherNote(t, event.weatherSummary)}
      onPress={() =>
        navigation.navigate('EventDetail', { fieldId: event.fieldId, eventId: event.id })
      }
      {...rowProps}
    />
  );
}
