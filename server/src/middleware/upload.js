import os from 'node:os';
import multer from 'multer';
import { ApiError, InvalidParameterError } from '../errors.js';
import { VIDEO_UPLOAD_LIMITS } from '../services/videoService.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const parseMultipart = multer({
  dest: os.tmpdir(),
  limits: { fileSize: VIDEO_UPLOAD_LIMITS.maxMegabytes * BYTES_PER_MEGABYTE, files: 1, fields: 0 },
}).single('file');

function createSizeError(megabytes) {
  return new ApiError(413, 'fileTooLarge', { params: { megabytes } });
}

export function assertUploadSize(file, maxMegabytes) {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw createSizeError(maxMegabytes);
  }
}

/** Streams the multipart field `file` to a temporary file, which the controller deletes. */
export function receiveUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(createSizeError(VIDEO_UPLOAD_LIMITS.maxMegabytes));
    } else if (error?.syscall) {
      next(error);
    } else if (error || !request.file) {
      next(new InvalidParameterError('file'));
    } else {
      next();
    }
  });
}
