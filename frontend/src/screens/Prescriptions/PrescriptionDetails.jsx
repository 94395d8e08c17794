import { formatZoneLabel } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

/** A prescription's product and rates from its record alone. Renders nothing for other records. */
export default function PrescriptionDetails({ record: { product, rates, rateUnit } }) {
  const { t } = useTranslation();
  const { formatEnteredQuantity } = useFormatters();
  if (!rates) return null;
  return (
    <>
      <DetailRow label={t('prescriptions.editor.product')} value={product} />
      {rates.map((rate, zoneIndex) => (
        <DetailRow
          key={zoneIndex}
          label={formatZoneLabel(t, {}, zoneIndex)}
          value={formatEnteredQuantity(rate, rateUnit)}
        />
      ))}
    </>
  );
}
