import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';
import ProductTotals from './ProductTotals';

/** A treatment's details, under the product totals of `treatments`: by default, its own. */
export default function TreatmentDetails({ treatment, treatments = [treatment] }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { areaHa, crop, eppoCode, growthStage, target, preHarvestDays, operator } = treatment;
  const texts = {
    area: areaHa && formatArea(areaHa),
    crop,
    eppoCode,
    growthStage:
      growthStage && `${growthStage} · ${t(`treatment.principalStages.${growthStage[0]}`)}`,
    target,
    preHarvestDays: preHarvestDays?.toString(),
    operator,
  };

  return (
    <>
      <ProductTotals treatments={treatments} />
      {Object.entries(texts).map(([key, text]) =>
        text ? <DetailRow key={key} label={t(`treatment.${key}`)} value={text} /> : null,
      )}
    </>
  );
}
