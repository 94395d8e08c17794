import {
  computePrescriptionTotals,
  getPrescriptionMetricKey,
  measureTreatedGround,
} from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import ScrollScreen from '../../components/ScrollScreen';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { usePrescriptions } from '../../hooks/prescriptions/usePrescriptions';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useFormatters } from '../../hooks/useFormatters';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import SyncBanner from '../Sync/SyncBanner';
import SyncFailurePanel from '../Sync/SyncFailurePanel';
import withField from '../withField';
import MissingState from './MissingState';
import PrescriptionMap from './PrescriptionMap';
import RateList from './RateList';
import TerminalCard from './TerminalCard';
import TotalsText from './TotalsText';
import { formatSeasonLabel } from './seasonLabels';

function SummaryCard({ field, grid, prescription }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { product, seasonId, rates, rateUnit, zoneMap, untreatedMarkers } = prescription;
  const ground = measureTreatedGround(grid, prescription);
  const totals = computePrescriptionTotals(prescription, ground.zoneAreasHa);
  return (
    <Card>
      <AppText variant="label" role="heading">
        {`${product} · ${formatSeasonLabel(t, field, seasonId)}`}
      </AppText>
      <TotalsText totals={totals} rateUnit={rateUnit} variant="heading" />
      <PrescriptionMap
        field={field}
        grid={grid}
        zoneMap={zoneMap}
        untreatedMarkers={untreatedMarkers}
      />
      <RateList zoneMap={zoneMap} ground={ground} rates={rates} rateUnit={rateUnit} />
      <DetailRow
        label={t('prescriptions.meanRate')}
        value={formatQuantity(totals.meanRate, rateUnit)}
      />
    </Card>
  );
}

function PrescriptionScreen({ navigation, route, field, grid, canEdit }) {
  const { t } = useTranslation();
  const { prescriptionId } = route.params;
  const { prescriptions, ...loadState } = usePrescriptions(field);
  const { canModify, deleteRecord } = useRecordActions(field);
  const prescription = prescriptions.find(({ id }) => id === prescriptionId);
  const confirmAndDelete = useConfirmedDeletion('prescriptions.delete', () =>
    deleteRecord('prescriptions', prescription),
  );
  if (!prescription) return <MissingState {...loadState} />;

  const openScreen = (name, params) => navigation.navigate(name, { fieldId: field.id, ...params });
  async function deletePrescription() {
    if (await confirmAndDelete({ name: prescription.product })) navigation.goBack();
  }
  const leading = (
    <>
      <SyncFailurePanel recordId={prescriptionId} />
      <SummaryCard field={field} grid={grid} prescription={prescription} />
    </>
  );
  return (
    <>
      <SyncBanner />
      <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
        <Columns>
          {leading}
          <>
            <TerminalCard field={field} prescription={prescription} />
            <Card>
              <ListRow
                icon="git-compare-outline"
                title={t('prescriptions.comparison.title')}
                subtitle={t('prescriptions.comparison.hint')}
                onPress={() =>
                  openScreen('PlannedAndApplied', {
                    planId: getPrescriptionMetricKey(prescription),
                  })
                }
              />
            </Card>
            {canEdit && canModify(prescription) ? (
              <>
                <Button
                  variant="secondary"
                  icon="create-outline"
                  label={t('common.edit')}
                  onPress={() => openScreen('PrescriptionEditor', { prescriptionId })}
                />
                <Button
                  variant="danger"
                  icon="trash-outline"
                  label={t('common.delete')}
                  onPress={deletePrescription}
                />
              </>
            ) : null}
          </>
        </Columns>
      </ScrollScreen>
    </>
  );
}

export default withField(PrescriptionScreen);
