import { getDocumentAsync } from 'expo-document-picker';

/** Offers every type, because devices export data under extensions such as .dat and .txt. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ name, size, uri, lastModified, file: blob }] = assets;
  // An upload resumes only for the same `version`, so an edited file is never mixed with its parts.
  return { name, size, uri, blob, version: String(lastModified || Date.now()) };
}
