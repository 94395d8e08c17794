import { G, Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import MapLabel from '../map/MapLabel';

const SYMBOL_SIZE_PX = 12;
const LINE_HEIGHT_PX = 14;
const LABEL_WIDTH_PX = 70;
const MAX_NAME_LENGTH = 18;

const shortenName = (name) =>
  name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;

/** Drops a label that would overlap an earlier one; zooming in brings it back. */
function layoutPoints(points, viewport) {
  const placedPoints = [];
  for (const point of points) {
    const [x, y] = viewport.project(point.position);
    const isCrowded = placedPoints.some(
      (other) =>
        other.hasLabel &&
        Math.abs(other.x - x) < LABEL_WIDTH_PX &&
        Math.abs(other.y - y) < 2 * LINE_HEIGHT_PX,
    );
    placedPoints.push({ ...point, x, y, hasLabel: !isCrowded });
  }
  return placedPoints;
}

/** A layer's `overlay`: `points` of `{ id, name, position, value }`, with values in its `unit`. */
export default function LayerOverlay({ overlay: { points, unit }, viewport }) {
  const { formatQuantity } = useFormatters();
  return layoutPoints(points, viewport).map(({ id, name, value, x, y, hasLabel }) => (
    <G key={id} testID="layer-point" transform={`translate(${x} ${y})`}>
      <Rect
        x={-SYMBOL_SIZE_PX / 2}
        y={-SYMBOL_SIZE_PX / 2}
        width={SYMBOL_SIZE_PX}
        height={SYMBOL_SIZE_PX}
        rx={3}
        fill={COLORS.header}
        stroke={COLORS.card}
        strokeWidth={2}
      />
      {hasLabel
        ? [formatQuantity(value, unit), shortenName(name)].map((text, lineIndex) => (
            <MapLabel
              key={lineIndex}
              x={0}
              y={SYMBOL_SIZE_PX / 2 + (lineIndex + 1) * LINE_HEIGHT_PX}
              text={text}
            />
          ))
        : null}
    </G>
  ));
}
