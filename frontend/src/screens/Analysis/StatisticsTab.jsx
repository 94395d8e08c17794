import { computeLayerStatistics } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import Legend from '../../components/field/Legend';
import ProgressBar from '../../components/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';
import CategoryCard from './CategoryCard';
import Columns from './Columns';
import GridPreview from './GridPreview';
import HistogramChart from './HistogramChart';
import NoCellDataState from './NoCellDataState';

function ReadingStatisticsCard({ layer }) {
  const { t } = useTranslation();
  const { formatNumber, formatSummaryValue } = useFormatters();
  const { field, cells, rainfall, usesCellGround } = layer.summary;
  // A cleaned map leaves out the extreme readings, and uses those outside the cells' squares.
  const isRaw = !layer.operation && !layer.period.isMap;
  const formatReading = (value) => formatSummaryValue(layer, value);
  return (
    <Card title={t(rainfall ? 'readings.rainfall.periodTotal' : 'readings.fieldMean')}>
      <AppText variant="statistic">
        {formatReading(rainfall ? rainfall.fieldTotal : field.mean)}
      </AppText>
      {rainfall ? (
        <DetailRow label={t('analysis.statistics.readingMean')} value={formatReading(field.mean)} />
      ) : null}
      {isRaw ? (
        <DetailRow
          label={t('analysis.statistics.readingRange')}
          value={`${formatReading(field.minimum)} – ${formatReading(field.maximum)}`}
        />
      ) : null}
      {layer.period.isMap ? null : (
        <DetailRow
          label={t('analysis.statistics.readingCount')}
          value={formatNumber(field.readingCount)}
        />
      )}
      {isRaw && cells.outsideCount > 0 ? (
        <DetailRow
          label={t(`analysis.statistics.${usesCellGround ? 'outsideFieldCount' : 'outsideCount'}`)}
          value={formatNumber(cells.outsideCount)}
        />
      ) : null}
    </Card>
  );
}

function CellStatisticsCard({ layer, grid, statistics }) {
  const { t } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  const formatCellValue = (value) => formatValue(value, layer.unit);
  const coverageLabel = t('analysis.statistics.coverage', {
    percent: formatValue(Math.floor(1000 * statistics.coverage) / 10, '%'),
    number: formatNumber(statistics.cellCount),
    total: formatNumber(grid.cellCount),
  });
  return (
    <Card title={t('analysis.statistics.cells')}>
      <ProgressBar label={coverageLabel} progress={statistics.coverage} />
      <DetailRow
        label={t('analysis.statistics.cellMean')}
        value={formatCellValue(statistics.mean)}
      />
      {layer.scale.breaks.length > 0 && statistics.minimum < statistics.maximum ? (
        <>
          <DetailRow
            label={t('analysis.statistics.cellRange')}
            value={`${formatCellValue(statistics.minimum)} – ${formatCellValue(statistics.maximum)}`}
          />
          <DetailRow
            label={t('analysis.statistics.standardDeviation')}
            value={formatCellValue(statistics.standardDeviation)}
          />
          <HistogramChart layer={layer} classAreasHa={statistics.classAreasHa} />
        </>
      ) : (
        <AppText variant="secondary">
          {t('analysis.uniform', { count: statistics.cellCount })}
        </AppText>
      )}
    </Card>
  );
}

export default function StatisticsTab({ field, grid, layer }) {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const statistics = useMemo(() => computeLayerStatistics(layer, grid), [layer, grid]);
  const readingCard = layer.summary?.field ? <ReadingStatisticsCard layer={layer} /> : null;
  if (!statistics) {
    return (
      <>
        {readingCard}
        <NoCellDataState />
      </>
    );
  }
  return (
    <Columns>
      {layer.scaleType === 'categorical' ? (
        <CategoryCard
          title={t('analysis.statistics.categoryAreas')}
          layer={layer}
          grid={grid}
          formatClass={({ areaHa }) => formatValue((100 * areaHa) / field.areaHa, '%', 0)}
        />
      ) : (
        <>
          {readingCard}
          <CellStatisticsCard layer={layer} grid={grid} statistics={statistics} />
        </>
      )}
      <Card>
        <GridPreview field={field} grid={grid} layer={layer} label={layer.label} />
        <Legend layer={layer} />
      </Card>
    </Columns>
  );
}
