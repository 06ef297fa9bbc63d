import { ImageManipulator } from 'expo-image-manipulator';
import { preparePhoto } from '../../src/services/photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///result.jpg' })),
  release: jest.fn(),
};
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
ImageManipulator.manipulate.mockReturnValue(context);

describe('preparePhoto', () => {
  it('re-encodes a HEIC photo as JPEG', async () => {
    await preparePhoto({ uri: 'file:///photo.heic', width: 800, height: 600 });

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [800, 600, []],
  ])('limits the long edge of %i×%i to 2048 px', async (width, height, expectedCalls) => {
    await preparePhoto({ uri: 'file:///photo.jpg', width, height });

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });
});
