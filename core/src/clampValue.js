export const clampValue = (value, min, max) => Math.max(min, Math.min(max, value));
