import { useMutation } from '@tanstack/react-query';
import { importDataFile } from '../../services/imports/dataFiles';
import { useSession } from '../useSession';

export function useDataFileImport() {
  const session = useSession();
  return useMutation({ mutationFn: (request) => importDataFile(session, request) });
}
