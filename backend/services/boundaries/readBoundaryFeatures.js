import { DomainError } from '@barazda/core';
import {
  decodeText,
  detectEncoding,
  isIsoxmlArchive,
  isZipArchive,
  unpackArchive,
} from '../files/index.js';
import { readShapefiles } from '../geodata/index.js';
import { readGeoJsonFeatures } from './readGeoJsonFeatures.js';
import { readPartfieldFeatures } from './readPartfieldFeatures.js';

const XML_CODE_PAGE_PATTERN = /encoding=["'](windows-125[0-8]|iso-8859-[2-9])["']/i;

const createFormatError = () =>
  new DomainError(
    'unsupportedBoundaryFormat',
    'Expected GeoJSON, KML, KMZ, a zipped shapefile or ISOXML task data.',
  );

/** An XML declaration names its code page. It is stale if the file was saved again as UTF-8. */
function decodeDocument(bytes) {
  const codePage = XML_CODE_PAGE_PATTERN.exec(bytes.toString('latin1', 0, 100))?.[1];
  return decodeText(bytes, detectEncoding(bytes, codePage));
}

async function readTextFeatures(bytes) {
  const text = decodeDocument(bytes).trim();
  if (text.startsWith('{')) return readGeoJsonFeatures(text);
  if (text.includes('<ISO11783_TaskData')) {
    return readPartfieldFeatures([{ path: 'TASKDATA/TASKDATA.XML', bytes: Buffer.from(text) }]);
  }
  if (!/<(\w+:)?(kml|Placemark)\b/.test(text)) throw createFormatError();
  const { readKmlFeatures } = await import('./readKmlFeatures.js');
  return readKmlFeatures(text);
}

/** An export often holds the same parcels in several formats, so only one format is read. */
async function readArchiveFeatures(entries, coordinateSystem) {
  const findEntries = (pattern) => entries.filter(({ path }) => pattern.test(path));
  if (isIsoxmlArchive(entries)) return readPartfieldFeatures(entries);

  const addSourcePath = ({ path, features }) =>
    features.map((feature) => ({ ...feature, sourcePath: path }));
  if (findEntries(/\.shp$/i).length > 0)
    return (await readShapefiles(entries, coordinateSystem)).flatMap(addSourcePath);

  const textEntries = [/\.kml$/i, /\.geojson$/i, /\.json$/i]
    .map(findEntries)
    .find((matches) => matches.length > 0);
  if (!textEntries) throw createFormatError();
  const layers = await Promise.all(
    textEntries.map(async ({ path, bytes }) => ({ path, features: await readTextFeatures(bytes) })),
  );
  return layers.flatMap(addSourcePath);
}

/** Returns `[{ geometry, properties, sourcePath? }]` in WGS 84. The content decides the format. */
export async function readBoundaryFeatures({ bytes, fileName, coordinateSystem }) {
  if (isZipArchive(bytes)) return readArchiveFeatures(unpackArchive(bytes), coordinateSystem);
  if (/\.(shp|shx|dbf|prj)$/i.test(fileName)) {
    throw new DomainError(
      'boundaryShapefileNotZipped',
      'A shapefile must be a ZIP archive of its .shp, .dbf and .prj files.',
    );
  }
  return readTextFeatures(bytes);
}
