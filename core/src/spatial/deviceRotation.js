import { mat3, quat } from 'gl-matrix';
import { magvar } from 'magvar';
import { RADIANS_PER_DEGREE } from '../geometry/index.js';

// Core Motion's reference frame points X at magnetic north; Android and browsers point Y at it.
const PLATFORM_CONVENTIONS = {
  android: { radiansPerUnit: 1, yawOffset: 0 },
  ios: { radiansPerUnit: 1, yawOffset: Math.PI / 2 },
  web: { radiansPerUnit: RADIANS_PER_DEGREE, yawOffset: 0 },
};

/**
 * Returns the row-major 3 × 3 matrix from device axes (x right, y top edge, z out of the screen) to
 * true East/North/Up. Angles are as the platform reports them: radians on phones, degrees on web.
 * `screenAngleDegrees` is the display's rotation, which browsers and Android tablets change.
 */
export function computeDeviceRotation({
  platform,
  alpha,
  beta,
  gamma,
  declinationDegrees = 0,
  screenAngleDegrees = 0,
}) {
  const convention = PLATFORM_CONVENTIONS[platform];
  if (!convention) throw new RangeError(`platform must be android, ios or web, got ${platform}`);
  const { radiansPerUnit, yawOffset } = convention;
  const yaw = alpha * radiansPerUnit + yawOffset - declinationDegrees * RADIANS_PER_DEGREE;

  const orientation = [0, 0, 0, 1];
  quat.rotateZ(orientation, orientation, yaw);
  quat.rotateX(orientation, orientation, beta * radiansPerUnit);
  quat.rotateY(orientation, orientation, gamma * radiansPerUnit);
  quat.rotateZ(orientation, orientation, -screenAngleDegrees * RADIANS_PER_DEGREE);
  return convertQuaternionToRotation(orientation);
}

// gl-matrix is column-major, hence the transpositions. Plain arrays keep double precision.
export function convertQuaternionToRotation(quaternion) {
  return mat3.transpose([], mat3.fromQuat([], quaternion));
}

export function convertRotationToQuaternion(rotation) {
  return quat.normalize([], quat.fromMat3([], mat3.transpose([], rotation)));
}

/** Turns a device rotation about the vertical, so that its heading grows by `degrees`. */
export function offsetHeading(rotation, degrees) {
  const turn = quat.setAxisAngle([], [0, 0, 1], -degrees * RADIANS_PER_DEGREE);
  return convertQuaternionToRotation(
    quat.multiply([], turn, convertRotationToQuaternion(rotation)),
  );
}

/**
 * Returns the direction that the user faces, in [0, 360) clockwise from north: the camera's when the
 * phone is raised, blending into the top edge's as it is laid flat.
 */
export function computeHeadingDegrees(rotation) {
  const topEdgeWeight = rotation[8] ** 9;
  const east = topEdgeWeight * rotation[1] - rotation[2];
  const north = topEdgeWeight * rotation[4] - rotation[5];
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the angle from true to magnetic north, east positive, by the World Magnetic Model. */
export function computeDeclinationDegrees([lon, lat], timeMs) {
  return magvar(lat, lon, 0, new Date(timeMs));
}
