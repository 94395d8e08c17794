import { orientPolygon } from './rings.js';

const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** KML colours are aabbggrr. */
const KML_STYLE =
  '<Style id="field"><LineStyle><color>ff4dd9c8</color><width>2</width></LineStyle>' +
  '<PolyStyle><color>4d3d8015</color></PolyStyle></Style>';

function getProperties({ name, crop, areaHa, cellSizeM, blockId, parcelId }) {
  return {
    name,
    crop: crop ?? null,
    areaHa: Number(areaHa.toFixed(4)),
    cellSizeM,
    ...(blockId && { blockId }),
    ...(parcelId && { parcelId }),
  };
}

export function formatBoundariesAsGeoJson(fields) {
  const features = fields.map((field) => ({
    type: 'Feature',
    properties: getProperties(field),
    geometry: orientPolygon(field.boundary),
  }));
  return `${JSON.stringify({ type: 'FeatureCollection', features })}\n`;
}

/** XML 1.0 cannot represent control characters, even as references. */
export function escapeXmlText(value) {
  return String(value)
    .replace(/[^\u0020-\uFFFD]/g, ' ')
    .replace(/[&<>"]/g, (character) => XML_ENTITIES[character]);
}

function formatPlacemark(field) {
  const { name, ...properties } = getProperties(field);
  const data = Object.entries(properties).map(
    ([key, value]) => `<Data name="${key}"><value>${escapeXmlText(value ?? '')}</value></Data>`,
  );
  const rings = orientPolygon(field.boundary).coordinates.map((ring, index) => {
    const tag = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tag}><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></${tag}>`;
  });
  return (
    `<Placemark><name>${escapeXmlText(name)}</name><styleUrl>#field</styleUrl>` +
    `<ExtendedData>${data.join('')}</ExtendedData><Polygon>${rings.join('')}</Polygon></Placemark>`
  );
}

export function formatBoundariesAsKml(fields) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    KML_STYLE,
    ...fields.map(formatPlacemark),
    '</Document></kml>\n',
  ].join('\n');
}
