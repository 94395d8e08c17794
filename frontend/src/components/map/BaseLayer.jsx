import {
  buildGeometryPath,
  doBoundsIntersect,
  getTileBounds,
  getTileKey,
  getWorldSizePx,
  listTiles,
  selectSettlementLabels,
} from '@barazda/core';
import { Fragment, memo } from 'react';
import { Circle, Image, Path } from 'react-native-svg';
import { MAP_OVERSCAN_PX, MIN_DETAIL_ZOOM } from '../../constants/map';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS } from '../../constants/theme';
import MapCanvas from './MapCanvas';
import MapLabel from './MapLabel';

// Neighbouring tiles overlap slightly, because antialiasing would show a seam between them.
const TILE_BLEED_PX = 0.5;
const GRATICULE_LINES_PER_TILE = 8;

function TileImage({ viewport, bounds: [west, south, east, north], href }) {
  const [left, top] = viewport.project([west, north]);
  const [right, bottom] = viewport.project([east, south]);
  return (
    <Image
      href={href}
      x={left - TILE_BLEED_PX}
      y={top - TILE_BLEED_PX}
      width={right - left + 2 * TILE_BLEED_PX}
      height={bottom - top + 2 * TILE_BLEED_PX}
      preserveAspectRatio="none"
    />
  );
}

/** Lines fixed to the ground, which show movement and scale where there is no imagery. */
function Graticule({ viewport }) {
  const lineCount = GRATICULE_LINES_PER_TILE * 2 ** Math.floor(viewport.zoom);
  const spacingPx = getWorldSizePx(viewport.zoom) / lineCount;
  const [originX, originY] = viewport.project([0, 0]);
  const start = -MAP_OVERSCAN_PX;
  const right = viewport.width + MAP_OVERSCAN_PX;
  const bottom = viewport.height + MAP_OVERSCAN_PX;
  let path = '';
  for (let x = start + ((originX - start) % spacingPx); x < right; x += spacingPx) {
    path += `M${x.toFixed(1)} ${start}V${bottom}`;
  }
  for (let y = start + ((originY - start) % spacingPx); y < bottom; y += spacingPx) {
    path += `M${start} ${y.toFixed(1)}H${right}`;
  }
  return <Path d={path} stroke={MAP_COLORS.graticule} fill="none" />;
}

const Borders = memo(function Borders({ viewport, borders, isOnImagery }) {
  const visibleBounds = viewport.getBounds(MAP_OVERSCAN_PX);
  const coordinates = borders
    .filter((border) => doBoundsIntersect(border.bounds, visibleBounds))
    .map((border) => border.coordinates);
  return (
    <Path
      d={buildGeometryPath({ type: 'MultiLineString', coordinates }, viewport.project)}
      stroke={isOnImagery ? MAP_COLORS.borderOnImagery : MAP_COLORS.border}
      strokeWidth={isOnImagery ? 1 : 1.5}
      strokeLinejoin="round"
      fill="none"
    />
  );
});

const Settlements = memo(function Settlements({ viewport, settlements }) {
  return selectSettlementLabels(settlements, viewport).map(({ id, name, x, y }) => (
    <Fragment key={id}>
      <Circle cx={x} cy={y} r={3} fill={COLORS.label} stroke={MAP_COLORS.halo} strokeWidth={1.5} />
      <MapLabel x={x} y={y - 8} text={name} />
    </Fragment>
  ));
});

function BaseLayer({ viewport, images, overview, hasOverviewImagery, hasBorders, hasSettlements }) {
  const overviewTiles = hasOverviewImagery
    ? listTiles(viewport.getBounds(MAP_OVERSCAN_PX), overview.tileZoom)
    : [];
  return (
    <MapCanvas viewport={viewport}>
      {viewport.zoom >= MIN_DETAIL_ZOOM ? <Graticule viewport={viewport} /> : null}
      {overviewTiles.map((tile) => (
        <TileImage
          key={`overview-${getTileKey(tile)}`}
          viewport={viewport}
          bounds={getTileBounds(tile)}
          href={overview.tileImages[getTileKey(tile)]}
        />
      ))}
      {images.map(({ key, bounds, uri }) => (
        <TileImage key={key} viewport={viewport} bounds={bounds} href={uri} />
      ))}
      {hasBorders ? (
        <Borders
          viewport={viewport}
          borders={overview.getBorders()}
          isOnImagery={hasOverviewImagery || images.length > 0}
        />
      ) : null}
      {hasSettlements ? (
        <Settlements viewport={viewport} settlements={overview.settlements} />
      ) : null}
    </MapCanvas>
  );
}

export default memo(BaseLayer);
