import { cross } from 'd3-array';
import { encodeJson } from '../exports/contentStreams.js';
import { hashValue } from '../layers/summaries/storedSummaries.js';
import { removeAccents } from '../removeAccents.js';
import { buildRateFeatures } from './buildRateFeatures.js';
import { encodeShapefile } from './encodeShapefile.js';
import { writeTaskData } from './writeTaskData.js';

/** Keeps the end of a long text too, because that is where "North 1" and "North 2" differ. */
function abbreviateText(text, maxLength) {
  const words = removeAccents(text).match(/[A-Za-z0-9]+/g) ?? [];
  const joined = words.map((word) => word[0].toUpperCase() + word.slice(1)).join('');
  return joined.length > maxLength ? joined.slice(0, maxLength - 2) + joined.slice(-2) : joined;
}

/** At most 24 ASCII characters. The hash keeps apart prescriptions whose short names are equal. */
export const getPrescriptionFileName = (field, { id, product }) =>
  [abbreviateText(field.name, 10), abbreviateText(product, 6), hashValue(id).slice(0, 6)]
    .filter(Boolean)
    .join('_');

async function writeShapefiles(writer, tasks, directories) {
  for (const { name, grid, prescription } of tasks) {
    const features = await buildRateFeatures(grid, prescription, writer.yieldControl);
    const files = Object.entries(encodeShapefile(features));
    for (const [directory, [extension, content]] of cross(directories, files)) {
      await writer.addFile(`${directory}${name}.${extension}`, content);
    }
  }
}

async function writeGeoJsonFiles(writer, tasks) {
  for (const { name, grid, prescription } of tasks) {
    const features = await buildRateFeatures(grid, prescription, writer.yieldControl);
    await writer.addFile(`${name}.geojson`, encodeJson({ type: 'FeatureCollection', features }));
  }
}

const FORMAT_WRITERS = {
  isoxml3: (writer, tasks) => writeTaskData(writer, tasks, 3),
  isoxml4: (writer, tasks) => writeTaskData(writer, tasks, 4),
  deere: (writer, tasks) => writeShapefiles(writer, tasks, ['Rx/']),
  // Precision-IQ displays read AgData, and older ones AgGPS.
  trimble: (writer, tasks) =>
    writeShapefiles(writer, tasks, ['AgData/Prescriptions/', 'AgGPS/Prescriptions/']),
  mueller: (writer, tasks) => writeShapefiles(writer, tasks, ['SHP/']),
  shapefile: (writer, tasks) => writeShapefiles(writer, tasks, ['']),
  geojson: writeGeoJsonFiles,
};

export const PRESCRIPTION_FORMATS = Object.keys(FORMAT_WRITERS);

/** Adds the files of `items` of `{ field, grid, prescription }` to a `createExportWriter`. */
export async function writePrescriptionFiles(writer, items, exportFormat) {
  const tasks = items.map((item) => ({
    ...item,
    name: getPrescriptionFileName(item.field, item.prescription),
  }));
  if (tasks.length > 0) await FORMAT_WRITERS[exportFormat](writer, tasks);
}
