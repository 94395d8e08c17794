import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import ProgressBar from '../ProgressBar';

/** Picks a file for an `upload` from `useFileUpload`, then shows its progress in the button's place. */
export default function FileUploadButton({ upload, ...buttonProps }) {
  const { t } = useTranslation();
  const { fileName, progress, isUploading, isInterrupted } = upload;
  return (
    <>
      <ErrorBanner error={upload.error} />
      {isUploading || isInterrupted ? (
        <>
          <ProgressBar
            label={t(isUploading ? 'imports.upload.progress' : 'imports.upload.interrupted', {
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
        <Button icon="cloud-upload-outline" onPress={upload.pickFile} {...buttonProps} />
      )}
    </>
  );
}
