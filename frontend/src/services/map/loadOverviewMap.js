import { computeBounds } from '@barazda/core';

function decodeBorder(values) {
  const coordinates = [];
  for (let index = 0; index < values.length; index += 2) {
    coordinates.push([values[index], values[index + 1]]);
  }
  return { coordinates, bounds: computeBounds({ type: 'LineString', coordinates }) };
}

/** Loads the bundled tiles, borders and settlements, which the web build keeps in a separate chunk. */
export async function loadOverviewMap() {
  const { borders, settlements, tileImages, tileZoom } = await import('../../../assets/map');
  let decodedBorders;
  // A large field shows the settlements but never the borders, which are slow to decode.
  const getBorders = () => (decodedBorders ??= borders.map(decodeBorder));
  return { getBorders, settlements, tileImages, tileZoom };
}
