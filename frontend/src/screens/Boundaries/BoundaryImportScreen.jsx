import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import FileUploadButton from '../../components/upload/FileUploadButton';
import { useBoundaryFile } from '../../hooks/boundaries/useBoundaryFile';
import CoordinateSystemQuestion from '../Imports/CoordinateSystemQuestion';
import ParcelPreview from './ParcelPreview';

const FORMAT_ICONS = {
  shapefile: 'archive-outline',
  kml: 'earth',
  geojson: 'shapes-outline',
  isoxml: 'hardware-chip-outline',
};

export default function BoundaryImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { uploadId, fileName, coordinateSystem } = route.params ?? {};
  const { upload, parsing } = useBoundaryFile({ uploadId, coordinateSystem }, (id, name) =>
    navigation.setParams({ uploadId: id, fileName: name, coordinateSystem: undefined }),
  );
  const setCoordinateSystem = (system) => navigation.setParams({ coordinateSystem: system });
  const { data: summary, error } = upload.isUploading || upload.error ? {} : parsing;

  if (parsing.isFetching) return <LoadingState label={t('fields.import.reading', { fileName })} />;
  if (summary) {
    return (
      <ParcelPreview
        fileName={fileName}
        summary={summary}
        coordinateSystem={coordinateSystem}
        onChangeSystem={() => setCoordinateSystem(undefined)}
        onPickFile={upload.pickFile}
        onDone={() => navigation.goBack()}
      />
    );
  }
  const candidates = error?.details?.candidates;
  const footer = (
    <>
      <ErrorBanner
        error={candidates && !coordinateSystem ? null : error}
        onRetry={error?.code === 'functions/invalid-argument' ? null : parsing.refetch}
      />
      <FileUploadButton
        upload={upload}
        icon="folder-open-outline"
        label={t('fields.import.chooseFile')}
      />
    </>
  );
  if (candidates) {
    return (
      <ScrollScreen footer={footer}>
        <AppText variant="heading">{fileName}</AppText>
        <CoordinateSystemQuestion candidates={candidates} onAnswer={setCoordinateSystem} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={footer} tabIndex={0}>
      <AppText variant="heading">{t('fields.import.heading')}</AppText>
      <AppText>{t('fields.import.introduction')}</AppText>
      <Card>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`fields.import.formats.${format}.title`)}
            subtitle={t(`fields.import.formats.${format}.hint`)}
          />
        ))}
      </Card>
      <AppText variant="secondary">{t('fields.import.systems')}</AppText>
    </ScrollScreen>
  );
}
