import { computePrescriptionTotals, listPlans, measureTreatedGround } from '@barazda/core';
import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import SyncBadge from '../../components/sync/SyncBadge';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useFormatters } from '../../hooks/useFormatters';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import MissingState, { findPendingState } from './MissingState';
import { formatSeasonLabel } from './seasonLabels';

function PrescriptionRow({ grid, prescription, onPress }) {
  const { formatQuantity } = useFormatters();
  const { zoneAreasHa } = measureTreatedGround(grid, prescription);
  const { amount, amountUnit, meanRate } = computePrescriptionTotals(prescription, zoneAreasHa);
  const figures = [
    formatQuantity(amount, amountUnit),
    formatQuantity(meanRate, prescription.rateUnit),
  ];
  return (
    <ListRow
      icon="color-fill-outline"
      title={prescription.product}
      subtitle={[...figures, prescription.zoneMapName].join(' · ')}
      onPress={onPress}
    >
      <SyncBadge syncStatus={prescription.syncStatus} />
    </ListRow>
  );
}

function PrescriptionsScreen({ navigation, field, grid, canEdit }) {
  const { t } = useTranslation();
  const formatPeriod = useFormatPeriod();
  const { context, inputStates } = useLayerContext(field, ['maps']);
  const { prescriptions } = context;
  const importedPlans = listPlans(context).filter(({ metric }) => !metric.prescription);
  const openScreen = (name, params) => navigation.navigate(name, { fieldId: field.id, ...params });
  const chooseZones = canEdit ? () => openScreen('Zones') : undefined;

  if (prescriptions.length + importedPlans.length === 0) {
    const pendingState = findPendingState(inputStates.prescriptions, inputStates.catalog);
    if (pendingState)
      return <MissingState status={pendingState.status} error={pendingState.error} />;
    return (
      <EmptyState
        icon="color-fill-outline"
        title={t('prescriptions.empty.title')}
        hint={t('prescriptions.empty.hint')}
        actionLabel={t('prescriptions.add')}
        onAction={chooseZones}
      />
    );
  }
  return (
    <>
      <SyncBanner />
      <ScrollScreen
        footer={
          canEdit ? (
            <Button icon="add" label={t('prescriptions.add')} onPress={chooseZones} />
          ) : null
        }
      >
        {groups(prescriptions, ({ seasonId }) => seasonId).map(([seasonId, items]) => (
          <Card key={seasonId} title={formatSeasonLabel(t, field, seasonId)}>
            {items.map((prescription) => (
              <PrescriptionRow
                key={prescription.id}
                grid={grid}
                prescription={prescription}
                onPress={() => openScreen('Prescription', { prescriptionId: prescription.id })}
              />
            ))}
          </Card>
        ))}
        {importedPlans.length > 0 ? (
          <Card title={t('prescriptions.uploaded')}>
            {importedPlans.map(({ id, name, period }) => (
              <ListRow
                key={id}
                icon="git-compare-outline"
                title={name}
                subtitle={formatPeriod(period)}
                onPress={() => openScreen('PlannedAndApplied', { planId: id })}
              />
            ))}
          </Card>
        ) : null}
      </ScrollScreen>
    </>
  );
}

export default withField(PrescriptionsScreen);
