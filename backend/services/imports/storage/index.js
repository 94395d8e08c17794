export { deleteStoredImport, finishInterruptedImports } from './deleteStoredImport.js';
export { FILE_FUNCTION_OPTIONS } from './importLease.js';
export {
  findCallerMapping,
  findReplacingImport,
  loadFieldCatalog,
  loadFieldImports,
} from './loadImports.js';
export { storeImport } from './storeImport.js';
