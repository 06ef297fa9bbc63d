import sharp from 'sharp';
import { db } from '../db.js';
import { ValidationError } from '../errors.js';
import { insertMedia } from '../models/mediaModel.js';
import {
  deleteMediaFiles,
  generateMediaId,
  getMediaFileNames,
  writeMediaFile,
} from '../utils/mediaFiles.js';

const IMAGE_EDGE_PIXELS = 2048;
const THUMBNAIL_EDGE_PIXELS = 400;
const MAX_MEGAPIXELS = 110;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];

// The cache would keep deleted temporary files open.
sharp.cache(false);

function throwUnreadablePhoto() {
  throw new ValidationError('unreadablePhoto');
}

async function assertSupportedPhoto(input) {
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhoto);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new ValidationError('unsupportedPhotoFormat', {
      params: { format: format.toUpperCase() },
    });
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ValidationError('photoTooLarge', { params: { megapixels: MAX_MEGAPIXELS } });
  }
}

/** Applies the EXIF orientation. sharp writes no metadata to its output. */
function resizePhoto(input, edgePixels) {
  return sharp(input, { failOn: 'truncated' })
    .rotate()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhoto);
}

/**
 * Stores the display image and the thumbnail of a photo, and returns its media row.
 * @param {{ userId: string, input: string | Buffer }} upload `input` is a path or the file's bytes.
 */
export async function storePhoto({ userId, input }) {
  await assertSupportedPhoto(input);
  const image = await resizePhoto(input, IMAGE_EDGE_PIXELS);
  const thumbnail = await resizePhoto(image.data, THUMBNAIL_EDGE_PIXELS);

  const { width, height } = image.info;
  const media = { id: generateMediaId(), userId, type: 'photo', width, height };
  const fileNames = getMediaFileNames(media.id);
  try {
    await writeMediaFile(fileNames.image, image.data);
    await writeMediaFile(fileNames.thumbnail, thumbnail.data);
    await insertMedia(db, media);
  } catch (error) {
    await deleteMediaFiles([media.id]);
    throw error;
  }
  return media;
}
