import { buildGeometryPath, computeBounds, createLocalFrame } from '@barazda/core';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

const STROKE_WIDTH = 1.5;

function buildOutlinePath(boundary, size) {
  const [west, south, east, north] = computeBounds(boundary);
  const frame = createLocalFrame([(west + east) / 2, (south + north) / 2]);
  const halfExtentM = Math.max(...frame.toLocal([east, north]), 1);
  const pixelsPerMeter = (size / 2 - STROKE_WIDTH) / halfExtentM;
  return buildGeometryPath(boundary, (position) => {
    const point = frame.toLocal(position);
    return [size / 2 + point[0] * pixelsPerMeter, size / 2 - point[1] * pixelsPerMeter];
  });
}

/** A north-up thumbnail of a polygon, `size` points square. */
export default function FieldOutline({ boundary, size, color = COLORS.primary, fillColor }) {
  const path = useMemo(() => buildOutlinePath(boundary, size), [boundary, size]);
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path
        d={path}
        fill={fillColor ?? color}
        fillOpacity={fillColor ? 1 : 0.3}
        fillRule="evenodd"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
