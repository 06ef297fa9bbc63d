import fs from 'node:fs/promises';
import { findSizeError, isVideoUpload } from '../middleware/upload.js';
import { serializeMedia } from '../serializers/mediaSerializer.js';
import { storePhoto } from '../services/photoService.js';
import { storeVideo } from '../services/videoService.js';

async function storeUpload(userId, file) {
  const sizeError = findSizeError(file, file.size);
  if (sizeError) {
    throw sizeError;
  }
  const upload = { userId, input: file.path };
  return isVideoUpload(file) ? storeVideo(upload) : storePhoto(upload);
}

export async function uploadMedia({ user, file }, response) {
  const media = await storeUpload(user.id, file).finally(() => fs.rm(file.path, { force: true }));
  response.status(201).json(serializeMedia(media));
}
