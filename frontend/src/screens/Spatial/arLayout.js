import { SPACING } from '../../constants/theme';

// `freeArea` is the layout { x, y, width, height } of the picture between the rows of controls.

export const AR_INSET = SPACING.small;
export const OVERVIEW_SIZE = 96;

export function getWalkArrowBox({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height - 26, width: 76, height: 52 };
}

/** The parts of the viewport that the controls cover, which labels avoid. */
export function getControlBoxes({ width, height }, freeArea) {
  const createBox = (top, bottom) => ({
    x: width / 2,
    y: (top + bottom) / 2,
    width,
    height: bottom - top,
  });
  return [
    createBox(0, freeArea.y - AR_INSET),
    createBox(freeArea.y + freeArea.height + AR_INSET, height),
  ];
}
