import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import TreatmentDetails from '../Jobs/TreatmentDetails';
import EventPhoto from './EventPhoto';
import { formatWeighing } from './eventPresentation';

/** Everything the author entered. It needs no access to the entry's field. */
export default function EntryContent({ event }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <>
      {event.text ? <AppText selectable>{event.text}</AppText> : null}
      {event.treatment ? <TreatmentDetails treatment={event.treatment} /> : null}
      {event.harvest ? (
        <DetailRow
          label={t('operations.weighing.mass')}
          value={formatWeighing(t, formatters, event.harvest)}
        />
      ) : null}
      {event.photoUrl ? <EventPhoto event={event} /> : null}
    </>
  );
}
