import { buildPrescription, createFileName, writeShapefileArchive } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';

const FILE_WRITERS = {
  shapefile: (prescription, baseName) => ({
    name: `${baseName}.zip`,
    mimeType: 'application/zip',
    content: writeShapefileArchive(prescription, baseName),
  }),
  geojson: (prescription, baseName) => ({
    name: `${baseName}.geojson`,
    mimeType: 'application/geo+json',
    content: JSON.stringify(prescription),
  }),
};

/** A mutation of `{ format, rates, rateUnit }` that shares the prescription for `zoning`. */
export function usePrescriptionExport({ field, grid, zoning }) {
  const { t } = useTranslation();
  const { files } = useServices();
  return useMutation({
    mutationFn: async ({ format, ...application }) => {
      const baseName = createFileName(field.name, t('analysis.prescription.fileName'));
      const prescription = buildPrescription(grid, zoning, application);
      await files.shareFile(FILE_WRITERS[format](prescription, baseName));
    },
  });
}
