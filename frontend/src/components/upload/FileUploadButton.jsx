import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import ProgressBar from '../ProgressBar';

/** Picks files for an `upload` from `useFileUpload`, then shows its progress in the button's place. */
export default function FileUploadButton({ upload, hasFolderButton = false, ...buttonProps }) {
  const { t } = useTranslation();
  const { fileName, progress, isUploading, isInterrupted } = upload;
  const uploadingKey = fileName ? 'imports.upload.progress' : 'imports.upload.packing';
  return (
    <>
      <ErrorBanner error={upload.error} />
      {isUploading || isInterrupted ? (
        <>
          <ProgressBar
            label={t(isUploading ? uploadingKey : 'imports.upload.interrupted', {
              fileName,
              percent: Math.floor(progress * 100),
            })}
            progress={progress}
          />
          {isInterrupted ? (
            <Button label={t('imports.upload.resume')} icon="play" onPress={upload.resumeUpload} />
          ) : null}
          <Button
            label={t('imports.upload.cancel')}
            variant="secondary"
            onPress={upload.cancelUpload}
          />
        </>
      ) : (
        <>
          <Button icon="cloud-upload-outline" onPress={upload.pickFile} {...buttonProps} />
          {hasFolderButton && upload.pickFolder ? (
            <Button
              variant="secondary"
              icon="folder-open-outline"
              label={t('imports.upload.chooseFolder')}
              onPress={upload.pickFolder}
            />
          ) : null}
        </>
      )}
    </>
  );
}
