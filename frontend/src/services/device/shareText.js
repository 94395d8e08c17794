import { Share } from 'react-native';

/** Opens the system's share sheet. Resolves to `{ isCopied }`, which is true only on web. */
export async function shareText(message) {
  await Share.share({ message });
  return { isCopied: false };
}
