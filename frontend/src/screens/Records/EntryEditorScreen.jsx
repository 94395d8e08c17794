import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import { useRestoredDraft } from '../../hooks/records/useEntryDraft';
import { useEvent } from '../../hooks/records/useEvent';
import withField from '../withField';
import EntryForm from './EntryForm';
import MissingEvent from './MissingEvent';

function EntryEditorScreen({ field, grid, route: { params }, navigation }) {
  const { t } = useTranslation();
  const { event, isLoading, error } = useEvent(field.id, params.eventId);
  const { draft, reloadDraft } = useRestoredDraft(params);

  // The form compares its values with the version it opened on, and outlives a deletion.
  const [openedEvent, setOpenedEvent] = useState(event);
  if (event && !openedEvent) setOpenedEvent(event);
  const base = draft?.base ?? openedEvent;

  useLayoutEffect(() => {
    if (params.eventId) navigation.setOptions({ title: t('records.editor.editTitle') });
  }, [navigation, params.eventId, t]);

  if (draft === undefined) return <LoadingState />;
  if (params.eventId && !base) return <MissingEvent isLoading={isLoading} error={error} />;
  return (
    <EntryForm
      key={draft ? 'restored' : 'new'}
      field={field}
      grid={grid}
      base={base}
      draft={draft}
      params={params}
      onDraftDiscarded={reloadDraft}
    />
  );
}

export default withField(EntryEditorScreen, { isEditor: true });
