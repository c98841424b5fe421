import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './compressPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** `uprightSize` is the size that the module reports after applying the EXIF orientation. */
function mockImage(uprightSize) {
  const image = {
    ...uprightSize,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/result.jpg' })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('the upright image is resized to 1,600 px on its long edge', async () => {
  const { context } = mockImage({ width: 3000, height: 4000 });

  await compressPhoto('file:///source.heic');

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
});

test('a small image is also encoded as a new JPEG, which drops its metadata', async () => {
  const { image } = mockImage({ width: 800, height: 600 });

  const uri = await compressPhoto('file:///source.png');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(uri).toBe('file:///cache/result.jpg');
});

test('the native context is released when the image cannot be decoded', async () => {
  const { context } = mockImage({ width: 0, height: 0 });
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(compressPhoto('file:///broken.jpg')).rejects.toThrow('Decoding failed');

  expect(context.release).toHaveBeenCalled();
});
