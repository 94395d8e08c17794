import { camera } from './camera';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { orientation } from './orientation';
import { screenRotation } from './screenRotation';

export function createSensorServices() {
  return { location, orientation, camera, keepAwake, screenRotation };
}
