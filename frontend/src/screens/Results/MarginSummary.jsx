import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { formatResult } from '../../utils/formatResult';
import SummaryCard from '../Operations/SummaryCard';
import { joinParts } from '../Records/eventPresentation';
import { getPricesParams } from './priceSubjects';

/** Goes above the margin layer's legend, and opens the season's price. */
export default function MarginSummary({ layerState: { layer }, onNavigate }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { result, moneyUnits, lossAreaHa } = layer;
  if (!result) return null;
  const openPrices = () => onNavigate('Prices', getPricesParams(result));
  if (!result.price) {
    return (
      <Banner
        tone="neutral"
        message={t('results.margin.needsPrice')}
        actionLabel={t('results.prices.enter')}
        onAction={openPrices}
      />
    );
  }
  const texts = formatResult(result, moneyUnits, formatters);
  return (
    <SummaryCard
      testID="margin-card"
      caption={t('results.margin.value', { value: texts.margin })}
      text={joinParts([
        texts.marginPerHa,
        lossAreaHa > 0
          ? t('results.margin.lossArea', { area: formatters.formatArea(lossAreaHa) })
          : t('results.margin.noLoss'),
      ])}
      onPress={openPrices}
    />
  );
}
