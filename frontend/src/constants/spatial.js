/** How far the ground around the 3D model reaches from the field's centre, in field radii. */
export const GROUND_RADIUS_FACTOR = 2.2;
