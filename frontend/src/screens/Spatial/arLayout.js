import { SPACING, TOUCH_TARGET } from '../../constants/theme';

export const AR_INSET = SPACING.small;

const STATUS_BAR_HEIGHT = 26;

export function getOverviewSize({ height }) {
  return Math.round(Math.min(150, Math.max(72, height * 0.24)));
}

function createBox(left, top, { width, height }) {
  return { x: left + width / 2, y: top + height / 2, width, height };
}

export function getWalkArrowBox({ width, height }) {
  return { x: width / 2, y: height - AR_INSET - TOUCH_TARGET - 34, width: 76, height: 52 };
}

/** The parts of the viewport that the controls cover, which labels avoid. */
export function getControlBoxes(viewport) {
  const size = getOverviewSize(viewport);
  const bottom = viewport.height - AR_INSET;
  return [
    createBox(0, AR_INSET, { width: viewport.width, height: STATUS_BAR_HEIGHT }),
    createBox(AR_INSET, bottom - size, { width: size, height: size }),
    createBox(0, bottom - TOUCH_TARGET, { width: viewport.width, height: TOUCH_TARGET }),
  ];
}
