/** Enough to upload 10 MB over a weak mobile connection and to store it. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** Calls `functionName` with `request` and the content of a `file` from `files.pickFile()`. */
export async function uploadFile(session, functionName, { file, ...request }) {
  const contentBase64 = await session.services.files.readBase64(file);
  return session.callFunction(
    functionName,
    { ...request, fileName: file.name, contentBase64 },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}
