import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DropOverlay from '../../components/upload/DropOverlay';
import FileUploadButton from '../../components/upload/FileUploadButton';
import { useFileUpload } from '../../hooks/imports/useFileUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

/** Picks and uploads data files. `header` goes above its buttons, and `children` below. */
export default function UploadCard({ title, header, onUploaded, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWideLayout = useIsWideLayout();
  const upload = useFileUpload(onUploaded);
  return (
    <Card title={title}>
      {header}
      {isOnline || upload.error ? null : (
        <Banner tone="warning" icon="cloud-offline" message={t('errors.offline')} />
      )}
      <FileUploadButton upload={upload} label={t('imports.upload.chooseFiles')} hasFolderButton />
      {upload.pickFolder && isWideLayout ? (
        <AppText variant="secondary">{t('imports.upload.dropHint')}</AppText>
      ) : null}
      <AppText variant="caption">{t('imports.upload.formats')}</AppText>
      {children}
      <DropOverlay upload={upload} />
    </Card>
  );
}
