import { useTranslation } from 'react-i18next';
import Sheet from '../../components/Sheet';
import DropOverlay from '../../components/upload/DropOverlay';
import FileUploadButton from '../../components/upload/FileUploadButton';
import { useFileUpload } from '../../hooks/imports/useFileUpload';

/** Uploads the files that are dropped on a screen that has no upload button of its own. */
export default function FarmDropTarget({ onNavigate }) {
  const { t } = useTranslation();
  const upload = useFileUpload((uploadId) => onNavigate('Batch', { uploadId }));
  return (
    <>
      <DropOverlay upload={upload} />
      <Sheet
        isOpen={upload.isUploading || Boolean(upload.error)}
        title={t('batches.action')}
        onClose={upload.cancelUpload}
      >
        <FileUploadButton upload={upload} label={t('imports.upload.chooseFiles')} />
      </Sheet>
    </>
  );
}
