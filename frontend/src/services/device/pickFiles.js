import { getDocumentAsync } from 'expo-document-picker';

/** An upload resumes only for the same `version`, so an edited file is never mixed with its parts. */
export function describeFile({ name, size, lastModified }, source, path = name) {
  return { name, path, size, ...source, version: String(lastModified || Date.now()) };
}

/** Offers every type, because devices export data under extensions such as .dat and .txt. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ base64: false, multiple: true });
  return (assets ?? []).map((asset) => describeFile(asset, { uri: asset.uri, blob: asset.file }));
}
