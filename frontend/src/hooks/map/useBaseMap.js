import { listTiles } from '@barazda/core';
import { useMemo } from 'react';
import { MAP_OVERSCAN_PX, MIN_DETAIL_ZOOM } from '../../constants/map';
import { useIsOnline } from '../useIsOnline';
import { useOverviewMap } from './useOverviewMap';
import { useTileImages } from './useTileImages';
import { useTileLoader } from './useTileLoader';

// Beyond these zoom levels the overview imagery is a blur, the borders are visibly misplaced, and
// a settlement is larger than the view.
const MAX_OVERVIEW_IMAGERY_ZOOM = 6.3;
const MAX_BORDER_ZOOM = 10.5;
const MAX_SETTLEMENT_ZOOM = 14.5;

/** An orthophoto's tiles have twice the pixels, so it takes the coarser of two levels. */
const ORTHOPHOTO_ZOOM_OFFSET = -0.5;

function useViewportImages(loader, viewport, zoomOffset = 0) {
  const tiles = useMemo(() => {
    if (!loader || !viewport) return [];
    const z = Math.min(loader.maxZoom, Math.round(viewport.zoom + zoomOffset));
    return z < loader.minZoom ? [] : listTiles(viewport.getBounds(MAP_OVERSCAN_PX), z);
  }, [loader, viewport, zoomOffset]);
  return useTileImages(loader, tiles);
}

/** Decides what lies under a map's overlays in `viewport`, with its attribution and notice. */
export function useBaseMap(viewport, defaultTileSource, orthophoto) {
  const isOnline = useIsOnline();
  const loader = useTileLoader(defaultTileSource);
  const imagery = useViewportImages(loader, viewport);
  const photo = useViewportImages(orthophoto?.loader, viewport, ORTHOPHOTO_ZOOM_OFFSET);
  const images = useMemo(() => [...imagery.images, ...photo.images], [imagery, photo]);

  // Every comparison with `zoom` is false until the map has been laid out.
  const zoom = viewport?.zoom ?? NaN;
  const { data: overview } = useOverviewMap(zoom <= MAX_SETTLEMENT_ZOOM);
  const isOverviewShown = (maxZoom) => Boolean(overview) && zoom <= maxZoom;
  const hasOverviewImagery = images.length === 0 && isOverviewShown(MAX_OVERVIEW_IMAGERY_ZOOM);
  const hasBorders = isOverviewShown(MAX_BORDER_ZOOM);
  const hasSettlements = isOverviewShown(MAX_SETTLEMENT_ZOOM);

  const attribution = [
    imagery.images.length > 0 && loader.attribution,
    hasOverviewImagery && 'NASA',
    hasBorders && 'Natural Earth',
    hasSettlements && 'GeoNames',
  ]
    .filter(Boolean)
    .join(' · ');

  let notice = null;
  if (zoom >= MIN_DETAIL_ZOOM && images.length === 0) {
    if (loader === null && !orthophoto) notice = 'noSource';
    else if ((loader ? imagery : photo).hasFailed) notice = isOnline ? 'failed' : 'offline';
  }

  return { images, overview, hasOverviewImagery, hasBorders, hasSettlements, attribution, notice };
}
