import { paintZoneCells, resampleZoneCells } from '@barazda/core';
import { useMemo, useState } from 'react';

export const PAN_TOOL = 'pan';
/** About a fingertip, so zooming in is what makes the brush finer. */
const BRUSH_RADIUS_PX = 9;

/**
 * Paints the zone `tool` over `baseZoneMap`, which has its `grid`, through the MapView props in
 * `mapProps`. From the first stroke on, a change of `baseZoneMap` no longer shows in `zoneMap`.
 */
export function usePainting(grid, baseZoneMap) {
  const [selectedTool, setTool] = useState(0);
  // The zone map after each stroke.
  const [history, setHistory] = useState([]);
  const latest = history.at(-1) ?? baseZoneMap;
  const zoneMap = useMemo(
    () =>
      !latest || latest.grid === grid
        ? latest
        : {
            ...latest,
            grid,
            zoneIndexes: resampleZoneCells(latest.grid, latest.zoneIndexes, grid),
          },
    [latest, grid],
  );
  const tool = selectedTool >= zoneMap?.zones.length ? 0 : selectedTool;

  /** Paints at `position`, and returns the function that continues the stroke to another. */
  function startStroke(position, { metersPerPixel }) {
    const brush = { zoneIndex: tool, radiusM: BRUSH_RADIUS_PX * metersPerPixel };
    let { zoneIndexes } = zoneMap;
    let startPosition = position;
    function continueStroke(endPosition) {
      const previousIndexes = zoneIndexes;
      zoneIndexes = paintZoneCells(grid, zoneIndexes, { ...brush, startPosition, endPosition });
      startPosition = endPosition;
      if (zoneIndexes !== previousIndexes) setHistory([...history, { ...zoneMap, zoneIndexes }]);
    }
    continueStroke(position);
    return continueStroke;
  }

  const brushProps = {
    onPress: (position, { viewport }) => startStroke(position, viewport),
    findDragTarget({ x, y, viewport }) {
      const position = viewport.unproject([x, y]);
      const continueStroke = startStroke(position, viewport);
      return { position, onMove: continueStroke, onDrop: continueStroke };
    },
  };
  return {
    zoneMap,
    tool,
    setTool,
    mapProps: tool === PAN_TOOL ? {} : brushProps,
    isPainted: history.length > 0,
    undoStroke: () => setHistory(history.slice(0, -1)),
    discardStrokes: () => setHistory([]),
  };
}
