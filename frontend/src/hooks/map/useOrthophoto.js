import { listDatasets, selectLatestOrthophotos } from '@barazda/core';
import { useMemo } from 'react';
import { getLiveImports } from '../../services/imports/liveImports';
import { createOrthophotoLoaders } from '../../services/map/createOrthophotoLoaders';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** `{ loader, timeMs }` of all the files of a field's latest flight, or null if it has none. */
export function useOrthophoto(fieldId) {
  const session = useSession();
  const { data: imports } = useLiveValue(fieldId ? getLiveImports(session, fieldId) : null);
  return useMemo(() => {
    const datasets = selectLatestOrthophotos(listDatasets(imports ?? [])).reverse();
    if (datasets.length === 0) return null;
    const loader = session.getService(createOrthophotoLoaders).getLoader(fieldId, datasets);
    return { loader, timeMs: datasets[0].firstMs };
  }, [session, fieldId, imports]);
}
