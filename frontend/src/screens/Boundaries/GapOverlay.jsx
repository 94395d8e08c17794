import { buildGeometryPath } from '@barazda/core';
import OutlinedPath from '../../components/field/OutlinedPath';
import { MAP_COLORS } from '../../constants/mapColors';

/** The stretches of a walk that were not recorded, as dashed lines. */
export default function GapOverlay({ gaps, viewport }) {
  return (
    <OutlinedPath
      testID="walk-gaps"
      path={buildGeometryPath({ type: 'MultiLineString', coordinates: gaps }, viewport.project)}
      color={MAP_COLORS.gap}
      width={4}
      strokeDasharray="9 6"
    />
  );
}
