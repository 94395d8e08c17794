import { groups, sort } from 'd3-array';
import { computeAreaHa } from '../geometry/index.js';
import { findCellRegions, outlineRegions } from '../grid/index.js';
import { outlineUntreatedGround } from './prescriptions.js';

const UNTREATED_ZONE_NUMBER = 0;
/** 0.1 m². Less is a sliver along an edge that a marker shares with a zone or the boundary. */
const MIN_FEATURE_AREA_HA = 1e-5;

/**
 * GeoJSON features that together equal the field: one Polygon per contiguous part of a zone.
 * Untreated ground has a rate of 0, because a terminal applies its default rate in a gap.
 */
export async function buildRateFeatures(grid, prescription, yieldControl) {
  const { zoneMap, rates, rateUnit, product, untreatedMarkers } = prescription;
  const createFeatures = (polygons, zoneNumber, rate) =>
    polygons
      .filter((polygon) => computeAreaHa(polygon) > MIN_FEATURE_AREA_HA)
      .map((geometry) => ({
        type: 'Feature',
        properties: { RATE: rate, UNIT: rateUnit, ZONE: zoneNumber, PRODUCT: product },
        geometry,
      }));
  const markerPolygons = untreatedMarkers.map(({ geometry }) => geometry);
  const getZoneIndex = ({ classIndex }) => classIndex;
  const regions = sort(findCellRegions(grid, zoneMap.zoneIndexes), getZoneIndex);
  const features = [];
  for (const [zoneIndex, zoneRegions] of groups(regions, getZoneIndex)) {
    await yieldControl?.();
    const polygons = outlineRegions(grid, zoneRegions, markerPolygons);
    features.push(...createFeatures(polygons, zoneIndex + 1, rates[zoneIndex]));
  }
  const untreatedPolygons = outlineUntreatedGround(grid, prescription);
  return [...features, ...createFeatures(untreatedPolygons, UNTREATED_ZONE_NUMBER, 0)];
}
