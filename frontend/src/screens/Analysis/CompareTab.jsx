import { compareLayers, createDifferenceLayer } from '@barazda/core';
import { mean } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import StatisticRow from '../../components/StatisticRow';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLayerTitle } from './formatLayerTitle';
import LinkedGridsCard from './LinkedGridsCard';
import ScatterChart from './ScatterChart';

const DIFFERENCE_SYMBOL = 'A − B';

const addSymbol = (layer, symbol) => ({ ...layer, symbol, label: `${symbol}: ${layer.label}` });

function CorrelationCard({ layers, metricNames, comparison, selectedCellIndex, onSelectCell }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { cellIndexes, correlation, outcome } = comparison;
  if (correlation === null) return <Banner message={t(`analysis.compare.outcomes.${outcome}`)} />;
  const sentence = t(`analysis.compare.outcomes.${outcome}`, {
    first: metricNames[0],
    second: metricNames[1],
    direction: t(correlation > 0 ? 'analysis.compare.higher' : 'analysis.compare.lower'),
  });
  return (
    <Card title={t('analysis.compare.relationship')}>
      <AppText>{sentence}</AppText>
      <StatisticRow
        items={[
          { label: t('analysis.compare.correlation'), value: formatNumber(correlation, 2) },
          { label: t('analysis.compare.cellCount'), value: formatNumber(cellIndexes.length) },
        ]}
      />
      <ScatterChart
        label={t('analysis.compare.scatter')}
        xTitle={formatLayerTitle(layers[1])}
        yTitle={formatLayerTitle(layers[0])}
        xValues={layers[1].values}
        yValues={layers[0].values}
        cellIndexes={cellIndexes}
        selectedCellIndex={selectedCellIndex}
        onSelectCell={onSelectCell}
      />
      {outcome === 'none' ? null : (
        <AppText variant="caption">{t('analysis.compare.noCause')}</AppText>
      )}
    </Card>
  );
}

/** Other props are the field, its grid and the cell selection that all views share. */
export default function CompareTab({ firstState, secondState, ...sharedProps }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const { layers, comparison, differenceLayer } = useMemo(() => {
    const pair = [addSymbol(firstState.layer, 'A'), addSymbol(secondState.layer, 'B')];
    const difference = createDifferenceLayer(...pair, DIFFERENCE_SYMBOL);
    return {
      layers: pair,
      comparison: compareLayers(...pair),
      differenceLayer: difference && { ...difference, symbol: DIFFERENCE_SYMBOL },
    };
  }, [firstState.layer, secondState.layer]);

  return (
    <>
      <LinkedGridsCard {...sharedProps} layers={layers}>
        <AppText variant="caption">{t('analysis.compare.selectHint')}</AppText>
      </LinkedGridsCard>
      <CorrelationCard
        {...sharedProps}
        layers={layers}
        metricNames={[firstState, secondState].map(({ summary }) => summary.metric.name)}
        comparison={comparison}
      />
      {differenceLayer && comparison.cellIndexes.length > 0 ? (
        <LinkedGridsCard
          {...sharedProps}
          title={t('analysis.compare.difference')}
          layers={[differenceLayer]}
        >
          <DetailRow
            label={t('analysis.compare.meanDifference')}
            value={formatValue(mean(differenceLayer.values), differenceLayer.unit)}
          />
        </LinkedGridsCard>
      ) : null}
      {differenceLayer ? null : (
        <AppText variant="caption">{t('analysis.compare.unitsDiffer')}</AppText>
      )}
    </>
  );
}
