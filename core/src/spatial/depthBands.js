import { PATH_UNITS_PER_PIXEL } from './view.js';

const SCANLINE_SPACING = 2 * PATH_UNITS_PER_PIXEL;

/**
 * Sorts faces, given back to front, into few bands within which nothing overlaps, so that a band
 * needs only one path per colour. Down any vertical scanline, a face of a height field can cover an
 * earlier one only if the surface turned away from the camera in between; only that starts a band.
 * Spans are horizontal, in path units.
 */
export function createBandAllocator(widthPx) {
  const scanlineCount = Math.ceil((widthPx * PATH_UNITS_PER_PIXEL) / SCANLINE_SPACING) + 1;
  const lastBands = new Int16Array(scanlineCount).fill(-1);
  const nextBands = new Int16Array(scanlineCount);

  function findScanline(x) {
    const scanline = ((x + SCANLINE_SPACING - 1) / SCANLINE_SPACING) | 0;
    if (scanline < 0) return 0;
    return scanline < scanlineCount ? scanline : scanlineCount - 1;
  }

  return {
    addBackFace(left, right) {
      const end = findScanline(right);
      for (let scanline = findScanline(left); scanline < end; scanline++) {
        nextBands[scanline] = lastBands[scanline] + 1;
      }
    },

    /** Returns the index of the band in which to draw the face. */
    addFrontFace(left, right) {
      const start = findScanline(left);
      const end = findScanline(right);
      let bandIndex = nextBands[start];
      for (let scanline = start + 1; scanline < end; scanline++) {
        if (nextBands[scanline] > bandIndex) bandIndex = nextBands[scanline];
      }
      for (let scanline = start; scanline < end; scanline++) {
        lastBands[scanline] = bandIndex;
        nextBands[scanline] = bandIndex;
      }
      return bandIndex;
    },
  };
}
