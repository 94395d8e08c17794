import { getPriceId } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useFields } from '../../hooks/fields/useFields';
import { AMOUNT_KEYS, getAmountConversions } from '../../hooks/results/usePriceForm';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';

/** The seasons to which the price of `priceId` applies, as the farm's or as their field's own. */
const listPricedSeasons = (fields, priceId) =>
  fields.flatMap(({ id, seasons }) =>
    seasons.filter((season) =>
      [undefined, id].some((fieldId) => getPriceId({ ...season, fieldId }) === priceId),
    ),
  );

/** A row for each value of a price record. Renders nothing for other records. */
export default function PriceDetails({ record }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { unitSystem } = usePreferences();
  const [season] = listPricedSeasons(useFields().fields, record.id);
  const conversions = getAmountConversions(unitSystem, season?.bushelWeightLb);
  return (
    <>
      {AMOUNT_KEYS.filter((key) => record[key] !== undefined).map((key) => (
        <DetailRow
          key={key}
          label={t(`results.prices.stored.${key}`, { unit: conversions[key].unit })}
          value={formatNumber(conversions[key].invert(record[key]), 2)}
        />
      ))}
      {record.currency ? (
        <DetailRow label={t('results.prices.currency')} value={record.currency} />
      ) : null}
    </>
  );
}
