import { randomBytes } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { config } from '../config.js';

/** The id is also the file name, so it is random: a file's URL cannot be guessed. */
export function generateMediaId() {
  return randomBytes(16).toString('hex');
}

/** Returns file names relative to MEDIA_DIRECTORY, sharded by the first two characters. */
export function getMediaFileNames(mediaId) {
  const baseName = `${mediaId.slice(0, 2)}/${mediaId}`;
  return { image: `${baseName}.jpg`, thumbnail: `${baseName}-thumb.jpg`, video: `${baseName}.mp4` };
}

export function getMediaPath(fileName) {
  return path.join(config.mediaDirectory, fileName);
}

/** @param {Buffer | import('node:stream').Readable} content */
export async function writeMediaFile(fileName, content) {
  const filePath = getMediaPath(fileName);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, content, { flush: true });
}

export async function deleteMediaFiles(mediaIds) {
  const fileNames = mediaIds.flatMap((mediaId) => Object.values(getMediaFileNames(mediaId)));
  await Promise.all(fileNames.map((fileName) => fs.rm(getMediaPath(fileName), { force: true })));
}

export async function copyMediaFiles(sourceId, targetId) {
  for (const [variant, fileName] of Object.entries(getMediaFileNames(sourceId))) {
    // A photo has no video file, and a video has no thumbnail.
    if (existsSync(getMediaPath(fileName))) {
      await writeMediaFile(
        getMediaFileNames(targetId)[variant],
        createReadStream(getMediaPath(fileName)),
      );
    }
  }
}
