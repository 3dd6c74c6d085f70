import { ImageManipulator } from 'expo-image-manipulator';

import { expoImageGateway } from './expoImageGateway';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxSidePixels: 2048, quality: 0.7 };

function mockManipulator() {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
    release: jest.fn(),
  };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { image, context };
}

it('limits both sides while decoding and saves a JPEG', async () => {
  const { image } = mockManipulator();

  expect(await expoImageGateway.resizeToJpeg('file:///a.jpg', OPTIONS)).toBe('file:///resized.jpg');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///a.jpg', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

it('releases the native bitmaps when saving fails', async () => {
  const { image, context } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(expoImageGateway.resizeToJpeg('file:///a.jpg', OPTIONS)).rejects.toThrow('ENOSPC');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
