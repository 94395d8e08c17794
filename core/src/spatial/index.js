export { buildGroundPath, projectGroundPoint, unprojectGroundPoint } from './arCamera.js';
export { renderArFrame } from './arFrame.js';
export {
  findBoundaryCorners,
  findDirectionToPoint,
  findLabelAt,
  layoutArLabels,
} from './arLabels.js';
export { createArTerrain } from './arTerrain.js';
export { buildBlockTree, computeBlockClasses } from './blockTree.js';
export {
  computeDeclinationDegrees,
  computeDeviceRotation,
  computeHeadingDegrees,
} from './deviceRotation.js';
export { estimateFocalLengthPx } from './focalLength.js';
export {
  buildTerrainPath,
  createOrbitView,
  DEFAULT_ORBIT,
  panOrbit,
  projectTerrainPosition,
  rotateOrbit,
  zoomOrbit,
} from './orbit.js';
export { findPinAt, layoutPins } from './pins.js';
export { createPoseFilter } from './poseFilter.js';
export { createTerrain } from './terrain.js';
export { findTerrainCellIndex, renderTerrainFrame, SOIL_CLASS } from './terrainFrame.js';
export { PATH_UNITS_PER_PIXEL } from './view.js';
export { EYE_HEIGHT_M, chooseViewpoint } from './viewpoint.js';
export { convertToGridPoint } from './rings.js';
