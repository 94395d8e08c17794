import { uploadFile } from './uploadFile';

/** A file that another mapping could rescue resolves to its mapping draft and a `refusal`. */
export async function previewDataFile(session, request) {
  try {
    return await uploadFile(session, 'previewImport', request);
  } catch (error) {
    if (!error.details?.draft) throw error;
    return { ...error.details.draft, refusal: error };
  }
}

export function importDataFile(session, request) {
  return uploadFile(session, 'importCsv', request);
}
