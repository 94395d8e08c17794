import { computeBounds, getGridPosition, padBounds } from '@barazda/core';
import { useMemo } from 'react';
import { GROUND_RADIUS_FACTOR } from '../../constants/spatial';
import { useBoundsImages, useMapTiles } from '../map/useMapTiles';

/** An orthophoto is stored this far beyond its field. */
const ORTHOPHOTO_MARGIN_M = 30;

/** The map tiles of the ground around the 3D model: `{ tiles, orthophotoTiles, attribution }`. */
export function useGroundTiles({ tree: { grid }, center: [column, row], radius }, orthophoto) {
  const bounds = useMemo(() => {
    const extent = GROUND_RADIUS_FACTOR * radius;
    return [
      ...getGridPosition(grid, row + extent, column - extent),
      ...getGridPosition(grid, row - extent, column + extent),
    ];
  }, [grid, column, row, radius]);
  const orthophotoTiles = useBoundsImages(
    orthophoto?.loader,
    padBounds(computeBounds(grid.boundary), ORTHOPHOTO_MARGIN_M),
  );
  return { ...useMapTiles(bounds), orthophotoTiles };
}
