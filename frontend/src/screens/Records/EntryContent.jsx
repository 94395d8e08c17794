import AppText from '../../components/AppText';
import TreatmentDetails from './TreatmentDetails';
import EventPhoto from './EventPhoto';

/** Everything the author entered. It needs no access to the entry's field. */
export default function EntryContent({ event }) {
  return (
    <>
      {event.text ? <AppText selectable>{event.text}</AppText> : null}
      {event.treatment ? <TreatmentDetails treatment={event.treatment} /> : null}
      {event.photoUrl ? <EventPhoto event={event} /> : null}
    </>
  );
}
