import fs from 'node:fs/promises';
import { serializeMedia } from '../serializers/mediaSerializer.js';
import { storePhoto } from '../services/photoService.js';

export async function uploadMedia(request, response) {
  const temporaryPath = request.file.path;
  const media = await storePhoto({ userId: request.user.id, input: temporaryPath }).finally(() =>
    fs.rm(temporaryPath, { force: true }),
  );
  response.status(201).json(serializeMedia(media));
}
