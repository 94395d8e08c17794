import { listHarvests } from '@barazda/core';
import { least } from 'd3-array';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useLayer } from '../../hooks/layers/useLayer';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useSelectionParams } from '../../hooks/layers/useSelectionParams';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import { getPricesParams } from '../Results/priceSubjects';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import CalculationCard from './CalculationCard';
import CleaningLinkCard from './CleaningLinkCard';
import ResultCard from './ResultCard';
import SharesCard from './SharesCard';
import WeighingsCard from './WeighingsCard';

function findWeighedHarvest(context, dayKey) {
  const harvests = listHarvests(context).filter(({ operation }) => operation);
  return least(harvests, ({ lastDayKey }) => Math.abs(Date.parse(lastDayKey) - Date.parse(dayKey)))
    ?.operation;
}

/** The route has a layer selection or, for a harvest without a monitor's log, only its `dayKey`. */
function OperationScreen({ navigation, field, isOwner }) {
  const { t } = useTranslation();
  const [selection] = useSelectionParams();
  const layerInputs = useLayerContext(field, ['machine']);
  const { layer, status, error, retry } = useLayer(layerInputs, selection.source && selection);
  const operation = selection.source
    ? layer?.operation
    : findWeighedHarvest(layerInputs.context, selection.dayKey);
  const operationType = operation?.operationType;
  const openScreen = (name, params) => navigation.navigate(name, { fieldId: field.id, ...params });

  useLayoutEffect(() => {
    if (operationType) navigation.setOptions({ title: t(`operations.types.${operationType}`) });
  }, [navigation, operationType, t]);

  if (!operation && !error) {
    return status === 'loading' || layerInputs.inputStates.operations.status === 'loading' ? (
      <LoadingState />
    ) : (
      <EmptyState
        icon="basket-outline"
        title={t('operations.missing.title')}
        hint={t('operations.missing.hint')}
        actionLabel={t('operations.missing.action')}
        onAction={field.canEdit && (() => openScreen('Uploads', { kind: 'machine' }))}
      />
    );
  }
  return (
    <>
      <SyncBanner />
      <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
        <ErrorBanner error={error} onRetry={retry} />
        {operation ? (
          <Columns>
            <>
              <ResultCard
                operation={operation}
                isOutdated={layer?.isOutdated}
                canEdit={field.canEdit}
                onNavigate={openScreen}
              />
              <CalculationCard
                operation={operation}
                onEditCrop={
                  isOwner && (() => openScreen('Season', { seasonId: operation.seasonId }))
                }
              />
            </>
            <>
              {operationType === 'harvest' ? (
                <WeighingsCard field={field} operation={operation} onNavigate={openScreen} />
              ) : null}
              {operationType === 'harvest' && isOwner ? (
                <Card>
                  <ListRow
                    icon="cash-outline"
                    title={t('results.prices.title')}
                    subtitle={t('results.prices.purpose')}
                    onPress={() => openScreen('Prices', getPricesParams(operation))}
                  />
                </Card>
              ) : null}
              <SharesCard operation={operation} />
              {operationType === 'harvest' && layer ? (
                <CleaningLinkCard
                  operation={operation}
                  onPress={() => openScreen('Cleaning', selection)}
                />
              ) : null}
            </>
          </Columns>
        ) : null}
      </ScrollScreen>
    </>
  );
}

export default withField(OperationScreen);
