import { assertUploadSize, createReadingsTemplate, getDayKey } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';

/** Mutations that pick a data file, without reading it, and share the CSV template. */
export function useUploadActions({ field, grid, onFilePicked }) {
  const { t } = useTranslation();
  const { files } = useServices();

  const filePicking = useMutation({
    mutationFn: async () => {
      const file = await files.pickFile();
      if (file) assertUploadSize(file.size);
      return file;
    },
    onSuccess: (file) => file && onFilePicked(file),
  });

  const templateSharing = useMutation({
    mutationFn: () =>
      files.shareFile({
        name: t('imports.template.fileName'),
        mimeType: 'text/csv',
        content: createReadingsTemplate({
          grid,
          dayKey: getDayKey(Date.now(), field.timeZone),
          metricNames: {
            soilMoisture: t('imports.template.soilMoisture'),
            rainfall: t('imports.template.rainfall'),
          },
        }),
      }),
  });

  return { filePicking, templateSharing };
}
