import { IMPORT_KINDS, createReadingsTemplate, getDayKey } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import { useServices } from '../../hooks/useServices';
import UploadCard from './UploadCard';

const AUTOMATIC = 'automatic';

/** Without a `kind`, each file's contents decide. */
export default function NewUploadCard({ field, grid, kind = AUTOMATIC, onChangeKind, onUploaded }) {
  const { t } = useTranslation();
  const { files } = useServices();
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
  const kindOptions = IMPORT_KINDS.map((value) => ({
    value,
    label: t(`readings.kinds.${value}`),
  }));
  return (
    <UploadCard
      title={t('imports.upload.title')}
      onUploaded={onUploaded}
      header={
        <ChoicePicker
          label={t('imports.upload.kind')}
          hint={t(`imports.upload.kindHints.${kind}`)}
          options={[{ value: AUTOMATIC, label: t('imports.upload.automatic') }, ...kindOptions]}
          value={kind}
          onChange={(value) => onChangeKind(value === AUTOMATIC ? undefined : value)}
        />
      }
    >
      <ErrorBanner error={templateSharing.error} />
      <Button
        label={t('imports.upload.downloadTemplate')}
        icon="download-outline"
        variant="text"
        isCompact
        onPress={() => templateSharing.mutate()}
      />
    </UploadCard>
  );
}
