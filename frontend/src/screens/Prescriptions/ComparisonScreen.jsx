import { listApplications, listPlans, suggestApplication } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import withField from '../withField';
import ComparisonCard from './ComparisonCard';
import MissingState, { findPendingState } from './MissingState';

/** The route may have a `planId` of `listPlans` and an `applicationId` of `listApplications`. */
function ComparisonScreen({ navigation, route, field, grid, canEdit }) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { planId, applicationId } = route.params;
  const layerInputs = useLayerContext(field, ['machine', 'maps']);
  const { context, inputStates } = layerInputs;
  const plans = listPlans(context);
  const plan = planId ? plans.find(({ id }) => id === planId) : plans[0];
  const applications = plan ? listApplications(context, plan) : [];
  const application =
    applications.find(({ id }) => id === applicationId) ??
    (plan && suggestApplication(field, plan, applications));
  const planned = useLayer(layerInputs, plan?.selection);
  const applied = useLayer(layerInputs, application?.selection);

  const pendingState = findPendingState(inputStates.prescriptions, inputStates.catalog);
  if (!plan || (!application && pendingState)) {
    return <MissingState status={pendingState?.status} error={pendingState?.error} />;
  }

  function renderResult() {
    if (!application) {
      return (
        <EmptyState
          icon="git-compare-outline"
          title={t('prescriptions.comparison.noLog')}
          hint={t('prescriptions.comparison.noLogHint')}
          actionLabel={t('prescriptions.comparison.upload')}
          onAction={
            canEdit
              ? () => navigation.navigate('Uploads', { fieldId: field.id, kind: 'machine' })
              : undefined
          }
        />
      );
    }
    if (planned.layer && applied.layer) {
      return (
        <ComparisonCard
          field={field}
          grid={grid}
          plannedLayer={planned.layer}
          appliedLayer={applied.layer}
        />
      );
    }
    const failedState = [planned, applied].find(({ status }) => status === 'error');
    return failedState ? (
      <ErrorBanner error={failedState.error} onRetry={failedState.retry} />
    ) : (
      <LoadingState />
    );
  }

  const createOption = ({ id, name, metric, period }) => ({
    value: id,
    label: metric.prescription ? name : `${name} · ${formatPeriod(period)}`,
  });
  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      <Columns>
        {renderResult()}
        <>
          <Card>
            <ChoicePicker
              isCompact
              label={t('prescriptions.title')}
              options={plans.map(createOption)}
              value={plan.id}
              onChange={(id) => navigation.setParams({ planId: id, applicationId: undefined })}
            />
            {applications.length > 0 ? (
              <ChoicePicker
                isCompact
                label={t('prescriptions.comparison.log')}
                options={applications.map(createOption)}
                value={application?.id}
                onChange={(id) => navigation.setParams({ applicationId: id })}
              />
            ) : null}
          </Card>
        </>
      </Columns>
    </ScrollScreen>
  );
}

export default withField(ComparisonScreen);
