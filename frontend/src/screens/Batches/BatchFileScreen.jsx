import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import ScrollScreen from '../../components/ScrollScreen';
import { COLORS } from '../../constants/theme';
import { useBatchTable } from '../../hooks/batches/useBatchTable';
import { useFields } from '../../hooks/fields/useFields';
import { swapCoordinateRoles } from '../Imports/columnRoles';
import CensoredValuesNotice from '../Imports/CensoredValuesNotice';
import ColumnsForm from '../Imports/ColumnsForm';
import FileSettingsCard from '../Imports/FileSettingsCard';
import MappingQuestions from '../Imports/MappingQuestions';
import PreviewPlaceholder from '../Imports/PreviewPlaceholder';
import PreviewRowsCard from '../Imports/PreviewRowsCard';
import RefusalCard from '../Imports/RefusalCard';
import RejectionExamples from '../Imports/RejectionExamples';
import SampleJoinCard from '../Soil/SampleJoinCard';
import BatchFileRow from './BatchFileRow';

/** Leads to the field's own preview, which asks about the file's devices. */
function FieldChoiceCard({ suggestedId, onChoose }) {
  const { t } = useTranslation();
  const { fields } = useFields();
  const [fieldId, setFieldId] = useState(suggestedId);
  if (fields.length === 0) return <Banner message={t('batches.file.noFields')} />;
  const options = fields
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <Card>
      <ChoicePicker
        label={t('batches.columns.field')}
        options={options}
        value={fieldId}
        onChange={setFieldId}
      />
      <Button
        label={t('batches.file.preview')}
        isDisabled={!fieldId}
        onPress={() => onChoose(fieldId)}
      />
    </Card>
  );
}

/** The questions and settings of the route's `path` in a batch, or as 'BatchColumns' its columns. */
export default function BatchFileScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { path, ...batchParams } = route.params;
  const { uploadId, kind } = batchParams;
  const { table, query, ...batch } = useBatchTable(batchParams);
  const file = table?.files?.find((item) => item.path === path);
  if (!file) return <PreviewPlaceholder query={query} onBack={navigation.goBack} />;

  const { draft, status, error } = file;
  const choices = batch.getChoices(path);
  const changeMapping = (changes) => batch.changeMapping(path, changes);
  const editColumns = () => navigation.navigate('BatchColumns', route.params);
  function applyColumns(columns) {
    changeMapping({ columns });
    navigation.popTo('BatchFile', route.params);
  }
  if (route.name === 'BatchColumns') return <ColumnsForm preview={draft} onApply={applyColumns} />;

  const previewFile = (fieldId) =>
    navigation.replace('ImportPreview', {
      fieldId,
      uploadId,
      kind,
      filePath: file.filePath ?? undefined,
    });
  // Only another coordinate system can move a map onto a field.
  const isElsewhere = error?.reason === 'mapOutsideFields' && !draft.mapping.coordinateSystem;
  const isEditable =
    Boolean(draft) && !isElsewhere && ['ready', 'question', 'failed'].includes(status);
  const footer = (
    <>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      <Button
        label={t('common.done')}
        isLoading={query.isFetching}
        onPress={() => navigation.popTo('Batch', batchParams)}
      />
    </>
  );
  return (
    <ScrollScreen footer={isEditable ? footer : null}>
      {error && isEditable ? (
        <RefusalCard
          fileName={path}
          refusal={error}
          onEditColumns={editColumns}
          onSwapCoordinates={() => changeMapping({ columns: swapCoordinateRoles(draft) })}
        />
      ) : (
        <BatchFileRow file={file} />
      )}
      {status === 'needsField' ? (
        <FieldChoiceCard suggestedId={file.fieldId} onChoose={previewFile} />
      ) : null}
      <CensoredValuesNotice count={file.censoredValueCount} />
      {file.unmatchedRowCount > 0 && file.mapFieldCount === 0 && !draft.sampleJoin ? (
        <AppText variant="secondary">{t('batches.file.unmatchedHint')}</AppText>
      ) : null}
      {file.rejectedRows.length > 0 ? (
        <Banner tone="warning" title={t('imports.rejected.title')}>
          <RejectionExamples rejectedRows={file.rejectedRows} color={COLORS.warning} />
        </Banner>
      ) : null}
      {isEditable ? (
        <MappingQuestions
          preview={draft}
          choices={choices}
          onChange={changeMapping}
          onEditColumns={editColumns}
        />
      ) : null}
      {draft?.sampleJoin ? (
        <SampleJoinCard preview={draft} choices={choices} onChange={changeMapping} />
      ) : null}
      {isEditable && !error && draft.columns.length > 0 ? (
        <>
          <Button
            variant="secondary"
            icon="options-outline"
            label={t(draft.isRaster ? 'rasters.editBands' : 'mapping.editColumns')}
            onPress={editColumns}
          />
          {draft.isRaster ? null : (
            <PreviewRowsCard preview={{ ...file, ...draft }} timeZone={file.timeZone} />
          )}
        </>
      ) : null}
      {isEditable && !draft.isRaster ? (
        <FileSettingsCard
          timeZone={file.timeZone}
          mapping={{ ...draft.mapping, ...choices }}
          onChange={changeMapping}
        />
      ) : null}
      {file.parcelCount > 0 ? (
        <Button
          variant="secondary"
          icon="map-outline"
          label={t('fields.actions.import')}
          onPress={() =>
            navigation.navigate('BoundaryImport', { uploadId, fileName: table.fileName })
          }
        />
      ) : null}
    </ScrollScreen>
  );
}
