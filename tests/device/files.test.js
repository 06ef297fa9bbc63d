import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from '../../src/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function copyPickedFile() {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write('photo bytes');
  const fileName = await files.copyDraftFile(pickedFile.uri);
  pickedFile.delete();
  return { fileName, copy: new File(await files.getDraftFileUri(fileName)) };
}

describe('files adapter', () => {
  it('keeps a draft’s copy after the picked file is deleted', async () => {
    const { copy } = await copyPickedFile();

    expect([await copy.text(), copy.extension]).toEqual(['photo bytes', '.jpg']);
  });

  it.each(['deleteDraftFile', 'clearDraftFiles'])(
    'deletes the copy in %s, also when repeated',
    async (methodName) => {
      const { fileName, copy } = await copyPickedFile();

      await files[methodName](fileName);
      await files[methodName](fileName);

      expect(copy.exists).toBe(false);
    },
  );

  it('shares text as a local file', async () => {
    await files.shareTextFile({
      fileName: 'export.json',
      text: '{}',
      mimeType: 'application/json',
    });

    const [uri, options] = shareAsync.mock.lastCall;
    expect([await new File(uri).text(), options]).toEqual(['{}', { mimeType: 'application/json' }]);
  });

  it('downloads a remote file before sharing it', async () => {
    await files.shareRemoteFile({
      fileName: 'photo.jpg',
      url: 'http://api.test/photo.jpg',
      mimeType: 'image/jpeg',
    });

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'photo.jpg').uri, {
      mimeType: 'image/jpeg',
    });
  });
});
