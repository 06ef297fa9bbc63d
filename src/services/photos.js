import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_EDGE_PIXELS = 2048;

/** @typedef {{ uri: string, mimeType: string, width: number, height: number }} LocalPhoto */

/**
 * Re-encodes a picked image as a JPEG of at most MAX_EDGE_PIXELS, which also converts HEIC.
 * @returns {Promise<LocalPhoto>}
 */
export async function preparePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  image.release();
  context.release();
  return { uri: result.uri, mimeType: 'image/jpeg', width: result.width, height: result.height };
}

export async function requestCameraPermission() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted;
}

/**
 * @param {'camera' | 'library'} source
 * @returns {Promise<LocalPhoto[]>} Empty if the user cancelled.
 */
export async function launchPhotoPicker(source, maxCount) {
  const options = {
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  };
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker(options);

  // Photos are decoded one at a time to bound memory use.
  const photos = [];
  for (const asset of assets?.slice(0, maxCount) ?? []) {
    photos.push(await preparePhoto(asset));
  }
  return photos;
}
