import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useBoundaryExport } from '../../hooks/fields/useBoundaryExport';

const FORMAT_ICONS = { geojson: 'shapes-outline', kml: 'earth' };

export default function FarmExportSheet({ isOpen, fields, onOpenDiary, onClose }) {
  const { t } = useTranslation();
  const boundaryExport = useBoundaryExport(fields);
  const openDiary = () => {
    onClose();
    onOpenDiary();
  };
  return (
    <Sheet isOpen={isOpen} title={t('fields.actions.export')} onClose={onClose}>
      {Object.entries(FORMAT_ICONS).map(([extension, icon]) => (
        <ListRow
          key={extension}
          icon={icon}
          title={t(`fields.export.${extension}.title`)}
          subtitle={t(`fields.export.${extension}.hint`, { count: fields.length })}
          isDisabled={boundaryExport.isPending}
          onPress={() => boundaryExport.mutate(extension, { onSuccess: onClose })}
        />
      ))}
      <ListRow
        icon="document-text-outline"
        title={t('fields.export.diary.title')}
        subtitle={t('fields.export.diary.hint')}
        onPress={openDiary}
      />
      <ErrorBanner error={boundaryExport.error} />
    </Sheet>
  );
}
