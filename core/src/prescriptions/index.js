export * from './compareApplication.js';
export { getPrescriptionMetricKey } from './prescriptionProvider.js';
export { PRESCRIPTION_LIMITS, prescriptionDetailsSchema } from './prescriptionSchema.js';
export * from './prescriptions.js';
export * from './rates.js';
export * from './writePrescriptionFiles.js';
