import { getDisplayConversion } from '@barazda/core';
import { G, Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferences } from '../../hooks/usePreferences';
import MapLabel from '../map/MapLabel';

const LINE_HEIGHT_PX = 14;
/** In pixels. Points without a name are samples, of which there are many. */
const NAMED_SYMBOL = { size: 12, labelWidth: 70 };
const PLAIN_SYMBOL = { size: 6, labelWidth: 40 };
const MAX_NAME_LENGTH = 18;

const shortenName = (name) =>
  name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;

/**
 * Drops a label or a sample that would overlap an earlier one; zooming in brings it back. The
 * labelled points come last, so that no other covers their text.
 */
function layoutPoints(points, viewport) {
  const [plainPoints, labelledPoints] = [[], []];
  for (const point of points) {
    const [x, y] = viewport.project(point.position);
    const { size, labelWidth } = point.name ? NAMED_SYMBOL : PLAIN_SYMBOL;
    const isNear = (others, width, height) =>
      others.some((other) => Math.abs(other.x - x) < width && Math.abs(other.y - y) < height);
    const hasLabel = !isNear(labelledPoints, labelWidth, 2 * LINE_HEIGHT_PX);
    if (hasLabel || point.name || !isNear(plainPoints, 2 * size, 2 * size))
      (hasLabel ? labelledPoints : plainPoints).push({ ...point, x, y, size, hasLabel });
  }
  return [...plainPoints, ...labelledPoints];
}

/** A layer's `overlay`: `points` of `{ id, name?, position, value }`, with values in its `unit`. */
export default function LayerOverlay({ overlay: { points, unit }, viewport }) {
  const { formatNumber, formatQuantity } = useFormatters();
  const { convert } = getDisplayConversion(unit, usePreferences().unitSystem);
  const listLines = ({ name, value }) =>
    name ? [formatQuantity(value, unit), shortenName(name)] : [formatNumber(convert(value))];
  return layoutPoints(points, viewport).map(({ id, x, y, size, hasLabel, ...point }) => (
    <G key={id} testID="layer-point" transform={`translate(${x} ${y})`}>
      <Rect
        x={-size / 2}
        y={-size / 2}
        width={size}
        height={size}
        rx={3}
        fill={COLORS.header}
        stroke={COLORS.card}
        strokeWidth={size / 6}
      />
      {hasLabel
        ? listLines(point).map((text, lineIndex) => (
            <MapLabel
              key={lineIndex}
              x={0}
              y={size / 2 + (lineIndex + 1) * LINE_HEIGHT_PX}
              text={text}
            />
          ))
        : null}
    </G>
  ));
}
