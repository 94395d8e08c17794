import { computeDistanceToPolygonM } from '@barazda/core';
import { sort } from 'd3-array';

const SORT_KEYS = {
  name: () => 0,
  area: (field) => -field.areaHa,
  lastEvent: (field) => -(field.lastEventAt ?? 0),
  nearest: (field, position) => computeDistanceToPolygonM(field.boundary, position),
};

export const FIELD_ORDERS = Object.keys(SORT_KEYS);

/** Ties are ordered by name, with "T2" before "T10". The order 'nearest' requires `position`. */
export function sortFields(fields, { order = 'name', locale, position }) {
  const collator = new Intl.Collator(locale, { numeric: true });
  const fieldsByName = [...fields].sort((first, second) =>
    collator.compare(first.name, second.name),
  );
  return sort(fieldsByName, (field) => SORT_KEYS[order](field, position));
}
