import { db } from '../db.js';
import { listSenderChannels } from '../senders/registry.js';
import { VIDEO_UPLOAD_LIMITS } from '../services/videoService.js';
import { isFfmpegAvailable } from '../utils/ffmpeg.js';

export async function getHealth(_request, response) {
  await db.raw('SELECT 1');
  response.json({ status: 'ok' });
}

export async function getConfig(_request, response) {
  const videoUpload = { isEnabled: await isFfmpegAvailable(), ...VIDEO_UPLOAD_LIMITS };
  response.json({ senders: listSenderChannels(), videoUpload });
}
