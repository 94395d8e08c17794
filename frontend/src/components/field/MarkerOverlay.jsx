import { buildGeometryPath, computeCentroid } from '@barazda/core';
import { COLORS } from '../../constants/theme';
import MarkerLabel from './MarkerLabel';
import OutlinedPath from './OutlinedPath';

const CHARACTER_WIDTH_PX = 7.5;
const LINE_HEIGHT_PX = 16;

/** Drops the text of a pin whose label would overlap an earlier one; zooming in brings it back. */
function layOutPins(markers, viewport) {
  const pins = [];
  for (const { id, name, geometry } of markers) {
    const [x, y] = viewport.project(computeCentroid(geometry));
    const isOverlapping = pins.some(
      (pin) =>
        pin.text &&
        Math.abs(pin.y - y) < LINE_HEIGHT_PX &&
        Math.abs(pin.x - x) < ((pin.text.length + name.length) * CHARACTER_WIDTH_PX) / 2,
    );
    pins.push({ id, x, y, text: isOverlapping ? null : name });
  }
  // From the top down, so that no pin is drawn over the label of the pin below it.
  return pins.sort((first, second) => first.y - second.y);
}

export default function MarkerOverlay({ markers, viewport }) {
  return (
    <>
      {markers
        .filter(({ geometry }) => geometry.type === 'Polygon')
        .map(({ id, geometry }) => (
          <OutlinedPath
            key={id}
            path={buildGeometryPath(geometry, viewport.project)}
            color={COLORS.marker}
          />
        ))}
      {layOutPins(markers, viewport).map(({ id, ...pin }) => (
        <MarkerLabel key={id} {...pin} />
      ))}
    </>
  );
}
