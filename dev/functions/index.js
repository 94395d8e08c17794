import '../stack/disableMetadataLookup.js';
import { createFunctions } from '@barazda/backend/createFunctions.js';

export const {
  acceptInvites,
  deleteAccount,
  deleteImport,
  importCsv,
  inviteMember,
  parseBoundaryFile,
  previewImport,
  refreshWeather,
  removeMember,
  saveField,
  updateLastEventAt,
  updateRecordAsFieldOwner,
  website,
} = createFunctions({ weatherProvider: null });
