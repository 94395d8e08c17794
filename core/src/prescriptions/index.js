export * from './compareApplication.js';
export { getPrescriptionMetricKey } from './prescriptionProvider.js';
export { PRESCRIPTION_LIMITS, prescriptionDetailsSchema } from './prescriptionSchema.js';
export * from './prescriptions.js';
export {
  MAX_RATE_VARIATION_PCT,
  computeAmount,
  computePrescriptionTotals,
  getAmountUnit,
  spreadRate,
} from './rates.js';
export * from './writePrescriptionFiles.js';
