import { deleteField, saveField } from '../../services/fields/fieldActions';
import { useSession } from '../useSession';
import { useConfirmedDeletion } from './useConfirmedDeletion';

export function useFieldActions() {
  const session = useSession();
  return {
    saveField: (request) => saveField(session, request),
    confirmAndDeleteField: useConfirmedDeletion('fields.delete', ({ id }) =>
      deleteField(session, id),
    ),
  };
}
