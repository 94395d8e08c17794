import { getEstimateKey } from '@barazda/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import ScreenList from '../../components/ScreenList';
import SectionTitle from '../../components/SectionTitle';
import { RADII, SPACING } from '../../constants/theme';
import { useBatchActions } from '../../hooks/batches/useBatchActions';
import { useBatchTable } from '../../hooks/batches/useBatchTable';
import { useJobSelection } from '../../hooks/batches/useJobSelection';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import PreviewPlaceholder from '../Imports/PreviewPlaceholder';
import SampleJoinNotice from '../Soil/SampleJoinNotice';
import BatchFileRow, { needsUser } from './BatchFileRow';
import BatchFooter from './BatchFooter';
import BatchMap from './BatchMap';
import BatchSummary from './BatchSummary';
import JobRow, { JobHeadings } from './JobRow';

/** What waits for the user comes first, and the files that need nothing last. */
function listItems(jobs, files) {
  const createItems = (type, values) =>
    values.map((value) => ({ type, value, key: `${type} ${value.key ?? value.path}` }));
  const failedFiles = files.filter(({ status }) => status === 'failed');
  const otherFiles = files.filter((file) => file.status !== 'failed' && !needsUser(file));
  const settledItems = createItems('file', [...failedFiles, ...otherFiles]);
  return [
    ...createItems('file', files.filter(needsUser)),
    ...(jobs.length > 0 ? [{ type: 'headings', key: 'headings' }] : []),
    ...createItems('job', jobs),
    ...(settledItems.length > 0 ? [{ type: 'title', key: 'title' }, ...settledItems] : []),
  ];
}

function BatchTable({ batch, navigation, route }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const { uploadId, fieldId } = route.params;
  const { files } = batch.table;
  const { jobs, selectedJobs, selectJobs } = useJobSelection(batch);
  const leaveBatch = () => (fieldId ? navigation.goBack() : navigation.popToTop());
  const actions = useBatchActions(batch, { onUndone: leaveBatch });
  const pendingJobs = jobs.filter(({ isPending }) => isPending);
  const isLocked = actions.isWaiting || actions.isUndoing;
  const canUndo =
    !actions.isWaiting &&
    (Boolean(batch.record) ||
      jobs.some(({ status }) => status === 'imported') ||
      files.some((file) => file.uploadId === uploadId));

  function pressJob(job) {
    const { field, kind: source, metricKey, lastDayKey: dayKey } = job;
    const isSampling = job.operationType === 'soilSampling' && source !== 'maps';
    const layer = isSampling
      ? { source: 'maps', metricKey: getEstimateKey({ source, key: metricKey }) }
      : { source, metricKey };
    if (job.isPending) selectJobs([job], !job.isSelected);
    else navigation.navigate('FieldView', { fieldId: field.id, ...layer, dayKey });
  }

  const openFile = ({ path }) => navigation.navigate('BatchFile', { ...route.params, path });

  const renderers = {
    file: (file) => (
      <BatchFileRow file={file} isDisabled={isLocked} onPress={() => openFile(file)} />
    ),
    job: (job) => <JobRow job={job} isDisabled={isLocked} onPress={() => pressJob(job)} />,
    headings: () => (
      <>
        {pendingJobs.length > 1 ? (
          <CheckboxRow
            title={t('fields.selectAll')}
            isChecked={selectedJobs.length === pendingJobs.length}
            isDisabled={isLocked}
            onChange={(isChecked) => selectJobs(pendingJobs, isChecked)}
            style={styles.selectAll}
          />
        ) : null}
        {isWideLayout ? <JobHeadings /> : null}
      </>
    ),
    title: () => (
      <View style={styles.title}>
        {jobs.some(({ totals }) => totals) ? (
          <AppText variant="caption">{t('batches.machineFigures')}</AppText>
        ) : null}
        <SectionTitle>{t('batches.files')}</SectionTitle>
      </View>
    ),
  };
  const map = jobs.length > 0 && (
    <BatchMap jobs={jobs} style={isWideLayout ? styles.sideMap : styles.map} />
  );

  return (
    <View style={styles.columns}>
      <View style={styles.list}>
        <ScreenList
          data={listItems(jobs, files)}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderers[item.type](item.value)}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              <BatchSummary table={batch.table} jobs={jobs} />
              {files.map((file) => (
                <SampleJoinNotice key={file.path} file={file} onOpen={isLocked ? null : openFile} />
              ))}
              {isWideLayout ? null : map}
            </View>
          }
        />
        <BatchFooter batch={batch} actions={actions} jobs={jobs} onDone={leaveBatch}>
          {canUndo ? (
            <Button
              variant="danger"
              label={t('batches.undo.action')}
              isLoading={actions.isUndoing}
              onPress={actions.confirmAndUndo}
            />
          ) : null}
        </BatchFooter>
      </View>
      {isWideLayout ? map : null}
    </View>
  );
}

export default function BatchScreen({ navigation, route }) {
  const batch = useBatchTable(route.params);
  const { isSingleFieldFile, fileName, files = [], jobs = [] } = batch.table ?? {};
  const hasOnlyBoundaries =
    jobs.length === 0 && files.length > 0 && files.every(({ status }) => status === 'boundaries');
  useEffect(() => {
    if (isSingleFieldFile) navigation.replace('ImportPreview', route.params);
    else if (hasOnlyBoundaries)
      navigation.replace('BoundaryImport', { uploadId: route.params.uploadId, fileName });
  }, [isSingleFieldFile, hasOnlyBoundaries, fileName, navigation, route.params]);
  if (!batch.table || isSingleFieldFile || hasOnlyBoundaries)
    return <PreviewPlaceholder query={batch.query} onBack={navigation.goBack} />;
  return <BatchTable batch={batch} navigation={navigation} route={route} />;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  list: { flex: 5 },
  sideMap: { flex: 3 },
  map: { height: 160, borderRadius: RADII.card, overflow: 'hidden' },
  content: { padding: SPACING.page },
  header: { gap: SPACING.medium, marginBottom: SPACING.small },
  selectAll: { paddingLeft: SPACING.tiny, paddingRight: SPACING.medium + 1 },
  title: { gap: SPACING.page, marginBottom: SPACING.small },
});
