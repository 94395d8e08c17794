import { IMPORT_KINDS, createReadingsTemplate, getDayKey } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import FileUploadButton from '../../components/upload/FileUploadButton';
import { useFileUpload } from '../../hooks/imports/useFileUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { KIND_ICONS } from './ImportSummaryRow';

export default function NewUploadCard({ field, grid, kind, onChangeKind, onUploaded }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const upload = useFileUpload(onUploaded);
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
    icon: KIND_ICONS[value],
    isDisabled: upload.isUploading && value !== kind,
  }));
  return (
    <Card title={t('imports.upload.title')}>
      <ChoicePicker
        label={t('imports.upload.kind')}
        hint={t(`imports.upload.kindHints.${kind}`)}
        options={kindOptions}
        value={kind}
        onChange={onChangeKind}
      />
      {isOnline || upload.error ? null : (
        <Banner tone="warning" icon="cloud-offline" message={t('errors.offline')} />
      )}
      <FileUploadButton upload={upload} label={t('imports.upload.chooseFile')} />
      <AppText variant="caption">{t('imports.upload.formats')}</AppText>
      <ErrorBanner error={templateSharing.error} />
      <Button
        label={t('imports.upload.downloadTemplate')}
        icon="download-outline"
        variant="text"
        isCompact
        onPress={() => templateSharing.mutate()}
      />
    </Card>
  );
}
