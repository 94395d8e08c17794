import { SOIL_CLASS } from '@barazda/core';
import { rgb } from 'd3-color';
import { SPATIAL_COLORS } from '../../constants/spatialColors';
import { COLORS } from '../../constants/theme';

// About 6% a step: enough to show relief while each class still matches its legend colour.
const BRIGHTNESS_PER_SHADE = 0.17;

export function getFillColor(layer, { classIndex, shade = 0 }) {
  const color =
    classIndex === SOIL_CLASS
      ? SPATIAL_COLORS.soil
      : (layer?.scale.colors[classIndex] ?? COLORS.noData);
  return shade === 0
    ? color
    : rgb(color)
        .brighter(shade * BRIGHTNESS_PER_SHADE)
        .formatHex();
}
