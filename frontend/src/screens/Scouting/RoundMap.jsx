import { computeDistanceM } from '@barazda/core';
import { pairs, sum } from 'd3-array';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Legend from '../../components/field/Legend';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../Records/eventPresentation';
import RouteMap from '../Spatial/RouteMap';

/** The stops of `round` on its `layer`, if that has loaded, with the length of the walk. */
export default function RoundMap({ round, layer, ...mapProps }) {
  const { t } = useTranslation();
  const { formatDistance, formatQuantity } = useFormatters();
  const { stops, fieldMean, unit, bushelWeightLb } = round;
  const positions = stops.map(({ position }) => position);
  const distance = formatDistance(sum(pairs(positions, computeDistanceM)));
  const mean = formatQuantity(fieldMean, unit, undefined, bushelWeightLb);
  return (
    <>
      <RouteMap {...mapProps} layer={layer} positions={positions} label={t('scouting.map.label')} />
      {layer ? <Legend layer={layer} /> : null}
      <AppText variant="secondary">
        {joinParts([
          t('scouting.map.distance', { distance }),
          Number.isFinite(fieldMean) && t('scouting.map.fieldMean', { mean }),
        ])}
      </AppText>
    </>
  );
}
