import { buildMetricCatalog, createLayerContext, getDefaultSelection } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorBanner from '../../components/ErrorBanner';
import MissingRecord from '../../components/MissingRecord';
import ScrollScreen from '../../components/ScrollScreen';
import { useImport } from '../../hooks/imports/useImport';
import { useImportActions } from '../../hooks/imports/useImportActions';
import withField from '../withField';
import ImportBadges from './ImportBadges';
import ImportMetricsCard from './ImportMetricsCard';
import ImportSummaryRow from './ImportSummaryRow';
import RejectedRowsCard from './RejectedRowsCard';

/** An orthophoto has no metric, and lies under any layer. */
const ORTHOPHOTO_FOCUS = { source: 'maps', dayKeys: [] };

function ImportDetailScreen({ navigation, route, field, grid, isOwner }) {
  const { t } = useTranslation();
  const { importId, notice } = route.params;
  const { record, isLoading, error } = useImport(field.id, importId);
  const actions = useImportActions({ field, record, isOwner, onDeleted: navigation.goBack });

  if (!record) {
    return (
      <MissingRecord
        isLoading={isLoading || actions.isDeleting}
        error={error}
        icon="document-outline"
        title={t('imports.detail.missingTitle')}
        hint={t('imports.detail.missingHint')}
      />
    );
  }

  const isDone = record.status === 'done';
  const noticeKey = isDone ? notice === 'duplicate' && notice : record.status;
  const catalog = buildMetricCatalog([record], field.timeZone);
  const metrics = catalog.filter(({ isCategorical }) => !isCategorical);
  const showOnGrid = (metric) =>
    navigation.popTo('FieldView', {
      fieldId: field.id,
      ...getDefaultSelection(createLayerContext({ field, grid, catalog }), metric),
      dayKey: metric.dayKeys.at(-1),
    });

  return (
    <ScrollScreen
      footer={
        isDone ? (
          <Button
            label={t('imports.detail.showOnGrid')}
            icon="grid-outline"
            onPress={() => showOnGrid(metrics[0] ?? catalog[0] ?? ORTHOPHOTO_FOCUS)}
          />
        ) : null
      }
    >
      {noticeKey ? (
        <Banner
          tone={noticeKey === 'failed' ? 'error' : 'info'}
          title={t(`imports.status.${noticeKey}.title`)}
          message={t(`imports.status.${noticeKey}.hint`)}
        />
      ) : null}
      <Card>
        <ImportSummaryRow record={record} timeZone={field.timeZone}>
          {isDone ? <ImportBadges record={record} /> : null}
        </ImportSummaryRow>
      </Card>
      {metrics.length > 0 ? <ImportMetricsCard metrics={metrics} onShow={showOnGrid} /> : null}
      {isDone && record.rowsRejected > 0 ? <RejectedRowsCard record={record} /> : null}
      <ErrorBanner error={actions.error} />
      {isDone && actions.canEdit && record.uploadId ? (
        <Button
          label={t('imports.detail.changeSettings')}
          icon="options-outline"
          variant="secondary"
          onPress={() =>
            navigation.navigate('ImportPreview', { fieldId: field.id, importId, kind: record.kind })
          }
        />
      ) : null}
      {isDone && actions.canEdit && !record.uploadId ? (
        <Banner message={t('imports.detail.noStoredFile')} />
      ) : null}
      {actions.canDownload ? (
        <Button
          label={t('imports.detail.downloadOriginal')}
          icon="download-outline"
          variant="secondary"
          isLoading={actions.isDownloading}
          onPress={actions.downloadOriginal}
        />
      ) : null}
      {actions.canEdit ? (
        <Button
          label={t('imports.detail.delete')}
          icon="trash-outline"
          variant="danger"
          isLoading={actions.isDeleting}
          onPress={actions.confirmAndDelete}
        />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(ImportDetailScreen);
