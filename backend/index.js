import { readFile } from 'node:fs/promises';
import { createFunctions } from './createFunctions.js';
import { createWeatherProviderFromEnvironment } from './services/weather/createWeatherProviderFromEnvironment.js';

// `npm run build:functions` writes this file beside the bundle.
const WEBSITE_BUNDLE_URL = new URL('./website.json', import.meta.url);

export const {
  acceptInvites,
  cancelUpload,
  cleanUpImports,
  computeCellValues,
  deleteAccount,
  deleteImport,
  finishAccountDeletions,
  importBatch,
  importCsv,
  importFields,
  inviteMember,
  listTeam,
  parseBoundaryFile,
  previewBatch,
  previewImport,
  recordTreatmentWeather,
  refreshFarmWeather,
  refreshFieldDigests,
  refreshHarvestSummaries,
  refreshWeather,
  removeMember,
  renameAccount,
  renderReport,
  restoreField,
  saveField,
  savePrice,
  saveSeason,
  startUpload,
  trackCleaningSettings,
  undoBatch,
  updateLastEventAt,
  updatePlannedJobs,
  updateRecordAsFieldOwner,
  updateSensorDevice,
  uploadPart,
  website,
} = createFunctions({
  weatherProvider: createWeatherProviderFromEnvironment(process.env),
  loadWebsiteBundle: async () => JSON.parse(await readFile(WEBSITE_BUNDLE_URL, 'utf8')),
});
