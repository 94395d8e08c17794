import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

/** A row for each value of a price record, as it is stored. */
export default function PriceDetails({ record }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return Object.entries({ pricePerTonne: formatNumber, costPerHa: formatNumber, currency: String })
    .filter(([key]) => record[key] !== undefined)
    .map(([key, formatValue]) => (
      <DetailRow
        key={key}
        label={t(`results.prices.stored.${key}`)}
        value={formatValue(record[key])}
      />
    ));
}
