import { useState } from 'react';
import { uploadMedia } from '../../api/media';
import { useDevice } from '../../contexts/DeviceContext';
import { showErrorToast } from '../../services/toast';

/**
 * A form's file is `{ uri, mimeType }` if it is local, and `{ uri, id }` if the server has it.
 * `uploadFiles(files)` resolves to their media ids, or to null after it has shown an error.
 * Calling it again uploads only the files that are still missing.
 * `statusByUri` holds `{ progress }`, `{ hasFailed }` or `{ id }` for each local file.
 */
export function useUploads() {
  const { createFilePart } = useDevice();
  const [statusByUri, setStatusByUri] = useState({});
  const [isUploading, setIsUploading] = useState(false);

  async function uploadFile(file) {
    const setStatus = (status) =>
      setStatusByUri((statuses) => ({ ...statuses, [file.uri]: status }));
    setStatus({ progress: 0 });
    try {
      const { id } = await uploadMedia(await createFilePart(file), (progress) =>
        setStatus({ progress }),
      );
      setStatus({ id });
      return id;
    } catch (error) {
      setStatus({ hasFailed: true });
      throw error;
    }
  }

  async function uploadFiles(files) {
    setIsUploading(true);
    try {
      const mediaIds = [];
      for (const file of files) {
        mediaIds.push(file.id ?? statusByUri[file.uri]?.id ?? (await uploadFile(file)));
      }
      return mediaIds;
    } catch (error) {
      showErrorToast(error.message);
      return null;
    } finally {
      setIsUploading(false);
    }
  }

  return { uploadFiles, statusByUri, isUploading };
}

/** Converts a Photo of the API to a form's file. */
export function convertToFormFile({ id, thumbUrl }) {
  return { id, uri: thumbUrl };
}
