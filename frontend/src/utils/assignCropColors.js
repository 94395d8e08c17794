import { range, sort, sum } from 'd3-array';
import { MAIN_CROP_COLORS, OTHER_CROP_COLORS } from '../constants/cropColors';
import { COLORS } from '../constants/theme';

/**
 * A Map from each of `cropKeys` to a colour, and from undefined to grey. A minor crop's colour
 * follows from its key unless another crop has it, so it rarely changes between years or screens.
 */
export function assignCropColors(cropKeys) {
  const colors = new Map([[undefined, COLORS.noData], ...Object.entries(MAIN_CROP_COLORS)]);
  for (const cropKey of sort(new Set(cropKeys.filter((key) => !colors.has(key))))) {
    const hash = sum(cropKey, (character) => character.codePointAt(0));
    const candidates = range(hash, hash + OTHER_CROP_COLORS.length).map(
      (index) => OTHER_CROP_COLORS[index % OTHER_CROP_COLORS.length],
    );
    const usedColors = [...colors.values()];
    colors.set(cropKey, candidates.find((color) => !usedColors.includes(color)) ?? candidates[0]);
  }
  return colors;
}
