/** Enough to upload 10 MB over a weak mobile connection and to store it. */
const UPLOAD_TIMEOUT_MS = 300_000;

async function sendDataFile(session, functionName, { file, ...request }) {
  const contentBase64 = await session.services.files.readBase64(file);
  return session.callFunction(
    functionName,
    { ...request, fileName: file.name, contentBase64 },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}

/** A file that another mapping could rescue resolves to its mapping draft and a `refusal`. */
export async function previewDataFile(session, request) {
  try {
    return await sendDataFile(session, 'previewImport', request);
  } catch (error) {
    if (!error.details?.draft) throw error;
    return { ...error.details.draft, refusal: error };
  }
}

export function importDataFile(session, request) {
  return sendDataFile(session, 'importCsv', request);
}
