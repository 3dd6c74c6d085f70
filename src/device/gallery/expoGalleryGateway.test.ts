import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { expoGalleryGateway } from './expoGalleryGateway';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const URI = 'file:///photo.jpg';

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it('asks only for add-only access on iOS', async () => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  await expoGalleryGateway.savePhoto(URI);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith(URI);
});

it('rejects without saving when Android 10 refuses access', async () => {
  simulateAndroid(29);
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false, status: 'denied' });

  await expect(expoGalleryGateway.savePhoto(URI)).rejects.toThrow('status=denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

it('saves without a prompt on Android 11', async () => {
  simulateAndroid(30);
  await expoGalleryGateway.savePhoto(URI);

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Asset.create).toHaveBeenCalledWith(URI);
});
