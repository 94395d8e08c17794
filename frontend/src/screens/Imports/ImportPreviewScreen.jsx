import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import ScrollScreen from '../../components/ScrollScreen';
import { useDeviceChoices } from '../../hooks/imports/useDeviceChoices';
import { useImportPreview } from '../../hooks/imports/useImportPreview';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import SampleJoinCard from '../Soil/SampleJoinCard';
import withField from '../withField';
import DeviceQuestionCard from './DeviceQuestionCard';
import FileSettingsCard from './FileSettingsCard';
import FileSummaryCard from './FileSummaryCard';
import ImportFooter from './ImportFooter';
import MappingQuestions from './MappingQuestions';
import MetricsCard from './MetricsCard';
import PositionsCard from './PositionsCard';
import PositionWarning from './PositionWarning';
import PreviewNotices from './PreviewNotices';
import PreviewPlaceholder from './PreviewPlaceholder';
import PreviewRowsCard from './PreviewRowsCard';
import ProbePositionField from './ProbePositionField';
import RefusalCard from './RefusalCard';
import { swapCoordinateRoles } from './columnRoles';

function PreviewForm({ field, grid, navigation, route, preview, draft }) {
  // Unless the user chose a kind, the file's contents decide.
  const { fieldId, importId, kind = preview.proposedKind ?? 'sensor' } = route.params;
  const { query, mapping, changeMapping } = draft;
  const deviceChoices = useDeviceChoices({
    field,
    kind,
    preview,
    onSelectDevice: draft.selectDevice,
  });
  const [isPositionOpen, setIsPositionOpen] = useState(false);
  const importing = useMutation({
    mutationFn: () =>
      draft.importFile({ kind, mapping: preview.mapping, ...deviceChoices.request }),
  });
  const hasChoices = Object.keys(mapping).length > 0 || deviceChoices.hasAnswers;
  const allowLeave = useDiscardGuard(hasChoices && !importing.isPending);

  const editColumns = () => navigation.navigate('ImportColumns', route.params);
  const swapCoordinates = () => changeMapping({ columns: swapCoordinateRoles(preview) });
  function showResult(result) {
    allowLeave();
    const params = {
      fieldId,
      importId: result.importId,
      ...(result.isDuplicate && { notice: 'duplicate' }),
    };
    if (importId) navigation.popTo('ImportDetail', params);
    else navigation.replace('ImportDetail', params);
  }

  const { refusal } = preview;
  const { fixedPosition } = { ...preview.mapping, ...mapping };
  const hasPositionField =
    !deviceChoices.isFixed && Boolean(preview.hasFieldWideReadings || fixedPosition);
  const openQuestionCount =
    [...preview.questions, ...deviceChoices.questions].filter(({ isAnswered }) => !isAnswered)
      .length + Number(hasPositionField && isPositionOpen);
  const footer = (
    <ImportFooter
      rowCount={preview.rowsOk}
      isMap={preview.isMap}
      openQuestionCount={refusal ? 0 : openQuestionCount}
      isRefused={Boolean(refusal || query.error)}
      isUpdating={query.isFetching}
      isImporting={importing.isPending}
      importError={importing.error}
      previewError={query.error}
      onUpdate={query.refetch}
      onImport={() => importing.mutate(undefined, { onSuccess: showResult })}
    />
  );
  return (
    <ScrollScreen footer={footer}>
      {refusal ? (
        <RefusalCard
          fileName={preview.fileName}
          refusal={refusal}
          onEditColumns={editColumns}
          onSwapCoordinates={swapCoordinates}
        />
      ) : (
        <>
          <FileSummaryCard kind={kind} field={field} preview={preview} />
          <PreviewNotices
            preview={preview}
            kind={kind}
            onChangeKind={(newKind) => navigation.setParams({ kind: newKind })}
          />
        </>
      )}
      <PositionWarning
        positionCheck={preview.positionCheck}
        onSwapCoordinates={swapCoordinates}
        onChangeField={importId ? null : (otherId) => navigation.setParams({ fieldId: otherId })}
      />
      {deviceChoices.questions.map((question) => (
        <DeviceQuestionCard
          key={question.key}
          field={field}
          grid={grid}
          question={question}
          choices={deviceChoices}
        />
      ))}
      <MappingQuestions
        preview={preview}
        choices={mapping}
        onChange={changeMapping}
        onEditColumns={editColumns}
      />
      {preview.sampleJoin ? (
        <SampleJoinCard preview={preview} choices={mapping} onChange={changeMapping} />
      ) : null}
      {refusal || preview.isOrthophoto ? null : (
        <>
          <MetricsCard preview={preview} onChange={changeMapping} onEditColumns={editColumns} />
          <PositionsCard boundary={field.boundary} positionCheck={preview.positionCheck} />
          {preview.isMap ? null : <PreviewRowsCard preview={preview} timeZone={field.timeZone} />}
        </>
      )}
      {preview.isRaster ? null : (
        <FileSettingsCard
          timeZone={field.timeZone}
          mapping={{ ...preview.mapping, ...mapping }}
          onChange={changeMapping}
        >
          {hasPositionField ? (
            <ProbePositionField
              field={field}
              grid={grid}
              position={isPositionOpen ? undefined : fixedPosition}
              onChange={(position) => {
                setIsPositionOpen(position === undefined);
                if (position !== undefined) changeMapping({ fixedPosition: position });
              }}
            />
          ) : null}
        </FileSettingsCard>
      )}
    </ScrollScreen>
  );
}

/** Previews the route's `uploadId`, or reads the file of its `importId` again. */
function ImportPreviewScreen(props) {
  const draft = useImportPreview(props.route.params);
  // A failed update keeps the last preview, and with it the user's answers, on screen.
  const [preview, setPreview] = useState(null);
  if (draft.query.data && draft.query.data !== preview) setPreview(draft.query.data);
  if (!preview) return <PreviewPlaceholder query={draft.query} onBack={props.navigation.goBack} />;
  return <PreviewForm {...props} preview={preview} draft={draft} />;
}

export default withField(ImportPreviewScreen, { isEditor: true });
