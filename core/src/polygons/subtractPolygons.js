/* eslint-disable es-x/no-set-prototype-difference -- polygonClipping is not a Set */
import polygonClipping from 'polygon-clipping';
import { DomainError } from '../DomainError.js';

/** The parts of the GeoJSON `polygons` that none of `otherPolygons` covers. */
export function subtractPolygons(polygons, otherPolygons) {
  const [subject, clips] = [polygons, otherPolygons].map((list) =>
    list.map(({ coordinates }) => coordinates),
  );
  try {
    return polygonClipping
      .difference(subject, clips)
      .map((coordinates) => ({ type: 'Polygon', coordinates }));
  } catch (error) {
    throw new DomainError('fileTooComplex', `The polygons cannot be subtracted: ${error.message}`);
  }
}
