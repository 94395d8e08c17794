import { createGeoTiff } from './geoTiffFiles.js';

/** A colour picture of 1 km: red west of its centre, green north of it, and `blue` everywhere. */
export function createOrthophoto({ blue = 100, ...options } = {}) {
  const channels = [
    (eastM) => (eastM < 500 ? 200 : 0),
    (_eastM, southM) => (southM < 500 ? 200 : 0),
    () => blue,
  ];
  const isHole = (eastM, southM) => Math.hypot(eastM - 600, southM - 600) < 30;
  return createGeoTiff({
    bands: channels.map((getValue) => ({
      getValue: (...point) => (isHole(...point) ? 0 : getValue(...point)),
    })),
    pixelM: 2,
    tags: { 262: Uint16Array.of(2), 42113: Buffer.from('0\0') },
    ...options,
  });
}
