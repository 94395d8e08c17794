import { min } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';
import { getLiveImports } from '../../services/imports/liveImports';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

/** A field's imports, newest first. One whose lease expired while parsing counts as failed. */
export function useImports(fieldId) {
  const { data, ...state } = useLiveValue(getLiveImports(useSession(), fieldId));
  const [nowMs, setNowMs] = useState(Date.now);

  const imports = useMemo(
    () =>
      (data ?? []).map((record) =>
        record.status === 'parsing' && record.leaseExpiresAt <= nowMs
          ? { ...record, status: 'failed' }
          : record,
      ),
    [data, nowMs],
  );

  const nextExpiryMs = min(imports, (record) =>
    record.status === 'parsing' ? record.leaseExpiresAt : undefined,
  );
  useEffect(() => {
    if (nextExpiryMs === undefined) return undefined;
    const timer = setTimeout(() => setNowMs(nextExpiryMs), nextExpiryMs - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiryMs]);

  return { ...state, imports };
}
