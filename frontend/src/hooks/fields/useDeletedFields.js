import { getDeletedFieldsSource } from '../../services/fields/deletedFields';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

const NO_FIELDS = [];

/** Like `useFields`, for the fields that the user has deleted. */
export function useDeletedFields({ isEnabled = true } = {}) {
  const session = useSession();
  const { data, ...state } = useLiveValue(isEnabled ? getDeletedFieldsSource(session) : null);
  return { fields: data ?? NO_FIELDS, ...state };
}
