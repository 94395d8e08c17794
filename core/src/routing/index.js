export { describePiece, findCropName, identifyPiece } from './describePiece.js';
export { listJobs } from './listJobs.js';
export { matchEarlierData } from './matchEarlierData.js';
export { addNewParcels, proposeFields } from './proposeFields.js';
export { readPiece, routeDatasets } from './routeDatasets.js';
