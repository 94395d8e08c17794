import { least } from 'd3-array';
import { computeInteriorPoint } from '../geometry/index.js';
import { doBoxesOverlap, findLabelAt } from './arLabels.js';

const CLUSTER_RADIUS_PX = 26;
const TAP_RADIUS_PX = 22;
const CHARACTER_WIDTH_PX = 7.5;
const LABEL_HEIGHT_PX = 14;
const PIN_SIZE = { width: 16, height: 23 };
const CLUSTER_SIZE = { width: 26, height: 32 };

/** Joins each marker to the nearest cluster within the radius, looked up in a spatial hash. */
function clusterMarkers(markers, project) {
  const clusters = [];
  const buckets = new Map();
  for (const marker of markers) {
    const [x, y] = project(computeInteriorPoint(marker.geometry));
    const column = Math.floor(x / CLUSTER_RADIUS_PX);
    const row = Math.floor(y / CLUSTER_RADIUS_PX);
    const measureDistance = (cluster) => Math.hypot(cluster.x - x, cluster.y - y);
    const nearest = least(buckets.get(`${column} ${row}`) ?? [], measureDistance);
    if (nearest && measureDistance(nearest) < CLUSTER_RADIUS_PX) {
      nearest.markerIds.push(marker.id);
      continue;
    }
    const cluster = { x, y, name: marker.name, markerIds: [marker.id] };
    clusters.push(cluster);
    for (const columnOffset of [-1, 0, 1]) {
      for (const rowOffset of [-1, 0, 1]) {
        const key = `${column + columnOffset} ${row + rowOffset}`;
        buckets.set(key, [...(buckets.get(key) ?? []), cluster]);
      }
    }
  }
  return clusters;
}

/**
 * Returns `{ x, y, markerIds, text, box }` for each pin within `marginPx` of the viewport, in drawing
 * order. Crowded markers share a pin. A label that would cover another label or pin has a null `box`.
 */
export function layoutPins(markers, { project, width, height }, marginPx = 0) {
  const pins = clusterMarkers(markers, project)
    .filter(({ x, y }) => Math.min(x, y, width - x, height - y) > -marginPx - CLUSTER_SIZE.height)
    .map(({ x, y, name, markerIds }) => {
      const otherCount = markerIds.length - 1;
      const size = otherCount > 0 ? CLUSTER_SIZE : PIN_SIZE;
      const text = otherCount > 0 ? `${name} +${otherCount}` : name;
      return { x, y, markerIds, text, body: { x, y: y - size.height / 2, ...size }, box: null };
    });
  for (const pin of pins) {
    const box = {
      x: pin.x,
      y: pin.y - pin.body.height - 10,
      width: pin.text.length * CHARACTER_WIDTH_PX,
      height: LABEL_HEIGHT_PX,
    };
    const isCovering = (other) =>
      other !== pin &&
      (doBoxesOverlap(box, other.body) || (other.box && doBoxesOverlap(box, other.box)));
    if (!pins.some(isCovering)) pin.box = box;
  }
  return pins.sort((first, second) => first.y - second.y);
}

/** The pin whose label is at `pixel`, or else the nearest one within a 44-point target. */
export function findPinAt(pins, pixel) {
  const measureDistance = ({ body }) => Math.hypot(body.x - pixel.x, body.y - pixel.y);
  const nearPins = pins.filter((pin) => measureDistance(pin) <= TAP_RADIUS_PX);
  return findLabelAt(pins, pixel) ?? least(nearPins, measureDistance);
}
