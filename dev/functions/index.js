import '../stack/disableMetadataLookup.js';
import './retryLockTimeouts.js';
import { createFunctions } from '@barazda/backend/createFunctions.js';
import { createWeatherProviderFromEnvironment } from '@barazda/backend/services/weather/createWeatherProviderFromEnvironment.js';
import { createFakeWeatherProvider } from '../../test/fakes/createFakeWeatherProvider.js';
import { loadWebsiteBundle } from './loadWebsiteBundle.js';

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
  weatherProvider: createWeatherProviderFromEnvironment(process.env) ?? createFakeWeatherProvider(),
  loadWebsiteBundle,
});
