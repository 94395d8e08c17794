import { getFieldListSource } from '../../services/fields/fieldList';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

const NO_FIELDS = [];

/** The user's fields in no particular order; `fields` is empty unless `status` is 'ready'. */
export function useFields() {
  const { data, ...state } = useLiveValue(getFieldListSource(useSession()));
  return { fields: data ?? NO_FIELDS, ...state };
}
