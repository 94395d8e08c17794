import { getDisplayConversion } from '@barazda/core';
import { max, range } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import ChartFrame from '../../components/charts/ChartFrame';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import { formatLayerTitle } from '../../utils/formatLayerTitle';

const BAR_GAP_PX = 3;
/** Characters of tick labels that fit on a 360-point screen. */
const MAX_LABEL_CHARACTER_COUNT = 26;

/** The area in each class of the layer's legend, in the colours of the map. */
export default function HistogramChart({ layer, classAreasHa }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormatters();
  const { unit: areaUnit, convert } = getDisplayConversion('ha', usePreferences().unitSystem);
  const { breaks, colors } = layer.scale;
  const areas = classAreasHa.map((areaHa) => convert(areaHa));
  const breakLabels = breaks.map((value) => formatNumber(value, 8));
  const tickStep = Math.ceil(breakLabels.join('').length / MAX_LABEL_CHARACTER_COUNT);
  return (
    <ChartFrame
      label={t('analysis.statistics.histogram')}
      xDomain={[0, colors.length]}
      xTicks={range(1, colors.length, tickStep)}
      formatXTick={(tick) => breakLabels[tick - 1]}
      xTitle={formatLayerTitle(layer, formatUnit)}
      yDomain={[0, max(areas)]}
      yTitle={areaUnit}
    >
      {({ xScale, yScale }) =>
        areas.map((area, classIndex) => (
          <Rect
            key={classIndex}
            x={xScale(classIndex) + BAR_GAP_PX / 2}
            y={yScale(area)}
            width={xScale(1) - xScale(0) - BAR_GAP_PX}
            height={yScale(0) - yScale(area)}
            rx={3}
            fill={colors[classIndex]}
            stroke={COLORS.noData}
            strokeWidth={0.5}
          />
        ))
      }
    </ChartFrame>
  );
}
