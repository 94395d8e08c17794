const MIN_SEGMENT_PX = 0.75;

function buildLinePath(positions, project) {
  const lastIndex = positions.length - 1;
  let path = '';
  let previousX = Infinity;
  let previousY = Infinity;
  for (let index = 0; index <= lastIndex; index += 1) {
    const point = project(positions[index]);
    const distancePx = Math.abs(point[0] - previousX) + Math.abs(point[1] - previousY);
    if (distancePx < MIN_SEGMENT_PX && index < lastIndex) continue;
    previousX = point[0];
    previousY = point[1];
    const command = index === 0 ? 'M' : 'L';
    path += `${command}${Math.round(previousX * 10) / 10} ${Math.round(previousY * 10) / 10}`;
  }
  return path;
}

function buildRingsPath(rings, project) {
  return rings.map((ring) => `${buildLinePath(ring.slice(0, -1), project)}Z`).join('');
}

/**
 * Returns SVG path data for a GeoJSON line or polygon geometry. `project` maps a position to
 * `[x, y]` pixels; sub-pixel segments are merged. Fill with `fillRule="evenodd"` to keep holes.
 */
export function buildGeometryPath({ type, coordinates }, project) {
  switch (type) {
    case 'LineString':
      return buildLinePath(coordinates, project);
    case 'MultiLineString':
      return coordinates.map((line) => buildLinePath(line, project)).join('');
    case 'Polygon':
      return buildRingsPath(coordinates, project);
    case 'MultiPolygon':
      return buildRingsPath(coordinates.flat(), project);
    default:
      throw new TypeError(`geometry.type must be a line or polygon type, got ${type}`);
  }
}
