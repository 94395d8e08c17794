import { computeWalkGuidance } from '@barazda/core';
import { Circle, G, Line } from 'react-native-svg';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';
import RouteOverlay from '../field/RouteOverlay';
import DestinationRing from './DestinationRing';

// Bounds the dash count when the user is far outside the viewport.
const MAX_DASHED_LENGTH_PX = 4000;

function RouteLine({ from: [x1, y1], to: [x2, y2] }) {
  const line = { x1, y1, x2, y2, strokeLinecap: 'round' };
  const isDashed = Math.hypot(x2 - x1, y2 - y1) < MAX_DASHED_LENGTH_PX;
  const strokeDasharray = isDashed ? '0.1 10' : undefined;
  return (
    <G strokeDasharray={strokeDasharray}>
      <Line {...line} stroke={COLORS.card} strokeWidth={7.5} />
      <Line {...line} stroke={SPATIAL_COLORS.position} strokeWidth={5} />
    </G>
  );
}

/** Map overlay: the user's position with its accuracy circle, and the route through `walkTarget`. */
export default function PositionOverlay({ viewport, fix, walkTarget }) {
  const user = fix && viewport.project(fix.position);
  const guidance = fix && walkTarget && computeWalkGuidance(fix, walkTarget);
  const target = walkTarget && viewport.project(guidance?.destination ?? walkTarget.position);

  return (
    <G>
      {walkTarget?.laterStops.length > 0 && (
        <RouteOverlay viewport={viewport} stops={[walkTarget, ...walkTarget.laterStops]} />
      )}
      {user && target && <RouteLine from={target} to={user} />}
      {target && <DestinationRing x={target[0]} y={target[1]} />}
      {user && (
        <G fill={SPATIAL_COLORS.position}>
          <Circle
            cx={user[0]}
            cy={user[1]}
            r={fix.accuracyM / viewport.metersPerPixel}
            fillOpacity={0.18}
          />
          <Circle
            testID="my-position"
            cx={user[0]}
            cy={user[1]}
            r={7}
            stroke={COLORS.card}
            strokeWidth={2.5}
          />
        </G>
      )}
    </G>
  );
}
