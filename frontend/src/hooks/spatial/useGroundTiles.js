import { getGridPosition } from '@barazda/core';
import { useMemo } from 'react';
import { GROUND_RADIUS_FACTOR } from '../../constants/spatial';
import { useMapTiles } from '../map/useMapTiles';

/** The map tiles of the ground around the 3D model: `{ tiles, attribution }`. */
export function useGroundTiles({ tree: { grid }, center: [column, row], radius }) {
  const bounds = useMemo(() => {
    const extent = GROUND_RADIUS_FACTOR * radius;
    return [
      ...getGridPosition(grid, row + extent, column - extent),
      ...getGridPosition(grid, row - extent, column + extent),
    ];
  }, [grid, column, row, radius]);
  return useMapTiles(bounds);
}
