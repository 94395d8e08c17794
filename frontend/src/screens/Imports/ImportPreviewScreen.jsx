import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useDataFileImport } from '../../hooks/imports/useDataFileImport';
import { useImportPreview } from '../../hooks/imports/useImportPreview';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import withField from '../withField';
import DeviceQuestionCard, { NEW_DEVICE } from './DeviceQuestionCard';
import FileSettingsCard from './FileSettingsCard';
import FileSummaryCard from './FileSummaryCard';
import ImportFooter from './ImportFooter';
import MappingQuestions, { countOpenQuestions } from './MappingQuestions';
import MetricsCard from './MetricsCard';
import PositionsCard from './PositionsCard';
import PositionWarning from './PositionWarning';
import PreviewFailure from './PreviewFailure';
import PreviewRowsCard from './PreviewRowsCard';
import RefusalCard from './RefusalCard';
import { replaceColumnRoles } from './columnRoles';

/** The user's choices are the route's `mapping`, so they outlast a change of field. */
function ImportPreviewScreen({ field, grid, navigation, route }) {
  const { t } = useTranslation();
  const { fieldId, kind, file, mapping = {} } = route.params;
  const previewQuery = useImportPreview({ fieldId, file, mapping });
  const importing = useDataFileImport();
  const [deviceChoice, setDeviceChoice] = useState(null);
  const allowLeave = useDiscardGuard(Object.keys(mapping).length > 0 && !importing.isPending);

  const preview = previewQuery.data;
  if (!preview) {
    return previewQuery.isFetching || !previewQuery.error ? (
      <LoadingState label={t('mapping.readingFile', { fileName: file.name })} />
    ) : (
      <PreviewFailure
        fileName={file.name}
        error={previewQuery.error}
        onRetry={previewQuery.refetch}
        onBack={navigation.goBack}
      />
    );
  }

  const changeMapping = (changes) =>
    navigation.setParams({ mapping: changes.tableName ? changes : { ...mapping, ...changes } });
  const editColumns = () =>
    navigation.navigate('ImportColumns', {
      fileColumns: preview.columns,
      mapping: { ...mapping, columns: preview.mapping.columns },
    });
  const swapCoordinates = () =>
    changeMapping({
      columns: replaceColumnRoles(preview.mapping.columns, {
        latitude: 'longitude',
        longitude: 'latitude',
      }),
    });

  const isDuplicate = preview.importedKinds?.includes(kind);
  const overlappingImports = isDuplicate ? [] : (preview.overlappingImports ?? []);
  const isSameDevice = overlappingImports.some(({ deviceId }) => deviceId === deviceChoice);
  const isDeviceOpen =
    overlappingImports.length > 0 && !isSameDevice && deviceChoice !== NEW_DEVICE;
  const importFile = () =>
    importing.mutate(
      {
        fieldId,
        kind,
        file,
        mapping: preview.mapping,
        ...(isSameDevice && { deviceId: deviceChoice }),
      },
      {
        onSuccess: (result) => {
          allowLeave();
          navigation.replace('ImportDetail', {
            fieldId,
            importId: result.importId,
            isDuplicate: result.isDuplicate,
          });
        },
      },
    );

  const { refusal } = preview;
  const footer = (
    <ImportFooter
      rowCount={preview.rowsOk}
      openQuestionCount={refusal ? 0 : countOpenQuestions(preview) + isDeviceOpen}
      isRefused={Boolean(refusal)}
      isUpdating={previewQuery.isFetching}
      isImporting={importing.isPending}
      error={importing.error}
      onImport={importFile}
    />
  );
  return (
    <ScrollScreen footer={footer}>
      {refusal ? (
        <RefusalCard
          fileName={file.name}
          refusal={refusal}
          onEditColumns={editColumns}
          onSwapCoordinates={swapCoordinates}
        />
      ) : (
        <FileSummaryCard fileName={file.name} kind={kind} field={field} preview={preview} />
      )}
      {isDuplicate ? <Banner message={t('mapping.duplicate')} /> : null}
      <PositionWarning
        positionCheck={preview.positionCheck}
        onSwapCoordinates={swapCoordinates}
        onChangeField={(otherFieldId) => navigation.setParams({ fieldId: otherFieldId })}
      />
      <MappingQuestions
        preview={preview}
        choices={mapping}
        onChange={changeMapping}
        onEditColumns={editColumns}
      />
      <DeviceQuestionCard
        imports={overlappingImports}
        value={deviceChoice}
        onChange={setDeviceChoice}
      />
      {refusal ? null : (
        <>
          <MetricsCard metrics={preview.metrics} onEditColumns={editColumns} />
          <PositionsCard boundary={field.boundary} positionCheck={preview.positionCheck} />
          <PreviewRowsCard preview={preview} timeZone={field.timeZone} />
        </>
      )}
      <FileSettingsCard
        field={field}
        grid={grid}
        mapping={{ ...preview.mapping, ...mapping }}
        hasFieldWideReadings={preview.hasFieldWideReadings}
        onChange={changeMapping}
      />
    </ScrollScreen>
  );
}

export default withField(ImportPreviewScreen);
