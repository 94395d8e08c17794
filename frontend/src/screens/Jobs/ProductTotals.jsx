import { NUTRIENT_KEYS, computeNutrientRates, computeProductTotals } from '@barazda/core';
import { sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import InputGroup from '../../components/InputGroup';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';

const MAX_DOSE_FRACTION_DIGITS = 6;
const TOTAL_UNITS = { waterLPerHa: 'l', seedsPerHa: 'seeds' };

/** The rate and total of each product of `treatments`. Under a `title`, only those with a total. */
export default function ProductTotals({ title, treatments }) {
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormatters();

  const describeNutrients = (product) =>
    (computeNutrientRates(product) ?? []).map(
      (rate, index) =>
        rate > 0 &&
        `${t(`treatment.${NUTRIENT_KEYS[index]}`)}\u00A0${formatQuantity(rate, 'kg/ha', 1)}`,
    );
  const productRows = computeProductTotals(treatments).map((product) => ({
    ...product,
    name: product.product ?? t('treatment.product'),
    rate: joinParts([
      product.dose && formatValue(product.dose, product.doseUnit, MAX_DOSE_FRACTION_DIGITS),
      product.authorisationNumber,
      ...describeNutrients(product),
    ]),
  }));
  const otherRows = Object.entries(TOTAL_UNITS)
    .filter(([key]) => treatments[0][key])
    .map(([key, unit]) => ({
      name: t(`treatment.${key}`),
      rate: formatQuantity(treatments[0][key], `${unit}/ha`),
      total: sum(treatments, (treatment) => treatment[key] * treatment.areaHa),
      unit,
    }));
  const rows = [...productRows, ...otherRows].filter(({ total }) => !title || total > 0);
  if (rows.length === 0) return null;

  return (
    <InputGroup label={title}>
      {rows.map(({ name, rate, total, unit }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={rate}
          trailing={
            total > 0 ? <AppText variant="title">{formatQuantity(total, unit)}</AppText> : null
          }
        />
      ))}
    </InputGroup>
  );
}
