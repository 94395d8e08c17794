import { computeDistanceM, getCell } from '@barazda/core';
import { least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import CellValueSection from '../FieldView/CellValueSection';
import { EstimateBasis } from './EstimateSummary';

export default function CellEstimateSection({ grid, cellIndex, layerState, children }) {
  const { t } = useTranslation();
  const { formatDistance, formatSummaryValue } = useFormatters();
  const { layer } = layerState;
  const { centroid } = getCell(grid, cellIndex);
  const getDistanceM = ({ position }) => computeDistanceM(centroid, position);
  const sample = least(
    layer.estimate.samples.filter(({ position, area }) => position && !area),
    getDistanceM,
  );
  return (
    <>
      <View>
        <CellValueSection layerState={layerState} cellIndex={cellIndex} />
        <EstimateBasis layerState={layerState} />
      </View>
      {children}
      {sample ? (
        <ListRow
          icon="flask-outline"
          title={t('soil.estimate.nearestSample')}
          subtitle={[sample.name, formatDistance(getDistanceM(sample))].filter(Boolean).join(' · ')}
          trailing={<AppText variant="strong">{formatSummaryValue(layer, sample.value)}</AppText>}
        />
      ) : null}
    </>
  );
}
