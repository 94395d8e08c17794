import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useBoundaryFile } from '../../hooks/boundaries/useBoundaryFile';
import ParcelPreview from './ParcelPreview';

const FORMAT_ICONS = {
  shapefile: 'archive-outline',
  kml: 'earth',
  geojson: 'shapes-outline',
  isoxml: 'hardware-chip-outline',
};

export default function BoundaryImportScreen({ navigation }) {
  const { t } = useTranslation();
  const { fileName, summary, isParsing, error, pickFile } = useBoundaryFile();

  if (isParsing) return <LoadingState label={t('fields.import.reading', { fileName })} />;
  if (summary) {
    return (
      <ParcelPreview
        fileName={fileName}
        summary={summary}
        onPickFile={pickFile}
        onDone={() => navigation.goBack()}
      />
    );
  }
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button icon="folder-open-outline" label={t('fields.import.chooseFile')} onPress={pickFile} />
    </>
  );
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
