import os from 'node:os';
import multer from 'multer';
import { ApiError, InvalidParameterError } from '../errors.js';

const MAX_UPLOAD_MEGABYTES = 25;

const parseMultipart = multer({
  dest: os.tmpdir(),
  limits: { fileSize: MAX_UPLOAD_MEGABYTES * 1024 * 1024, files: 1, fields: 0 },
}).single('file');

/** Streams the multipart field `file` to a temporary file, which the controller deletes. */
export function receiveUpload(request, response, next) {
  parseMultipart(request, response, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError(413, 'fileTooLarge', { params: { megabytes: MAX_UPLOAD_MEGABYTES } }));
    } else if (error?.syscall) {
      next(error);
    } else if (error || !request.file) {
      next(new InvalidParameterError('file'));
    } else {
      next();
    }
  });
}
