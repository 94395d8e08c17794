import { createFileName, createLabTable } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { createRecordActions } from '../../services/records/createRecordActions';
import { useSession } from '../useSession';

/** A plan's markers are queued like any others, but without a toast for each. */
export function useSamplingPlanActions(field) {
  const { t } = useTranslation();
  const session = useSession();
  const { saveMarker, deleteMarker, canModify } = createRecordActions(session, field);
  return {
    savePlan: (markers) => Promise.all(markers.map((marker) => saveMarker(marker))),
    deletePlan: ({ markers }) => Promise.all(markers.map(deleteMarker)),
    canDeletePlan: ({ markers }) => markers.every(canModify),
    shareLabTable: ({ name, markers }) =>
      session.services.files.shareFile({
        name: `${createFileName(field.name, name)}.xlsx`,
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        content: createLabTable({ field, markers, translate: t }),
      }),
  };
}
