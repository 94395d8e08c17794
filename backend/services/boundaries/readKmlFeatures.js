import { BYTES_PER_MEGABYTE, DomainError } from '@barazda/core';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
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
  // togeojson matches unprefixed tag names only.
  const prefix = /<(\w+):kml\b/.exec(text)?.[1];
  const source = prefix ? text.replace(new RegExp(`(</?)${prefix}:`, 'g'), '$1') : text;
  const parser = new DOMParser({ xmlns: IMPLICIT_NAMESPACES, onError: () => {} });
  const document = parser.parseFromString(source, 'text/xml');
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

export function readKmlFeatures({ entry }, countShapes) {
  assertUnpackedSize(entry.size, MAX_KML_BYTES);
  const text = decodeXml(entry);
  assertDocumentSize(text, countShapes);
  const features = parseFeatures(text)
    .filter(({ properties }) => properties['@geometry-type'] !== 'groundoverlay')
    .map(({ geometry, properties }) => ({
      geometry,
      properties: Object.fromEntries(
        Object.entries(properties).filter(([key]) => !STYLE_PROPERTY_PATTERN.test(key)),
      ),
    }));
  return { features, declaration: 'EPSG:4326' };
}
