import {
  buildGeometryPath,
  computeInteriorPoint,
  doBoundsIntersect,
  orientPolygon,
} from '@barazda/core';
import { groups } from 'd3-array';
import { useMemo } from 'react';
import { Path } from 'react-native-svg';
import OutlinedPath from '../../components/field/OutlinedPath';
import MapLabel from '../../components/map/MapLabel';
import { MAP_OVERSCAN_PX } from '../../constants/map';
import { COLORS } from '../../constants/theme';

const MIN_OUTLINE_SIZE_PX = 6;
const LABEL_CHARACTER_WIDTH_PX = 6;
const MAX_LABEL_LENGTH = 24;

const shortenName = (name) =>
  name.length > MAX_LABEL_LENGTH ? `${name.slice(0, MAX_LABEL_LENGTH - 1)}…` : name;

/** A field too small to see becomes a square, and one narrower than its name has no label. */
function layOutField({ id, name, boundary, bounds }, viewport) {
  const [left, bottom] = viewport.project([bounds[0], bounds[1]]);
  const [right, top] = viewport.project([bounds[2], bounds[3]]);
  if (Math.max(right - left, bottom - top) < MIN_OUTLINE_SIZE_PX) {
    const size = MIN_OUTLINE_SIZE_PX;
    return {
      path: `M${(left + right - size) / 2} ${(top + bottom - size) / 2}v${size}h${size}v${-size}Z`,
    };
  }
  const path = buildGeometryPath(orientPolygon(boundary), viewport.project);
  const text = shortenName(name);
  if (right - left < Math.max(4, text.length) * LABEL_CHARACTER_WIDTH_PX) return { path };
  const [x, y] = viewport.project(computeInteriorPoint(boundary));
  return { path, label: { id, x, y, text } };
}

/** `layOutField` with a cache, so that a new crop on one field projects no other field again. */
function createLayoutCache(viewport) {
  const shapesByField = new WeakMap();
  return (field) => {
    if (!shapesByField.has(field)) shapesByField.set(field, layOutField(field, viewport));
    return shapesByField.get(field);
  };
}

/** The visible fields as one path per colour, wound alike so that overlaps stay filled, and the names that fit. */
export default function FarmOverlay({
  fields,
  getColor = () => COLORS.lime,
  selectedField,
  viewport,
  children,
}) {
  const getShape = useMemo(() => createLayoutCache(viewport), [viewport]);
  const visibleBounds = viewport.getBounds(MAP_OVERSCAN_PX);
  const visibleFields = fields.filter((field) => doBoundsIntersect(field.bounds, visibleBounds));
  return (
    <>
      {groups(visibleFields, getColor).map(([color, colorFields]) => (
        <Path
          key={color}
          testID="farm-outlines"
          d={colorFields.map((field) => getShape(field).path).join('')}
          fill={color}
          fillOpacity={0.85}
          fillRule="nonzero"
          stroke={COLORS.header}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ))}
      {children}
      {selectedField ? (
        <OutlinedPath
          path={buildGeometryPath(selectedField.boundary, viewport.project)}
          color={COLORS.marker}
        />
      ) : null}
      {visibleFields
        .map(getShape)
        .filter((shape) => shape.label)
        .map(({ label: { id, ...label } }) => (
          <MapLabel key={id} {...label} />
        ))}
    </>
  );
}
