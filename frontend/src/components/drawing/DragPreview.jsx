import { Circle } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import OutlinedPath from '../field/OutlinedPath';

const CROSSHAIR_RADIUS_PX = 44;

/** The dragged vertex, its edges, and a crosshair that reaches out from under the finger. */
export default function DragPreview({ viewport, position, neighbors }) {
  const [x, y] = viewport.project(position);
  const edgePath = neighbors.map((neighbor) => `M${viewport.project(neighbor)}L${x} ${y}`).join('');
  const crosshairPath =
    `M${x - CROSSHAIR_RADIUS_PX} ${y}h${2 * CROSSHAIR_RADIUS_PX}` +
    `M${x} ${y - CROSSHAIR_RADIUS_PX}v${2 * CROSSHAIR_RADIUS_PX}`;
  return (
    <>
      {edgePath ? (
        <OutlinedPath
          casingColor={MAP_COLORS.casing}
          path={edgePath}
          color={MAP_COLORS.selectedHandle}
        />
      ) : null}
      <OutlinedPath
        casingColor={MAP_COLORS.casing}
        path={crosshairPath}
        color={MAP_COLORS.handle}
        width={1}
      />
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={MAP_COLORS.selectedHandle}
        stroke={MAP_COLORS.handle}
        strokeWidth={2}
      />
    </>
  );
}
