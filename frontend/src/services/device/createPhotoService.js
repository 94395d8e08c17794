import { DomainError, MAX_PHOTO_BASE64_LENGTH, MAX_PHOTO_SIZE_PX } from '@barazda/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

// Tried in order until the JPEG fits one Firestore document. Foliage compresses poorly.
const ENCODINGS = [
  { maxSizePx: MAX_PHOTO_SIZE_PX, quality: 0.7 },
  { maxSizePx: MAX_PHOTO_SIZE_PX, quality: 0.45 },
  { maxSizePx: 1200, quality: 0.45 },
  { maxSizePx: 800, quality: 0.45 },
];

async function launchPicker(origin) {
  if (origin === 'library') return ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new DomainError('photoCameraDenied', 'Camera permission was not granted');
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

async function readRenderedImage(uri, size, readImage) {
  const context = ImageManipulator.manipulate(uri);
  if (size) context.resize(size);
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

async function compressPhoto(uri) {
  // Decoding applies the EXIF orientation, so these are the upright dimensions.
  const [width, height] = await readRenderedImage(uri, null, (image) => [
    image.width,
    image.height,
  ]);
  for (const { maxSizePx, quality } of ENCODINGS) {
    const scale = maxSizePx / Math.max(width, height);
    const scaleLength = (length) => Math.max(1, Math.round(length * scale));
    const size = scale < 1 ? { width: scaleLength(width), height: scaleLength(height) } : null;
    const { base64 } = await readRenderedImage(uri, size, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true }),
    );
    if (base64.length <= MAX_PHOTO_BASE64_LENGTH) return base64;
  }
  throw new Error(`No encoding is shorter than ${MAX_PHOTO_BASE64_LENGTH} base64 characters`);
}

async function readPickedPhoto(pendingResult) {
  try {
    const asset = (await pendingResult)?.assets?.[0];
    return asset ? await compressPhoto(asset.uri) : null;
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('photoUnreadable', `Cannot read the photo: ${error.message}`);
  }
}

/** Both methods resolve to an upright base64 JPEG, or to null if the user picked none. */
export function createPhotoService() {
  return {
    /** @param {'camera' | 'library'} origin */
    pickPhoto: (origin) => readPickedPhoto(launchPicker(origin)),
    /** The result of a `pickPhoto` during which Android ended the app. It is available once. */
    recoverPhoto: () => readPickedPhoto(ImagePicker.getPendingResultAsync()),
  };
}
