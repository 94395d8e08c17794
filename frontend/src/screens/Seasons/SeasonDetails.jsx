import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import { useFormatters } from '../../hooks/useFormatters';

/** A row for each value of `season` other than its crop. */
export default function SeasonDetails({ season }) {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatters();
  const formatters = {
    variety: String,
    sownOn: formatDay,
    standardMoisturePct: formatNumber,
    bushelWeightLb: formatNumber,
  };
  return Object.entries(formatters)
    .filter(([key]) => season[key])
    .map(([key, formatValue]) => (
      <DetailRow key={key} label={t(`seasons.form.${key}`)} value={formatValue(season[key])} />
    ));
}
