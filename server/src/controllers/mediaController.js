import fs from 'node:fs/promises';
import { assertUploadSize } from '../middleware/upload.js';
import { serializeMedia } from '../serializers/mediaSerializer.js';
import { storePhoto } from '../services/photoService.js';
import { storeVideo } from '../services/videoService.js';

const MAX_PHOTO_MEGABYTES = 25;

/** The declared type only selects the decoder, which then checks the file's content. */
async function storeUpload(userId, file) {
  if (file.mimetype.startsWith('video/')) {
    return storeVideo({ userId, input: file.path });
  }
  assertUploadSize(file, MAX_PHOTO_MEGABYTES);
  return storePhoto({ userId, input: file.path });
}

export async function uploadMedia({ user, file }, response) {
  const media = await storeUpload(user.id, file).finally(() => fs.rm(file.path, { force: true }));
  response.status(201).json(serializeMedia(media));
}
