import { createLocalFrame, getBoundaryTest } from '@barazda/core';
import { createBandFile } from '../../test/support/geoTiffFiles.js';
import { convertToPosition, getGroundProperties, getProductivity } from './landscape.js';
import { getSeason } from './schedule.js';

const SCENE = { center: convertToPosition([800, 280]), sizeM: 2560, pixelM: 10 };
const BARE_SOIL_NDVI = 0.15;
const MAX_NDVI = 0.93;

/** A GeoTIFF of `getValue(position, field)`, with no data outside `fields`. */
function createFarmRaster(fields, getValue) {
  const frame = createLocalFrame(SCENE.center);
  return createBandFile((eastM, southM) => {
    const position = frame.toPosition([eastM - SCENE.sizeM / 2, SCENE.sizeM / 2 - southM]);
    const field = fields.find(({ boundary }) => getBoundaryTest(boundary)(...position));
    return field ? Math.round(1000 * getValue(position, field)) / 1000 : NaN;
  }, SCENE);
}

/** `dayKey` must lie between April and July. */
export function createNdviScene(fields, dayKey) {
  const [year, month] = dayKey.split('-').map(Number);
  const meanNdvis = new Map(
    fields.map((field) => [field, getSeason(field, year).ndviByMonth[month]]),
  );
  return createFarmRaster(fields, (position, field) => {
    const cropNdvi = (meanNdvis.get(field) - BARE_SOIL_NDVI) * getProductivity(position, year);
    return Math.min(MAX_NDVI, BARE_SOIL_NDVI + cropNdvi);
  });
}

export const createElevationModel = (field) =>
  createFarmRaster([field], (position) => getGroundProperties(position).elevationM);
