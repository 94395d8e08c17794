import { paintZoneCells, parseZoneMap, resampleZoneCells } from '@barazda/core';
import { useMemo, useState } from 'react';

export const PAN_TOOL = 'pan';
/** About a fingertip, so zooming in is what makes the brush finer. */
const BRUSH_RADIUS_PX = 9;

/**
 * Paints the zone `tool` over `baseZoneMap`, which has its `grid`, through the MapView props in
 * `mapProps`. From the first stroke on, a change of `baseZoneMap` no longer shows in `zoneMap`.
 * A `draftRecord` counts as the first stroke.
 */
export function usePainting(grid, baseZoneMap, draftRecord) {
  const [selectedTool, setTool] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  // The zone map after each stroke.
  const [history, setHistory] = useState(() =>
    [draftRecord && parseZoneMap(draftRecord, grid)].filter(Boolean),
  );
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
      setIsDragging(true);
      return {
        position,
        onMove: continueStroke,
        onDrop: continueStroke,
        onEnd: () => setIsDragging(false),
      };
    },
  };
  return {
    zoneMap,
    tool,
    setTool,
    mapProps: tool === PAN_TOOL ? {} : brushProps,
    isDragging,
    isPainted: history.length > 0,
    undoStroke: () => setHistory(history.slice(0, -1)),
    discardStrokes: () => setHistory([]),
  };
}
