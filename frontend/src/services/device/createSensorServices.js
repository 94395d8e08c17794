import { camera } from './camera';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { orientation } from './orientation';

export function createSensorServices() {
  return { location, orientation, camera, keepAwake };
}
