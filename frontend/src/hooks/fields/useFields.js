import { createFarmSource } from '../../services/seasons/createFarmSource';
import { useLiveValue } from '../useLiveValue';
import { useSessionService } from '../useSession';

const NO_FIELDS = [];

/** The user's fields with their seasons, unordered; `fields` is empty unless `status` is 'ready'. */
export function useFields() {
  const { data, ...state } = useLiveValue(useSessionService(createFarmSource));
  return { fields: data ?? NO_FIELDS, ...state };
}
