import { isRunningInExpoGo } from 'expo';

import { getExpoAppInfo } from './getExpoAppInfo';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-application', () => ({ nativeApplicationVersion: '2.0.0' }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { phoneRegion: 'KZ' } },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ru' }, { languageCode: 'en' }],
}));

it('reports the installed version, the first language and the configured region', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);

  expect(getExpoAppInfo()).toEqual({ version: '2.0.0', languageCode: 'ru', phoneRegion: 'KZ' });
});

it('reports the configured version in Expo Go', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  expect(getExpoAppInfo().version).toBe('1.0.0');
});
