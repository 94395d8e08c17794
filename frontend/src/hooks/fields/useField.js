import { getFieldGrid } from '../../services/fields/fieldList';
import { useIsOnline } from '../useIsOnline';
import { useFields } from './useFields';

/** `status` is 'loading', 'ready', 'missing' (deleted, or no longer shared) or 'error'. */
export function useField(fieldId) {
  const { fields, status, isFromCache, error } = useFields();
  const isOnline = useIsOnline();
  const field = fields.find(({ id }) => id === fieldId);
  if (field) {
    const isOwner = field.role === 'owner';
    return { field, grid: getFieldGrid(field), isOwner, status: 'ready', error: null };
  }
  const unlistedStatus = isFromCache && isOnline ? 'loading' : 'missing';
  return {
    field: null,
    grid: null,
    isOwner: false,
    status: status === 'ready' ? unlistedStatus : status,
    error,
  };
}
