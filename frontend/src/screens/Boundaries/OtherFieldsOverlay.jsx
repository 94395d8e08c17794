import {
  buildGeometryPath,
  computeInteriorPoint,
  doBoundsIntersect,
  orientPolygon,
} from '@barazda/core';
import { memo } from 'react';
import OutlinedPath from '../../components/field/OutlinedPath';
import MapLabel from '../../components/map/MapLabel';
import { MAP_OVERSCAN_PX } from '../../constants/map';
import { MAP_COLORS } from '../../constants/mapColors';

const LABEL_CHARACTER_WIDTH_PX = 6;

/** The user's fields as muted outlines, named where the name fits. */
function OtherFieldsOverlay({ fields, viewport }) {
  const visibleBounds = viewport.getBounds(MAP_OVERSCAN_PX);
  const visibleFields = fields.filter(({ bounds }) => doBoundsIntersect(bounds, visibleBounds));
  if (visibleFields.length === 0) return null;

  const coordinates = visibleFields.map(({ boundary }) => orientPolygon(boundary).coordinates);
  const labelledFields = visibleFields.filter(({ name, bounds: [west, south, east] }) => {
    const widthPx = viewport.project([east, south])[0] - viewport.project([west, south])[0];
    return widthPx > (name.length + 2) * LABEL_CHARACTER_WIDTH_PX;
  });
  return (
    <>
      <OutlinedPath
        path={buildGeometryPath({ type: 'MultiPolygon', coordinates }, viewport.project)}
        color={MAP_COLORS.otherField}
        casingColor={MAP_COLORS.casing}
        width={1}
        fill={MAP_COLORS.otherFieldFill}
        fillRule="nonzero"
      />
      {labelledFields.map(({ id, name, boundary }) => {
        const [x, y] = viewport.project(computeInteriorPoint(boundary));
        return <MapLabel key={id} x={x} y={y} text={name} />;
      })}
    </>
  );
}

export default memo(OtherFieldsOverlay);
