import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { db } from '../db.js';
import { ApiError, ValidationError } from '../errors.js';
import { logger } from '../logger.js';
import { insertMedia } from '../models/mediaModel.js';
import { extractPoster, isFfmpegAvailable, probeVideo, transcodeVideo } from '../utils/ffmpeg.js';
import {
  deleteMediaFiles,
  generateMediaId,
  getMediaFileNames,
  writeMediaFile,
} from '../utils/mediaFiles.js';

export const VIDEO_UPLOAD_LIMITS = { maxSeconds: 60, maxMegabytes: 300 };

// A recording that stops at 60 s is a few frames longer.
const DURATION_TOLERANCE_SECONDS = 0.5;
const MAX_OUTPUT_MEGABYTES = 50;
const MAX_INPUT_EDGE_PIXELS = 8192;
const MAX_CONCURRENT_CONVERSIONS = 2;
const MAX_QUEUED_CONVERSIONS = 8;

const limitConversions = pLimit(MAX_CONCURRENT_CONVERSIONS);

function throwUnreadableVideo(error) {
  logger.info({ error }, 'Video conversion failed');
  throw new ValidationError('unreadableVideo');
}

/** Returns the properties of a video that is within the limits of dimensions and duration. */
async function inspectVideo(filePath) {
  const video = await probeVideo(filePath).catch(throwUnreadableVideo);
  const { maxSeconds } = VIDEO_UPLOAD_LIMITS;
  if (!video.width || Math.max(video.width, video.height) > MAX_INPUT_EDGE_PIXELS) {
    throw new ValidationError('unreadableVideo');
  }
  if (video.durationSeconds > maxSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new ValidationError('videoTooLong', { params: { seconds: maxSeconds } });
  }
  return video;
}

async function convertVideo(inputPath, { videoPath, posterPath }) {
  await inspectVideo(inputPath);
  // The input's stated duration can be missing or wrong, so the output is cut above the limit and checked again.
  await transcodeVideo({
    inputPath,
    outputPath: videoPath,
    maxSeconds: VIDEO_UPLOAD_LIMITS.maxSeconds + 2,
  }).catch(throwUnreadableVideo);
  const { width, height, byteCount } = await inspectVideo(videoPath);
  if (byteCount > MAX_OUTPUT_MEGABYTES * 1024 * 1024) {
    throw new ValidationError('fileTooLarge', { params: { megabytes: MAX_OUTPUT_MEGABYTES } });
  }
  await extractPoster({ inputPath: videoPath, outputPath: posterPath });
  return { width, height };
}

/**
 * Stores a compressed copy of a video with its poster, and returns its media row.
 * @param {{ userId: string, input: string }} upload `input` is the path of the uploaded file.
 */
export async function storeVideo({ userId, input }) {
  if (!(await isFfmpegAvailable())) {
    throw new ValidationError('videoUploadDisabled');
  }
  const id = generateMediaId();
  const fileNames = getMediaFileNames(id);
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'turkuaz-video-'));
  const videoPath = path.join(outputDirectory, 'video.mp4');
  const posterPath = path.join(outputDirectory, 'poster.jpg');
  try {
    if (limitConversions.pendingCount >= MAX_QUEUED_CONVERSIONS) {
      throw new ApiError(503, 'videoQueueFull');
    }
    const dimensions = await limitConversions(convertVideo, input, { videoPath, posterPath });
    const media = { id, userId, type: 'video', ...dimensions };
    await writeMediaFile(fileNames.video, createReadStream(videoPath));
    await writeMediaFile(fileNames.image, createReadStream(posterPath));
    await insertMedia(db, media);
    return media;
  } catch (error) {
    await deleteMediaFiles([id]);
    throw error;
  } finally {
    await fs.rm(outputDirectory, { recursive: true, force: true });
  }
}
