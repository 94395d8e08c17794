import { getMarginSelection } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import { useFormatPeriod } from '../../hooks/readings/useFormatPeriod';
import { useFormatters } from '../../hooks/useFormatters';
import { formatResult } from '../../utils/formatResult';
import { joinParts } from '../Records/eventPresentation';
import { getPricesParams } from './priceSubjects';

function ResultLinks({ result, moneyUnits, onNavigate }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatPeriod = useFormatPeriod();
  const { fieldId, operations, price } = result;
  const texts = formatResult(result, moneyUnits, formatters);
  const marginSelection = price && getMarginSelection(result);
  const openScreen = (name, params) => onNavigate(name, { fieldId, ...params });

  function renderHarvest(operation) {
    const { id, amount, rate, selection, lastDayKey } = operation;
    const figures = { ...operation, massTonnes: amount, yieldTonnesPerHa: rate };
    const { massTonnes, yieldTonnesPerHa } = formatResult(figures, moneyUnits, formatters);
    return (
      <ListRow
        key={id}
        icon="basket-outline"
        title={joinParts([massTonnes, yieldTonnesPerHa])}
        subtitle={joinParts([result.cropName, formatPeriod(operation)])}
        onPress={() => openScreen('Operation', selection ?? { dayKey: lastDayKey })}
      />
    );
  }

  return (
    <>
      {operations.map(renderHarvest)}
      {marginSelection ? (
        <ListRow
          icon="layers-outline"
          title={t('results.margin.map')}
          onPress={() => openScreen('FieldView', marginSelection)}
        />
      ) : null}
      {price === undefined ? null : (
        <ListRow
          icon="cash-outline"
          title={t(price ? 'results.prices.title' : 'results.prices.enter')}
          subtitle={
            price &&
            t('results.margin.value', { value: joinParts([texts.marginPerHa, texts.margin]) })
          }
          onPress={() => openScreen('Prices', getPricesParams(result))}
        />
      )}
      <ListRow
        icon="document-text-outline"
        title={t('results.report.title')}
        onPress={() => openScreen('Report', { year: String(result.harvestYear) })}
      />
      <ListRow
        icon="map-outline"
        title={t('results.openField')}
        onPress={() => openScreen('FieldView', operations.at(-1).selection)}
      />
    </>
  );
}

/** Where a row's figures come from: each of its harvests, and its price. */
export default function ResultSheet({ result, onClose, ...linkProps }) {
  return (
    <Sheet isOpen={Boolean(result)} title={result?.fieldName} onClose={onClose}>
      {result ? <ResultLinks result={result} {...linkProps} /> : null}
    </Sheet>
  );
}
