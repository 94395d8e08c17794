import { useEffect, useState } from 'react';
import { useImports } from './useImports';

/** The response of `importCsv` can arrive before the snapshot that holds the new import. */
const SNAPSHOT_TIMEOUT_MS = 4000;

/** One import of a field; `record` is undefined if it does not exist. */
export function useImport(fieldId, importId) {
  const { imports, status, error } = useImports(fieldId);
  const [isAwaitingSnapshot, setIsAwaitingSnapshot] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsAwaitingSnapshot(false), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  const record = imports.find(({ id }) => id === importId);
  const isLoading = !record && !error && (status === 'loading' || isAwaitingSnapshot);
  return { record, isLoading, error };
}
