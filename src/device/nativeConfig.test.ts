import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import englishLocale from '../../locales/en.json';
import russianLocale from '../../locales/ru.json';

const repositoryDirectory = path.resolve(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 300_000;
let projectDirectory: string;

function runExpo(expoArguments: string[], env: Record<string, string> = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'development', CI: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'wheeltap-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
    cpSync(path.join(repositoryDirectory, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(repositoryDirectory, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));
  runExpo([
    'prebuild',
    '--no-install',
    '--template',
    path.join(modulesDirectory, 'expo/template.tgz'),
  ]);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android manifest', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  function listPermissions({ isRemoved }: { isRemoved: boolean }) {
    return [
      ...readManifest().matchAll(
        /<uses-permission android:name="(?:android\.permission\.)?(.+?)".*>/g,
      ),
    ]
      .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();
  }

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes gallery reading and overlays from what libraries request', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns backup off and restricts device transfer', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules=');
  });

  it('allows no cleartext traffic', () => {
    expect(readManifest()).not.toContain('usesCleartextTraffic="true"');
  });

  it('declares no background service', () => {
    expect(readManifest()).not.toContain('<service');
  });

  it('locks the portrait orientation', () => {
    expect(readManifest()).toContain('android:screenOrientation="portrait"');
  });
});

describe('Info.plist', () => {
  const readInfoPlist = () => readProjectFile('ios/Wheeltap/Info.plist');

  it('has exactly the permission texts of the English locale', () => {
    const entries = readInfoPlist().matchAll(
      /<key>(\w+(?:UsageDescription|FullAccuracy))<\/key>\s*<string>(.*?)</g,
    );

    expect(Object.fromEntries([...entries].map(([, key, text]) => [key, text]))).toEqual(
      englishLocale.ios,
    );
  });

  it.each(Object.keys(englishLocale.ios) as (keyof typeof russianLocale.ios)[])(
    'has a Russian text for %s',
    (key) => {
      const strings = readProjectFile('ios/Wheeltap/Supporting/ru.lproj/InfoPlist.strings');

      expect(strings).toMatch(new RegExp(`${key}"? = "${russianLocale.ios[key]}";`));
    },
  );

  it('allows no arbitrary cleartext loads', () => {
    expect(readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('declares no background mode', () => {
    expect(readInfoPlist()).not.toContain('UIBackgroundModes');
  });

  it('follows the system appearance', () => {
    expect(readInfoPlist()).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
  });
});

it('writes a source map in an iOS release build', () => {
  expect(readProjectFile('ios/Wheeltap.xcodeproj/project.pbxproj')).toContain(
    'SOURCEMAP_FILE = "$(SRCROOT)/main.jsbundle.map";',
  );
});

it.each(['http://api.example.com', ''])(
  'refuses a release bundle with the API address "%s"',
  (apiUrl) => {
    expect(() =>
      runExpo(['export', '--platform', 'android'], { EXPO_PUBLIC_API_URL: apiUrl }),
    ).toThrow('must start with https://');
  },
);
