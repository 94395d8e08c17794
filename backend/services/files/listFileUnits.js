import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { BYTES_PER_MEGABYTE, DomainError, MAX_UPLOAD_BYTES, assertUploadSize } from '@barazda/core';
import { assertUnpackedSize, createArchiveReader, createMemoryEntry } from './archive.js';
import { detectFormat, findProprietaryVendor } from './detectFormat.js';
import { joinBandUnits } from './spectralBands.js';

const MAX_ARCHIVE_DEPTH = 3;
/** Nested archives stay in memory while their units are read. */
const MAX_NESTED_ARCHIVE_BYTES = 150 * BYTES_PER_MEGABYTE;
const TASK_DATA_PATTERN = /(^|\/)taskdata\.xml$/i;
/** A member's name says whether it may hold data; its content then decides the format. */
const CANDIDATE_PATTERN =
  /\.(csv|tsv|txt|dat|xls[xm]?|(geo|g)?json|km[lz]|gpkg|tiff?|zip)$|_B04(_10m)?\.jp2$/i;
const NOTES_PATTERN = /(^|\/)(read_?me|licen[cs]e|version)[^/]*$|-Deere-Metadata\.json$/i;
const REFUSALS_BY_FORMAT = {
  legacyWorkbook: 'The file is a binary XLS or encrypted workbook; save it as XLSX.',
  jpeg2000: 'The file is a JPEG 2000 image; export it as a GeoTIFF.',
  noGeoreference: 'The file is a binary picture without a georeference; export it as a GeoTIFF.',
  unzippedShapefile: 'The file is a binary .shp; zip it with its .dbf and .prj.',
};

function createUnit(path, format, entry, findSibling = () => undefined) {
  function readHash() {
    const hash = createHash('sha256');
    const dbf = format === 'shapefile' && findSibling(`${posix.parse(entry.path).name}.dbf`);
    for (const file of dbf ? [entry, dbf] : [entry]) {
      for (const block of file.readBlocks()) hash.update(block);
    }
    return hash.digest('hex');
  }
  const unit = { path, format, byteCount: entry.size, entry, findSibling, readHash };
  const message = REFUSALS_BY_FORMAT[format];
  return message ? refuseUnit(unit, new DomainError(format, message)) : unit;
}

const refuseUnit = (unit, error) => ({ ...unit, format: 'unreadable', error });

/** GDAL's doc.kml only links to the layers beside it. */
function isLinkDocument(entry) {
  const head = entry.readHead();
  return (
    head.length === entry.size && head.includes('<NetworkLink>') && !head.includes('Placemark')
  );
}

function detectMemberFormat(entry) {
  if (TASK_DATA_PATTERN.test(entry.path)) return 'isoxml';
  if (/\.shp$/i.test(entry.path)) return 'shapefile';
  if (!CANDIDATE_PATTERN.test(entry.path) || NOTES_PATTERN.test(entry.path)) return null;
  const format = detectFormat(entry.readHead());
  if (format === 'kml' && isLinkDocument(entry)) return null;
  // Displays keep their settings in files with these extensions; any other one is a damaged file.
  const isSettingsFile = /\.(txt|dat|json)$/i.test(entry.path);
  if (format === 'blank' || (format === 'other' && isSettingsFile)) return null;
  if (/\.(zip|kmz)$/i.test(entry.path)) return 'archive';
  return format === 'other' ? 'text' : format;
}

/** One unit stands for all of a vendor's files, which a display writes by the hundred. */
function listProprietaryUnits(entries, prefix, { vendors }) {
  return entries.flatMap((entry) => {
    const vendor = findProprietaryVendor(entry.path);
    if (!vendor || vendors.has(vendor)) return [];
    vendors.add(vendor);
    const message = `${entry.path} is in a proprietary ${vendor} format.`;
    const error = new DomainError('proprietaryFormat', message, { vendor });
    return refuseUnit(createUnit(prefix + entry.path, 'other', entry), error);
  });
}

function listArchiveUnits(archive, path, context, depth) {
  const entries = context.unpackArchive(archive.bytes);
  if (entries.some((entry) => entry.path === 'xl/workbook.xml')) {
    return [{ ...createUnit(path, 'workbook', archive), entries }];
  }
  const prefix = path === null ? '' : `${path}/`;
  // Terminals and Windows programs vary the letter case of file names.
  const entriesByPath = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]));
  const units = entries.flatMap((entry) => {
    const directory = entry.path.slice(0, -posix.basename(entry.path).length);
    const findSibling = (name) => entriesByPath.get((directory + name).toLowerCase());
    try {
      const format = entry.size > 0 && detectMemberFormat(entry);
      if (!format) return [];
      if (format !== 'archive') return createUnit(prefix + entry.path, format, entry, findSibling);
      if (depth === MAX_ARCHIVE_DEPTH) {
        throw new DomainError('fileTooComplex', `Archives are nested over ${depth} levels deep.`);
      }
      assertUnpackedSize(context.nestedByteCount + entry.size, MAX_NESTED_ARCHIVE_BYTES);
      context.nestedByteCount += entry.size;
      return listArchiveUnits(entry, prefix + entry.path, context, depth + 1);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return refuseUnit(createUnit(prefix + entry.path, 'other', entry), error);
    }
  });
  return [...joinBandUnits(units, entries), ...listProprietaryUnits(entries, prefix, context)];
}

/**
 * Splits an upload into the units that are read, and fail, on their own: a TASKDATA set, a
 * shapefile with its sidecars, a red GeoTIFF with its near-infrared one, or a single file. No more
 * than the head of a member is inflated.
 *
 * A unit is `{ path, format, byteCount, entry, findSibling(name), readHash() }`. `path` is null
 * where the unit is the whole upload. `format` is isoxml, shapefile, workbook, text, geojson, kml,
 * geopackage, geotiff, or unreadable, which has the `error`.
 */
export function listFileUnits({ bytes, fileName = '' }) {
  assertUploadSize(bytes.length, MAX_UPLOAD_BYTES);
  const entry = createMemoryEntry(fileName, bytes);
  const context = {
    unpackArchive: createArchiveReader(),
    nestedByteCount: 0,
    vendors: new Set(),
  };
  const format = detectFormat(entry.readHead());
  if (format === 'archive') {
    const units = listArchiveUnits(entry, null, context, 0);
    const isTaskData = units.length === 1 && units[0].format === 'isoxml';
    return isTaskData ? [{ ...units[0], path: null }] : units;
  }
  if (!['blank', 'other'].includes(format)) return [createUnit(null, format, entry)];
  // The text reader names what is wrong with a file of no known format.
  const [unit = createUnit(null, 'text', entry)] = listProprietaryUnits([entry], '', context);
  return [{ ...unit, path: null }];
}

/** Every ISOXML export calls its file TASKDATA.XML, so that one has the name of its upload. */
export const getUnitName = ({ path, format, nearInfraredUnit }, uploadName) =>
  path && format !== 'isoxml'
    ? posix.basename(path) + (nearInfraredUnit ? ' + NIR' : '')
    : uploadName;
