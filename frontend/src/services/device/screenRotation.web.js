/** A browser has no portrait lock to lift. */
export const screenRotation = { allowRotation: () => undefined };
