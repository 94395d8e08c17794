import { deleteField } from '../../services/fields/fieldActions';
import { useSession } from '../useSession';
import { useConfirmedDeletion } from './useConfirmedDeletion';

export function useFieldActions() {
  const session = useSession();
  return {
    confirmAndDeleteField: useConfirmedDeletion('fields.delete', ({ id }) =>
      deleteField(session, id),
    ),
  };
}
