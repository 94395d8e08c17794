import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import { useEvent } from '../../hooks/records/useEvent';
import withField from '../withField';
import EntryForm from './EntryForm';
import MissingEvent from './MissingEvent';

function EntryEditorScreen({ field, grid, route: { params }, navigation }) {
  const { t } = useTranslation();
  const { event: liveEvent, isLoading } = useEvent(field.id, params.eventId);

  // If someone deletes the event meanwhile, the form keeps its text and saving restores the event.
  const [event, setEvent] = useState(liveEvent);
  if (liveEvent && liveEvent.updatedAt !== event?.updatedAt) setEvent(liveEvent);

  useLayoutEffect(() => {
    if (params.eventId) navigation.setOptions({ title: t('records.editor.editTitle') });
  }, [navigation, params.eventId, t]);

  if (params.eventId && !event) return isLoading ? <LoadingState /> : <MissingEvent />;
  return <EntryForm field={field} grid={grid} event={event} params={params} />;
}

export default withField(EntryEditorScreen, { isKeptAfterAccessLoss: true });
