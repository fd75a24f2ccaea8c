import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///photo.heic', width: 4000, height: 3000 };

function mockDecodedImage(size) {
  const image = { ...size, saveAsync: jest.fn() };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it('limits the width of a landscape photo to 1600 px', async () => {
  const { context } = mockDecodedImage({ width: 4000, height: 3000 });

  await compressPhoto(PHOTO);

  expect(context.resize).toHaveBeenCalledWith({ width: 1600 });
});

it('limits the height of a photo that is a portrait after its EXIF rotation', async () => {
  const { context } = mockDecodedImage({ width: 3000, height: 4000 });

  await compressPhoto(PHOTO);

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
});

it('does not enlarge a small photo', async () => {
  const { context } = mockDecodedImage({ width: 800, height: 600 });

  await compressPhoto(PHOTO);

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves a JPEG, also when no resize is needed', async () => {
  const { image } = mockDecodedImage({ width: 800, height: 600 });

  await compressPhoto(PHOTO);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
