import { least, mean, sort } from 'd3-array';
import { validatePolygonShape } from '../boundaries/validatePolygonShape.js';
import { findCellRegions, getCell, measureCells, outlineRegion } from '../grid/index.js';

const MAX_AREA_COUNT = 3;
/** Keeps the GeoJSON of a marker under its length limit. */
const MAX_MARKER_VERTEX_COUNT = 500;

/** The centre of mass of a curved area can lie outside it, so this picks the cell nearest to it. */
function findCentralCell(cells) {
  const row = mean(cells, (cell) => cell.row);
  const column = mean(cells, (cell) => cell.column);
  return least(cells, (cell) => Math.hypot(cell.row - row, cell.column - column));
}

/** The most exact shape that a marker accepts: the outline, its exterior ring, or one point. */
function chooseMarkerGeometry(polygon, position) {
  const exterior = { ...polygon, coordinates: polygon.coordinates.slice(0, 1) };
  const isAccepted = (candidate) => !validatePolygonShape(candidate, MAX_MARKER_VERTEX_COUNT);
  return [polygon, exterior].find(isAccepted) ?? { type: 'Point', coordinates: position };
}

function describeRegion(grid, region) {
  const position = getCell(grid, findCentralCell(region.cells).cellIndex).centroid;
  const polygon = outlineRegion(grid, region);
  return {
    areaHa: region.areaHa,
    mean: region.mean,
    position,
    polygon,
    markerGeometry: chooseMarkerGeometry(polygon, position),
  };
}

/**
 * The contiguous parts of the lowest zone, ranked by shortfall: their area times the distance of
 * their mean from the layer's mean. A categorical layer, or one with a single zone, has none.
 */
export function findWeakestAreas(layer, grid, { zones, zoneLayer }) {
  if (zones.length < 2 || layer.scaleType === 'categorical') return [];
  const layerMean = measureCells(grid, layer.values).mean;
  const regions = findCellRegions(grid, zoneLayer.classIndexes)
    .filter((region) => region.classIndex === 0)
    .map(({ cells }) => ({
      cells,
      ...measureCells(
        grid,
        layer.values,
        cells.map((cell) => cell.cellIndex),
      ),
    }));
  return sort(regions, (region) => (region.mean - layerMean) * region.areaHa)
    .slice(0, MAX_AREA_COUNT)
    .map((region, index) => ({ rank: index + 1, ...describeRegion(grid, region) }));
}
