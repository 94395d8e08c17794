import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** What importing the file would do that the user may not expect. */
export default function PreviewNotices({ preview, kind, onChangeKind }) {
  const { t } = useTranslation();
  const { importedKinds, replacedImportIds, proposedKind, skippedColumnNames } = preview;
  if (importedKinds.includes(kind)) return <Banner message={t('mapping.duplicate')} />;
  return (
    <>
      {replacedImportIds.length > 0 ? <Banner message={t('mapping.replaces')} /> : null}
      {proposedKind === 'machine' && kind === 'sensor' && !preview.isMap ? (
        <Banner
          tone="warning"
          message={t('mapping.looksLikeMachine')}
          actionLabel={t('mapping.switchToMachine')}
          onAction={() => onChangeKind('machine')}
        />
      ) : null}
      {skippedColumnNames.length > 0 ? (
        <Banner
          tone="warning"
          message={t('mapping.skippedColumns', { names: skippedColumnNames.join(', ') })}
        />
      ) : null}
    </>
  );
}
