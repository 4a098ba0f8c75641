// What `expo prebuild` writes for Xcode and Gradle. Neither of them runs here.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { colors } from '@/lib/theme/tokens';

const API_URL = 'https://league.example/api';
const folder = mkdtempSync(join(tmpdir(), 'volleyrank-prebuild-'));
const read = (file) => readFileSync(join(folder, file), 'utf8');
const writeEnv = (text) => writeFileSync(join(folder, '.env'), text);

/** Runs with none of this shell's variables, as a build from an IDE does. */
function run(script, ...words) {
  const env = { PATH: process.env.PATH, HOME: folder, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [resolve('node_modules', script), ...words],
    {
      cwd: folder,
      env,
      encoding: 'utf8',
    },
  );
  return { status, output: stdout + stderr };
}
const expo = (...words) => run('expo/bin/cli', ...words);

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'assets/images'])
    cpSync(path, join(folder, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  writeEnv(`API_URL=${API_URL}/\nAPP_IDENTIFIER=kr.example.league\n`);
  // Twice, so that an edit which is made again shows.
  for (const words of [[], ['--no-clean']]) {
    const { status, output } = expo('prebuild', '--no-install', ...words);
    expect(status, output).toBe(0);
  }
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true }));

describe('for iOS', () => {
  it('has the scene manifest, and is dark', () => {
    const plist = read('ios/VolleyRank/Info.plist');
    expect(plist).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
    expect(plist).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Dark/);
  });

  it('asks for photos, and not for push, the camera or the microphone', () => {
    expect(read('ios/VolleyRank/VolleyRank.entitlements')).not.toContain('aps-environment');
    expect(read('ios/VolleyRank/Info.plist').match(/NS\w+UsageDescription/g)).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('for Android', () => {
  const resource = (file) => read(`android/app/src/main/res/values/${file}.xml`);

  it('asks only for what it uses', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest.match(/(?<=android\.permission\.)\w+(?="(?![^>]*"remove"))/g)).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("launches on the page's colour, with no placeholder", () => {
    expect(resource('styles')).toMatch(
      /SplashScreen"[^>]*>\s*<item name="android:windowBackground">@color\/activityBackground</,
    );
    expect(resource('styles')).not.toContain('splashscreen_logo');
    expect(resource('colors')).toContain(`"activityBackground">${colors.page}<`);
  });

  it('has a dark navigation bar and dark dialogs on a phone in light mode', () => {
    expect(resource('styles')).toContain('name="AppTheme" parent="Theme.AppCompat.NoActionBar"');
    expect(resource('styles')).toContain('"colorAccent">@color/colorAccent<');
    expect(resource('colors')).toContain(`"colorAccent">${colors.accent}<`);
    const application = read('android/app/src/main/java/kr/example/league/MainApplication.kt');
    expect(application.match(/setDefaultNightMode\(.*MODE_NIGHT_YES\)/g)).toHaveLength(1);
  });

  it("signs a release with the operator's key, and only a debug build with the template's", () => {
    const gradle = read('android/app/build.gradle');
    const signed = Array.from(gradle.matchAll(/(\w+) \{\s*signingConfig signingConfigs\.(\w+)/g), (found) =>
      found.slice(1),
    );
    expect(signed).toEqual([
      ['debug', 'debug'],
      ['release', 'release'],
    ]);
    expect(gradle.match(/keyAlias findProperty/g)).toHaveLength(1);
  });
});

describe("the server's address", () => {
  it('reaches the app from .env, through the script that Gradle and Xcode run', () => {
    writeEnv(`API_URL=${API_URL}/\n`);
    expect(run('expo-constants/scripts/getAppConfig.js', folder, join(folder, 'android')).status).toBe(0);
    expect(JSON.parse(read('android/app.config')).extra.apiUrl).toBe(API_URL);
  });

  it.each(['', 'API_URL=http://league.example/api'])('stops a release whose .env is "%s"', (text) => {
    writeEnv(text);
    const { status, output } = expo(
      'export:embed',
      '--platform=android',
      '--dev=false',
      '--bundle-output=app.js',
    );
    expect(output).toContain('A release needs an https:// API_URL');
    expect(status).not.toBe(0);
  });
});

it('takes an expo-notifications that Expo Go on Android can load', () => {
  const { devDependencies } = JSON.parse(read('package.json'));
  const [, minor, patch] = /^~57\.(\d+)\.(\d+)$/.exec(devDependencies['expo-notifications']).map(Number);
  expect(minor * 1000 + patch).toBeGreaterThanOrEqual(25);
});
