import { createLocalFrame } from '../geometry/index.js';
import { getWorldSizePx, projectToWorld, unprojectFromWorld } from './mercator.js';

/** Returns the conversion between positions and the pixels of a north-up view. */
export function createMapViewport(camera, { width, height }) {
  const worldSizePx = getWorldSizePx(camera.zoom);
  const leftPx = camera.x * worldSizePx - width / 2;
  const topPx = camera.y * worldSizePx - height / 2;
  const center = unprojectFromWorld([camera.x, camera.y]);

  function project(position) {
    const point = projectToWorld(position);
    point[0] = point[0] * worldSizePx - leftPx;
    point[1] = point[1] * worldSizePx - topPx;
    return point;
  }

  function unproject([x, y]) {
    return unprojectFromWorld([(x + leftPx) / worldSizePx, (y + topPx) / worldSizePx]);
  }

  /** Returns the visible bounds, extended by `marginPx` on every side. */
  function getBounds(marginPx = 0) {
    return [
      ...unproject([-marginPx, height + marginPx]),
      ...unproject([width + marginPx, -marginPx]),
    ];
  }

  return {
    width,
    height,
    zoom: camera.zoom,
    camera,
    center,
    metersPerPixel: (createLocalFrame(center).metersPerDegreeLon * 360) / worldSizePx,
    project,
    unproject,
    getBounds,
  };
}

export function doBoundsIntersect(a, b) {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Extends `bounds` by `marginM` metres on every side. */
export function padBounds([west, south, east, north], marginM) {
  return [
    ...createLocalFrame([west, south]).toPosition([-marginM, -marginM]),
    ...createLocalFrame([east, north]).toPosition([marginM, marginM]),
  ];
}
