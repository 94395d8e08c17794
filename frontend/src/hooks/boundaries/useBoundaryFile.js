import { useMutation } from '@tanstack/react-query';
import { parseBoundaryFile } from '../../services/boundaries/boundaryFiles';
import { useSession } from '../useSession';

/** Picks a boundary file and has the server parse it. Cancelling the picker changes nothing. */
export function useBoundaryFile() {
  const session = useSession();
  const parsing = useMutation({ mutationFn: (file) => parseBoundaryFile(session, file) });
  const picking = useMutation({
    mutationFn: () => session.services.files.pickFile(),
    onSuccess: (file) => file && parsing.mutate(file),
  });
  return {
    fileName: parsing.variables?.name,
    summary: parsing.data,
    isParsing: parsing.isPending,
    error: picking.error ?? parsing.error,
    pickFile: () => picking.mutate(),
  };
}
