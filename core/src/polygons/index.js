export { createOverlapVisitor } from './createOverlapVisitor.js';
export { clipShapes, listShapesOnField } from './fieldShapes.js';
export { rasterizeShapes } from './rasterizeShapes.js';
export {
  clipShape,
  computeShapeBounds,
  createShape,
  decodeShapes,
  encodeShapes,
  measureShape,
  orientShape,
} from './shapes.js';
export { subtractPolygons } from './subtractPolygons.js';
