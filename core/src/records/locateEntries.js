import { computeInteriorPoint } from '../geometry/index.js';

/**
 * Gives each entry that is linked to a marker its `markerName` and current `position`. Deriving them
 * when reading lets a marker move without a write to the entries, which other users may own.
 *
 * @param {object[]} markers the field's markers, deleted ones included
 */
export function locateEntries(events, markers) {
  const markersById = new Map(markers.map((marker) => [marker.id, marker]));
  return events.map((event) => {
    const marker = markersById.get(event.markerId);
    if (!marker) return event;
    const position = marker.geometry ? computeInteriorPoint(marker.geometry) : event.position;
    return { ...event, position, markerName: marker.name };
  });
}
