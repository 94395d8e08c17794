import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareBoundaries } from '../../services/boundaries/boundaryFiles';
import { useSession } from '../useSession';

/** A mutation whose variable is the file extension: 'geojson' or 'kml'. */
export function useBoundaryExport(fields) {
  const { t } = useTranslation();
  const session = useSession();
  return useMutation({
    mutationFn: (extension) =>
      shareBoundaries(session, { fields, baseName: t('fields.export.fileName'), extension }),
  });
}
