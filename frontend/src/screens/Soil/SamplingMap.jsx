import { useTranslation } from 'react-i18next';
import { Circle, G, Polyline, Text } from 'react-native-svg';
import { SVG_FONT_FAMILY } from '../../constants/svgFont';
import { COLORS } from '../../constants/theme';
import GridPreview from '../Analysis/GridPreview';

const NUMBERED_RADIUS_PX = 10;
const DOT_RADIUS_PX = 3.5;
/** More numbers would cover each other, so then only the first point has one. */
const MAX_NUMBERED_COUNT = 60;

/** The field with a plan's `positions`, numbered and joined in walking order. */
export default function SamplingMap({ positions, ...previewProps }) {
  const { t } = useTranslation();

  function renderRoute(viewport) {
    const pixels = positions.map((position) => viewport.project(position));
    return (
      <>
        <Polyline
          points={pixels.join(' ')}
          fill="none"
          stroke={COLORS.header}
          strokeDasharray="4 3"
        />
        {pixels.map(([x, y], index) => {
          const hasNumber = index === 0 || pixels.length <= MAX_NUMBERED_COUNT;
          return (
            <G key={index} testID="sample-point" transform={`translate(${x} ${y})`}>
              <Circle
                r={hasNumber ? NUMBERED_RADIUS_PX : DOT_RADIUS_PX}
                fill={COLORS.header}
                stroke={COLORS.card}
              />
              {hasNumber ? (
                <Text
                  y={4}
                  textAnchor="middle"
                  fontSize={11}
                  fontWeight="700"
                  fontFamily={SVG_FONT_FAMILY}
                  fill={COLORS.card}
                >
                  {index + 1}
                </Text>
              ) : null}
            </G>
          );
        })}
      </>
    );
  }

  return <GridPreview {...previewProps} label={t('soil.plans.map')} renderOverlay={renderRoute} />;
}
