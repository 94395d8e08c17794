export * from './accountSchemas.js';
export * from './fieldSchema.js';
export * from './mappingSchema.js';
export * from './recordSchemas.js';
export * from './treatmentSchema.js';
export * from './formats.js';
