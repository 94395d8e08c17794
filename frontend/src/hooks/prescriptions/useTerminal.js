import { PRESCRIPTION_FORMATS } from '@barazda/core';
import { useSyncExternalStore } from 'react';
import { createFileBackedStore } from '../../services/map/createFileBackedStore';
import { useSessionService } from '../useSession';

const createTerminalStore = (session) =>
  createFileBackedStore(session, 'settings/terminal.json', null);

/** `[exportFormat, setExportFormat]` of the user's terminal on this device; null until chosen. */
export function useTerminal() {
  const store = useSessionService(createTerminalStore);
  const { value } = useSyncExternalStore(store.subscribe, store.getState);
  // On a full device the choice still holds for this session.
  const setExportFormat = (exportFormat) => store.setValue(exportFormat).catch(() => {});
  return [PRESCRIPTION_FORMATS.includes(value) ? value : null, setExportFormat];
}
