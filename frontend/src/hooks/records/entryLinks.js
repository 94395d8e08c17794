import {
  computeInteriorPoint,
  estimateSharedAreaHa,
  findCellIndexById,
  findEntryCellIndex,
  getCell,
  getCellGround,
} from '@barazda/core';
import { convertAreaToInput } from './treatmentFormValues';

/*
 * A link says where an entry applies: `{ type: 'field' | 'cell' | 'marker', position?, markerId?,
 * markerName?, isFromGps? }`. `place` is `{ field, grid, markers }`; an inaccessible field has no `grid`.
 */

// A treatment or a harvest covers the field, wherever the user stands while logging it.
const CATEGORIES_AT_GPS_POSITION = ['observation', 'other'];

export const createGpsLink = (position) => ({ type: 'cell', position, isFromGps: true });

/** The link that applies until the user chooses one. */
export function getDefaultLink(category, gpsPosition) {
  const isAtPosition = gpsPosition && CATEGORIES_AT_GPS_POSITION.includes(category);
  return isAtPosition ? createGpsLink(gpsPosition) : { type: 'field' };
}

/** The link of `base`, or the one that the route's `markerId` or `cellId` asks for, or null. */
export function getInitialLink({ grid, base, params }) {
  const { markerId, markerName, position } = base ?? params;
  if (markerId) return { type: 'marker', markerId, markerName };
  if (base) return position ? { type: 'cell', position } : { type: 'field' };
  const cellIndex = params.cellId ? findCellIndexById(grid, params.cellId) : -1;
  return cellIndex < 0 ? null : { type: 'cell', position: getCell(grid, cellIndex).centroid };
}

const findMarker = ({ markers }, { markerId }) => markers.find(({ id }) => id === markerId);

/** The entry's `{ cellId, position, markerId }`. An unchanged link keeps those of `base`. */
export function parseLink(link, base, place) {
  const { type, position, markerId } = link;
  const baseLink = base && getInitialLink({ base });
  const isUnchanged = ['type', 'position', 'markerId'].every(
    (key) => String(link[key]) === String(baseLink?.[key]),
  );
  if (isUnchanged) return { cellId: base.cellId, position: base.position, markerId };
  if (type === 'field') return {};
  if (type === 'marker') {
    const marker = findMarker(place, link);
    return { markerId, position: marker && computeInteriorPoint(marker.geometry) };
  }
  const cellIndex = place.grid ? findEntryCellIndex(place.grid, position) : -1;
  return { position, cellId: cellIndex < 0 ? undefined : getCell(place.grid, cellIndex).cellId };
}

/** The linked area within the field; undefined if there is none, as for a point. */
export function getLinkAreaHa(link, place) {
  const { field, grid } = place;
  if (link.type === 'field') return field.areaHa;
  if (link.type === 'cell')
    return getCellGround(grid).areasHa[findEntryCellIndex(grid, link.position)];
  const marker = findMarker(place, link);
  if (marker?.kind !== 'polygon') return undefined;
  return estimateSharedAreaHa(marker.geometry, field.boundary) || undefined;
}

/** The form's `values` with another link. A treated area that was the old link's follows it. */
export function changeEntryLink({ treatment, ...values }, link, place) {
  const convertArea = (areaHa) => convertAreaToInput(areaHa, treatment.unitSystem);
  const previousArea = convertArea(getLinkAreaHa(values.link, place));
  const isAreaAutomatic =
    treatment.isAreaAutomatic || (previousArea !== undefined && treatment.areaHa === previousArea);
  return { ...values, link, treatment: { ...treatment, isAreaAutomatic } };
}
