import { buildMetricCatalog } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useDeleteImport } from '../../hooks/imports/useDeleteImport';
import { useImport } from '../../hooks/imports/useImport';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import withField from '../withField';
import ImportBadges from './ImportBadges';
import ImportMetricsCard from './ImportMetricsCard';
import ImportSummaryRow from './ImportSummaryRow';
import RejectedRowsCard from './RejectedRowsCard';

function ImportDetailScreen({ navigation, route, field, isOwner }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { importId, isDuplicate } = route.params;
  const { record, isLoading, error } = useImport(field.id, importId);
  const deletion = useDeleteImport({ record, isOwner, onDeleted: navigation.goBack });

  if (!record) {
    if (isLoading || deletion.isDeleting) return <LoadingState />;
    return (
      <EmptyState
        icon="document-outline"
        title={t('imports.detail.missingTitle')}
        hint={error ? getErrorMessage(error) : t('imports.detail.missingHint')}
        actionLabel={t('common.back')}
        onAction={navigation.goBack}
      />
    );
  }

  const isDone = record.status === 'done';
  const noticeKey = isDone ? isDuplicate && 'duplicate' : record.status;
  const showOnGrid = (focus) =>
    navigation.popTo('FieldView', { fieldId: field.id, focus: { source: record.kind, ...focus } });
  const showDefaultMetric = () => {
    const [metric] = buildMetricCatalog([record], field.timeZone);
    showOnGrid({ metricKey: metric.key, dayKey: metric.dayKeys.at(-1) });
  };

  return (
    <ScrollScreen
      footer={
        isDone ? (
          <Button
            label={t('imports.detail.showOnGrid')}
            icon="grid-outline"
            onPress={showDefaultMetric}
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
      {isDone ? (
        <ImportMetricsCard
          manifest={record.manifest}
          timeZone={field.timeZone}
          onShow={showOnGrid}
        />
      ) : null}
      {isDone && record.rowsRejected > 0 ? <RejectedRowsCard record={record} /> : null}
      <ErrorBanner error={deletion.error} />
      {deletion.canDelete ? (
        <Button
          label={t('imports.detail.delete')}
          icon="trash-outline"
          variant="danger"
          isLoading={deletion.isDeleting}
          onPress={deletion.confirmAndDelete}
        />
      ) : null}
    </ScrollScreen>
  );
}

export default withField(ImportDetailScreen);
