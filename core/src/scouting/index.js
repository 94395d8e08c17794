export { explainCell } from './explainCell.js';
export { formatFinding } from './formatFinding.js';
export * from './layerProfiles.js';
export { proposeRound } from './proposeRound.js';
export * from './roundSchema.js';
export * from './rounds.js';
