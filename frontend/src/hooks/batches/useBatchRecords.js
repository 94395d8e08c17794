import { getLiveBatches } from '../../services/imports/liveImports';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** The user's latest batches, newest first. A batch has the id of its upload. */
export function useBatchRecords() {
  const { data, ...state } = useLiveValue(getLiveBatches(useSession()));
  return { records: data ?? [], ...state };
}
