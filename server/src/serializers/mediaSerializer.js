import { config } from '../config.js';
import { getMediaFileNames } from '../utils/mediaFiles.js';

function getFileUrl(fileName) {
  return `${config.publicUrl}/files/${fileName}`;
}

/** Returns the URLs of a photo, or null if `mediaId` is missing. */
export function serializePhoto(mediaId) {
  if (!mediaId) {
    return null;
  }
  const { image, thumbnail } = getMediaFileNames(mediaId);
  return { id: mediaId, url: getFileUrl(image), thumbUrl: getFileUrl(thumbnail) };
}

/** For a video, `url` is the MP4 file and `thumbUrl` is its poster. */
export function serializeMedia({ id, type, width, height }) {
  if (type === 'photo') {
    return { ...serializePhoto(id), type, width, height };
  }
  const { video, image } = getMediaFileNames(id);
  return { id, url: getFileUrl(video), thumbUrl: getFileUrl(image), type, width, height };
}
