import {
  areYieldsOfDifferentCrops,
  compareLayers,
  createDifferenceLayer,
  createRelativeLayer,
  measureCells,
} from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import StatisticRow from '../../components/StatisticRow';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLayerTitle } from '../../utils/formatLayerTitle';
import CategoryCard from './CategoryCard';
import Columns from './Columns';
import LinkedGridsCard from './LinkedGridsCard';
import ScatterChart from './ScatterChart';

const DIFFERENCE_SYMBOL = 'A − B';

const addSymbol = (layer, symbol) => ({ ...layer, symbol, label: `${symbol}: ${layer.label}` });

function CorrelationCard({ layers, comparison, selectedCellIndex, onSelectCell }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormatters();
  const { cellIndexes, correlation, outcome } = comparison;
  if (correlation === null) return <Banner message={t(`analysis.compare.outcomes.${outcome}`)} />;
  const sentence = t(`analysis.compare.outcomes.${outcome}`, {
    first: layers[0].metric.label,
    second: layers[1].metric.label,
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
        xTitle={formatLayerTitle(layers[1], formatUnit)}
        yTitle={formatLayerTitle(layers[0], formatUnit)}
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
export default function CompareTab({ firstLayer, secondLayer, ...sharedProps }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const { field, grid } = sharedProps;
  const isRelative = areYieldsOfDifferentCrops(field, [firstLayer, secondLayer]);
  const { layers, comparison, differenceLayer } = useMemo(() => {
    const pair = [addSymbol(firstLayer, 'A'), addSymbol(secondLayer, 'B')].map((layer) =>
      isRelative ? createRelativeLayer(grid, layer) : layer,
    );
    const difference = createDifferenceLayer(...pair, DIFFERENCE_SYMBOL);
    return {
      layers: pair,
      comparison: compareLayers(...pair),
      differenceLayer: difference && { ...difference, symbol: DIFFERENCE_SYMBOL },
    };
  }, [firstLayer, secondLayer, isRelative, grid]);

  const categoricalLayer = layers.find(({ categories }) => categories);
  const numericLayer = layers.find(({ categories }) => !categories);

  function renderRelationship() {
    if (!categoricalLayer)
      return <CorrelationCard {...sharedProps} layers={layers} comparison={comparison} />;
    if (!numericLayer) return <Banner message={t('analysis.compare.bothCategorical')} />;
    return (
      <CategoryCard
        title={t('analysis.compare.categoryMeans', { metric: numericLayer.metric.label })}
        layer={categoricalLayer}
        grid={grid}
        values={numericLayer.values}
        formatClass={({ mean }) => formatValue(mean, numericLayer.unit)}
      />
    );
  }

  return (
    <>
      {isRelative ? <Banner message={t('analysis.compare.relativeYield')} /> : null}
      <Columns>
        <LinkedGridsCard {...sharedProps} layers={layers}>
          <AppText variant="caption">{t('analysis.compare.selectHint')}</AppText>
        </LinkedGridsCard>
        <>
          {renderRelationship()}
          {differenceLayer && comparison.cellIndexes.length > 0 ? (
            <LinkedGridsCard
              {...sharedProps}
              title={t('analysis.compare.difference')}
              layers={[differenceLayer]}
            >
              {isRelative ? null : (
                <DetailRow
                  label={t('analysis.compare.meanDifference')}
                  value={formatValue(
                    measureCells(grid, differenceLayer.values).mean,
                    differenceLayer.unit,
                  )}
                />
              )}
            </LinkedGridsCard>
          ) : null}
          {differenceLayer || categoricalLayer ? null : (
            <AppText variant="caption">{t('analysis.compare.unitsDiffer')}</AppText>
          )}
        </>
      </Columns>
    </>
  );
}
