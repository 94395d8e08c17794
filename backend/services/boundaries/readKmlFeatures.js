import { DomainError } from '@barazda/core';
import { kml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { convertFeaturesToWgs84 } from '../geodata/index.js';
import { mergeGeometryCollection } from './extractPolygons.js';

/** ArcGIS uses these prefixes without declaring them, and Google Earth accepts that. */
const IMPLICIT_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};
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

export async function readKmlFeatures(text) {
  const features = parseFeatures(text)
    .filter(({ properties }) => properties['@geometry-type'] !== 'groundoverlay')
    .map(({ geometry, properties }) => ({
      geometry: mergeGeometryCollection(geometry),
      properties: Object.fromEntries(
        Object.entries(properties).filter(([key]) => !STYLE_PROPERTY_PATTERN.test(key)),
      ),
    }));
  return convertFeaturesToWgs84(features, 'EPSG:4326');
}
