export { isAccurateFix, MAX_ACCURACY_M } from './accuracy.js';
export { findCurrentField } from './findCurrentField.js';
export { createOnSiteDetector, MAX_ON_SITE_DISTANCE_M } from './onSite.js';
export { computeWalkGuidance } from './walkGuidance.js';
