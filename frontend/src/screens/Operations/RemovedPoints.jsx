import { buildGeometryPath, listRemovedPositions } from '@barazda/core';
import { Path } from 'react-native-svg';
import { REMOVAL_COLORS } from '../../constants/removalColors';
import { COLORS } from '../../constants/theme';

const DOT_DIAMETER_PX = 3.5;

/** One path of round dots per reason: thousands of elements would slow the map down. */
export default function RemovedPoints({ grid, removals, viewport }) {
  const buildDot = (position) =>
    `M${viewport.project(position).map((pixel) => pixel.toFixed(1))}h.1`;
  return (
    <>
      <Path
        d={buildGeometryPath(grid.boundary, viewport.project)}
        fill={COLORS.page}
        fillRule="evenodd"
      />
      {removals
        .filter(({ steps }) => steps.length > 0)
        .map((removal) => (
          <Path
            key={removal.reason}
            testID={`removed-${removal.reason}`}
            d={listRemovedPositions(grid, removal).map(buildDot).join('')}
            stroke={REMOVAL_COLORS[removal.reason]}
            strokeWidth={DOT_DIAMETER_PX}
            strokeLinecap="round"
          />
        ))}
    </>
  );
}
