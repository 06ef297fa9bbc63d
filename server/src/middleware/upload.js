import os from 'node:os';
import { once } from 'lodash-es';
import multer from 'multer';
import { ApiError, InvalidParameterError } from '../errors.js';
import { VIDEO_UPLOAD_LIMITS } from '../services/videoService.js';

const MAX_PHOTO_MEGABYTES = 25;
const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_UPLOAD_BYTES = VIDEO_UPLOAD_LIMITS.maxMegabytes * BYTES_PER_MEGABYTE;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function createSizeError(megabytes) {
  return new ApiError(413, 'fileTooLarge', { params: { megabytes } });
}

/** The declared type only selects the size limit and the decoder, which checks the content. */
export function isVideoUpload(file) {
  return file.mimetype.startsWith('video/');
}

/** Returns the refusal for a `file` of `byteCount` bytes, or null if its type allows that size. */
export function findSizeError(file, byteCount) {
  const megabytes = isVideoUpload(file) ? VIDEO_UPLOAD_LIMITS.maxMegabytes : MAX_PHOTO_MEGABYTES;
  return byteCount > megabytes * BYTES_PER_MEGABYTE ? createSizeError(megabytes) : null;
}

/** Returns NaN for a chunked request, which has no Content-Length. */
function estimateFileSize(request) {
  return request.headers['content-length'] - MULTIPART_OVERHEAD_BYTES;
}

/** multer reports a refused file only after the request has ended. `onSizeError` is called at once. */
function createMultipartParser(onSizeError) {
  return multer({
    dest: os.tmpdir(),
    limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 0 },
    fileFilter(request, file, done) {
      const sizeError = findSizeError(file, estimateFileSize(request));
      if (sizeError) {
        onSizeError(sizeError);
      }
      done(sizeError, true);
    },
  }).single('file');
}

/** Streams the multipart field `file` to a temporary file, which the controller deletes. */
export function receiveUpload(request, response, next) {
  if (estimateFileSize(request) > MAX_UPLOAD_BYTES) {
    throw createSizeError(VIDEO_UPLOAD_LIMITS.maxMegabytes);
  }
  const finishUpload = once(next);
  const parseMultipart = createMultipartParser(finishUpload);

  parseMultipart(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      finishUpload(createSizeError(VIDEO_UPLOAD_LIMITS.maxMegabytes));
    } else if (error instanceof ApiError || error?.syscall) {
      finishUpload(error);
    } else if (error || !request.file) {
      finishUpload(new InvalidParameterError('file'));
    } else {
      finishUpload();
    }
  });
}
