import { buildMetricCatalog } from '@barazda/core';
import { getLiveImports } from '../../services/imports/getLiveImports';
import { useLiveValue } from '../useLiveValue';
import { useSession } from '../useSession';

const NO_IMPORTS = [];

// Shared by all callers, so opening a sheet or a tab does not merge 200 manifests again.
const catalogsByImports = new WeakMap();

function getCatalog(imports, timeZone) {
  if (catalogsByImports.get(imports)?.timeZone !== timeZone) {
    catalogsByImports.set(imports, { timeZone, catalog: buildMetricCatalog(imports, timeZone) });
  }
  return catalogsByImports.get(imports).catalog;
}

/** The sensor and machine metrics of a field, most useful first. */
export function useMetricCatalog(field, { isEnabled = true } = {}) {
  const session = useSession();
  const { data, status, error } = useLiveValue(
    isEnabled ? getLiveImports(session, field.id) : null,
  );
  return { catalog: getCatalog(data ?? NO_IMPORTS, field.timeZone), status, error };
}
