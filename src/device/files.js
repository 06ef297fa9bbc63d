import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getDraftDirectory() {
  return new Directory(Paths.document, 'drafts');
}

function deleteIfExists(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

export const files = {
  /**
   * Copies a picked file out of the cache, which the system may clear, and returns the copy's
   * name. Drafts store names, since an iOS update changes the document directory's path.
   */
  async copyDraftFile(uri) {
    const source = new File(uri);
    const fileName = `${randomUUID()}${source.extension}`;
    getDraftDirectory().create({ idempotent: true });
    await source.copy(new File(getDraftDirectory(), fileName));
    return fileName;
  },

  getDraftFileUri: async (fileName) => new File(getDraftDirectory(), fileName).uri,

  deleteDraftFile: async (fileName) => deleteIfExists(new File(getDraftDirectory(), fileName)),

  clearDraftFiles: async () => deleteIfExists(getDraftDirectory()),

  async shareTextFile({ fileName, text, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async shareRemoteFile({ fileName, url, mimeType }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
};
