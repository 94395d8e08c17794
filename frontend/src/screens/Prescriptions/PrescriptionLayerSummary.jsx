import { computePrescriptionTotals } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useFormatters } from '../../hooks/useFormatters';

/** The total of a saved prescription's layer, as a link to its screen. */
export default function PrescriptionLayerSummary({ layerState: { layer }, onNavigate }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { prescription } = layer.metric;
  const { amount, amountUnit } = computePrescriptionTotals(prescription, layer.zoneAreasHa);
  return (
    <Button
      isCompact
      variant="secondary"
      icon="color-fill-outline"
      label={t('prescriptions.total', { amount: formatQuantity(amount, amountUnit) })}
      onPress={() => onNavigate('Prescription', { prescriptionId: prescription.id })}
    />
  );
}
