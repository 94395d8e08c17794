import { buildGeometryPath, createPolygon, listDrawingHandles } from '@barazda/core';
import { memo } from 'react';
import { Path } from 'react-native-svg';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS } from '../../constants/theme';
import OutlinedPath from '../field/OutlinedPath';

const MAX_LARGE_HANDLE_COUNT = 24;

/** All `points` as one path, since a dense boundary has hundreds of handles. */
function HandleCircles({ points, radius, ...pathProps }) {
  if (points.length === 0) return null;
  const arcs = `a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const path = points.map(({ x, y }) => `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arcs}`);
  return <Path d={path.join('')} {...pathProps} />;
}

function MidpointHandles({ points }) {
  if (points.length === 0) return null;
  const plusPath = points.map(({ x, y }) => `M${x - 3.5} ${y}h7M${x} ${y - 3.5}v7`).join('');
  return (
    <>
      <HandleCircles points={points} radius={7.5} fill={COLORS.header} />
      <Path d={plusPath} stroke={MAP_COLORS.handle} strokeWidth={1.5} strokeLinecap="round" />
    </>
  );
}

/** The SVG elements of a `useDrawing` result: its outline, then `children`, then its handles. */
function DrawingOverlay({ drawing, viewport, isInvalid = false, children }) {
  const { kind, rings, selectedVertex } = drawing;
  const drawnRings = rings.filter((ring) => ring.length > 1);
  const handles = listDrawingHandles(rings, viewport, selectedVertex);
  const vertices = handles.filter((handle) => !handle.isMidpoint);
  const highlightedVertices = vertices.filter(
    ({ position }) => kind === 'point' || position === selectedVertex?.position,
  );
  return (
    <>
      {drawnRings.length > 0 ? (
        <OutlinedPath
          casingColor={MAP_COLORS.casing}
          path={buildGeometryPath(createPolygon(drawnRings), viewport.project)}
          color={isInvalid ? MAP_COLORS.invalid : MAP_COLORS.drawing}
          fill={isInvalid ? MAP_COLORS.invalidFill : MAP_COLORS.drawingFill}
          fillRule="evenodd"
        />
      ) : null}
      {children}
      <MidpointHandles points={handles.filter((handle) => handle.isMidpoint)} />
      <HandleCircles
        testID="drawing-vertices"
        points={vertices}
        radius={vertices.length > MAX_LARGE_HANDLE_COUNT ? 5 : 8}
        fill={MAP_COLORS.handle}
        stroke={COLORS.header}
        strokeWidth={2}
      />
      <HandleCircles
        points={highlightedVertices}
        radius={11}
        fill={MAP_COLORS.selectedHandle}
        stroke={MAP_COLORS.handle}
        strokeWidth={3}
      />
    </>
  );
}

export default memo(DrawingOverlay);
