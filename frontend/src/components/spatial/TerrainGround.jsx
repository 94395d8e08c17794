import { buildGeometryPath, convertToGridPoint } from '@barazda/core';
import { memo, useId } from 'react';
import { Defs, G, Image, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GROUND_RADIUS_FACTOR } from '../../constants/spatial';
import { SPATIAL_COLORS } from '../../constants/spatialColors';

// The ground is drawn once, in units of which the field's radius has this many.
const FIELD_RADIUS = 200;
const GROUND_RADIUS = GROUND_RADIUS_FACTOR * FIELD_RADIUS;
// The fade also covers the tiles that reach beyond the ground.
const COVER_RADIUS = 40 * GROUND_RADIUS;
const TILE_OVERLAP = 0.6;
const SHADOW_WIDTHS = [26, 18, 11, 5];

const createSquare = (radius) => ({
  x: -radius,
  y: -radius,
  width: 2 * radius,
  height: 2 * radius,
});

const GroundPicture = memo(function GroundPicture({ terrain, boundary, tiles, orthophotoTiles }) {
  const gradientId = `ground${useId().replace(/\W/g, '')}`;
  const project = (position) =>
    convertToGridPoint(terrain.tree.grid, position).map(
      (value, axis) => ((value - terrain.center[axis]) * FIELD_RADIUS) / terrain.radius,
    );
  const outlinePath = buildGeometryPath(boundary, project);
  const renderTile = ({ key, uri, bounds: [west, south, east, north] }) => {
    const [left, top] = project([west, north]);
    const [right, bottom] = project([east, south]);
    return (
      <Image
        key={key}
        href={{ uri }}
        x={left}
        y={top}
        width={right - left + TILE_OVERLAP}
        height={bottom - top + TILE_OVERLAP}
        preserveAspectRatio="none"
      />
    );
  };

  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={GROUND_RADIUS}
        >
          <Stop offset={0.35} stopColor={SPATIAL_COLORS.backdrop} stopOpacity={0.15} />
          <Stop offset={1} stopColor={SPATIAL_COLORS.backdrop} stopOpacity={1} />
        </RadialGradient>
      </Defs>
      <Rect {...createSquare(GROUND_RADIUS)} fill={SPATIAL_COLORS.ground} />
      {tiles.map(renderTile)}
      <Rect {...createSquare(COVER_RADIUS)} fill={`url(#${gradientId})`} />
      {SHADOW_WIDTHS.map((width) => (
        <Path
          key={width}
          d={outlinePath}
          fill="none"
          stroke={SPATIAL_COLORS.shadow}
          strokeOpacity={0.1}
          strokeWidth={width}
          strokeLinejoin="round"
        />
      ))}
      {orthophotoTiles.map(renderTile)}
    </>
  );
});

/** The map around the model, fading into the backdrop. A gesture changes only its transform. */
export default function TerrainGround({ terrain, view: { matrix }, ...pictureProps }) {
  const scale = terrain.radius / FIELD_RADIUS;
  const [column, row] = terrain.center;
  const transform = [
    ...[0, 1, 4, 5].map((index) => matrix[index] * scale),
    ...[0, 1].map(
      (axis) =>
        matrix[axis] * column +
        matrix[4 + axis] * row +
        matrix[8 + axis] * terrain.baseHeight +
        matrix[12 + axis],
    ),
  ];
  return (
    <G transform={`matrix(${transform.join(' ')})`}>
      <GroundPicture terrain={terrain} {...pictureProps} />
    </G>
  );
}
