export { computeImportId } from './computeImportId.js';
export { deleteStoredImport } from './deleteStoredImport.js';
export { findImport, findOverlappingImports, findSavedMapping } from './findImports.js';
export { IMPORT_TIMEOUT_SECONDS } from './importLease.js';
export { storeImport } from './storeImport.js';
export { loadFieldCatalog } from './loadFieldCatalog.js';
