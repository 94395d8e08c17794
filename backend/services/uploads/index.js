export { loadRequestFile } from './loadRequestFile.js';
export { removeExpiredUploads, removeUnusedUpload } from './removeUploads.js';
export { createUpload, storeUploadPart, storeWholeUpload } from './storeUpload.js';
