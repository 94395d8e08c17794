import { getDocumentAsync } from 'expo-document-picker';

/** Offers every type, because devices export data under extensions such as .dat and .txt. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, uri };
}
