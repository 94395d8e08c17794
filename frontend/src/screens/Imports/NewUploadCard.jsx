import { IMPORT_KINDS } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import { useUploadActions } from '../../hooks/imports/useUploadActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { KIND_ICONS } from './ImportSummaryRow';

export default function NewUploadCard({ field, grid, kind, onChangeKind, onFilePicked }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { filePicking, templateSharing } = useUploadActions({ field, grid, onFilePicked });
  const kindOptions = IMPORT_KINDS.map((value) => ({
    value,
    label: t(`readings.kinds.${value}`),
    icon: KIND_ICONS[value],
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
      {isOnline ? null : (
        <Banner tone="warning" icon="cloud-offline" message={t('errors.offline')} />
      )}
      <ErrorBanner error={filePicking.error ?? templateSharing.error} />
      <Button
        label={t('imports.upload.chooseFile')}
        icon="cloud-upload-outline"
        isDisabled={!isOnline}
        onPress={() => filePicking.mutate()}
      />
      <AppText variant="caption">{t('imports.upload.formats')}</AppText>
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
