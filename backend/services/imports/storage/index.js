export { deleteStoredImport, finishInterruptedImports } from './deleteStoredImport.js';
export { FILE_FUNCTION_OPTIONS, assertLeaseExpired, createLeaseExpiry } from './importLease.js';
export {
  findCallerMapping,
  findFileImport,
  findReplacingImport,
  loadChunk,
  loadFieldCatalog,
  loadFieldImports,
} from './loadImports.js';
export { storeImport } from './storeImport.js';
