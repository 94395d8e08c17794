import '../stack/disableMetadataLookup.js';
import { createFunctions } from '@barazda/backend/createFunctions.js';
import { createWeatherProviderFromEnvironment } from '@barazda/backend/services/weather/createWeatherProviderFromEnvironment.js';
import { createFakeWeatherProvider } from '../../test/fakes/createFakeWeatherProvider.js';
import { loadWebsiteBundle } from './loadWebsiteBundle.js';

export const {
  acceptInvites,
  deleteAccount,
  deleteImport,
  finishAccountDeletions,
  importCsv,
  importFields,
  inviteMember,
  parseBoundaryFile,
  previewImport,
  refreshWeather,
  removeMember,
  renameAccount,
  restoreField,
  saveField,
  updateLastEventAt,
  updateRecordAsFieldOwner,
  website,
} = createFunctions({
  weatherProvider: createWeatherProviderFromEnvironment(process.env) ?? createFakeWeatherProvider(),
  loadWebsiteBundle,
});
