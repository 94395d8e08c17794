import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { range } from 'd3-array';
import { assertUnpackedSize, decodeXml, scanXml } from '../files/index.js';

/** ArcGIS uses these prefixes without declaring them, and Google Earth accepts that. */
const IMPLICIT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};
const MAX_KML_BYTES = 50 * BYTES_PER_MEGABYTE;
/** An element or attribute takes about a kilobyte in the DOM. */
const MAX_NODE_COUNT = 200_000;
const PLACEMARK_BATCH_SIZE = 100;
const DESCRIPTION_ROW_PATTERN = /<t[dh]>([^<]+)<\/t[dh]>\s*<td>([^<]*)<\/td>\s*<\/tr>/gi;
const STYLE_PROPERTY_PATTERN = /^(style[A-Z]|(stroke|fill|icon)(-|$)|label-|visibility$|open$)/;

/** togeojson splits at any whitespace, even after a comma, and drops tuples that it cannot read. */
function normalizeCoordinates(text) {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ').filter(Boolean);
  for (const tuple of tuples) {
    const values = tuple.split(',');
    if (
      values.length < 2 ||
      values.length > 3 ||
      !values.every((value) => value && Number.isFinite(Number(value)))
    ) {
      throw new Error(`"${tuple}" is not longitude,latitude[,altitude]`);
    }
  }
  return tuples.join(' ');
}

function parseDocument(text) {
  const parser = new DOMParser({ xmlns: IMPLICIT_NAMESPACES, onError: () => {} });
  const document = parser.parseFromString(text, 'text/xml');
  for (const element of Array.from(document.getElementsByTagName('coordinates'))) {
    element.textContent = normalizeCoordinates(element.textContent);
  }
  return document;
}

function parseFeatures(text) {
  try {
    return kml(parseDocument(text)).features;
  } catch (error) {
    throw new DomainError(
      'invalidKmlFile',
      `The KML is unreadable: ${error.message.slice(0, 200)}.`,
    );
  }
}

/** Checks the limits before the DOM is built. */
function assertDocumentSize(text, countShapes) {
  let nodeCount = 0;
  let isInCoordinates = false;
  const countNodes = (count) => {
    if ((nodeCount += count) <= MAX_NODE_COUNT) return;
    throw new DomainError('fileTooComplex', `The KML has over ${MAX_NODE_COUNT} nodes.`);
  };
  scanXml(text, {
    openTag(tag, getAttributes) {
      isInCoordinates = tag.endsWith('coordinates');
      if (tag.endsWith('Polygon')) countShapes(1, 0);
      countNodes(1 + Object.keys(getAttributes()).length);
    },
    text(content) {
      const tuplePattern = /\d\s+(?=[\d-])/g;
      while (isInCoordinates && tuplePattern.test(content)) countShapes(0, 1);
    },
    cdata: () => countNodes(1),
    comment: () => countNodes(1),
    question: () => countNodes(1),
    // The DOM parser forgives faults at which this scan stops.
    error: () => countNodes(text.split(/<\w|=/, MAX_NODE_COUNT + 1).length),
  });
}

function readFeatures(text, countShapes) {
  assertDocumentSize(text, countShapes);
  return parseFeatures(text)
    .filter(({ properties }) => properties['@geometry-type'] !== 'groundoverlay')
    .map(({ geometry, properties }) => ({
      geometry,
      properties: Object.fromEntries(
        Object.entries(properties).filter(([key]) => !STYLE_PROPERTY_PATTERN.test(key)),
      ),
    }));
}

function readText({ entry }) {
  assertUnpackedSize(entry.size, MAX_KML_BYTES);
  const text = decodeXml(entry);
  // togeojson matches unprefixed tag names only.
  const prefix = /<(\w+):kml\b/.exec(text)?.[1];
  return prefix ? text.replace(new RegExp(`(</?)${prefix}:`, 'g'), '$1') : text;
}

export function readKmlFeatures(unit, countShapes) {
  return { features: readFeatures(readText(unit), countShapes), declaration: 'EPSG:4326' };
}

/** ArcGIS exports the attributes only as an HTML table in the description. */
function readDescriptionTable({ description }) {
  const rows = String(description?.value ?? description).matchAll(DESCRIPTION_ROW_PATTERN);
  return Object.fromEntries(Array.from(rows, ([, name, value]) => [name.trim(), value.trim()]));
}

/** Like `openGeoJson`. Placemarks are parsed in batches, so that the DOM's size is no limit. */
export function openKml(unit) {
  const document = readText(unit);
  const rootTag = /<kml\b[^<>]*>/.exec(document)?.[0] ?? '<kml>';
  const placemarks = document
    .split('</Placemark>')
    .slice(0, -1)
    .map((text) => `${text.slice(text.lastIndexOf('<Placemark'))}</Placemark>`);
  const features = range(0, placemarks.length, PLACEMARK_BATCH_SIZE)
    .map((start) => placemarks.slice(start, start + PLACEMARK_BATCH_SIZE).join(''))
    .flatMap((text) => readFeatures(`${rootTag}${text}</kml>`, () => {}))
    .map(({ geometry, properties }) => ({
      geometry,
      properties: { ...readDescriptionTable(properties), ...properties },
    }));
  return {
    featureCount: features.length,
    readFeature: (index) => features[index],
    declaration: 'EPSG:4326',
  };
}
