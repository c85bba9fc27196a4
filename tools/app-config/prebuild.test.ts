import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { appConfigSchema } from '@/core/config';
import { version } from '../../package.json';
import { identityFromEnv } from './identity';

const SOURCES = [
  '.gitignore',
  'app.config.ts',
  'package.json',
  'assets',
  'src',
  'tools/app-config',
];
const copy = mkdtempSync(join(tmpdir(), 'hill-weather-prebuild-'));

const expo = (args, settings = {}) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
const git = (...args) => execFileSync('git', args, { cwd: copy, encoding: 'utf8', stdio: 'pipe' });
const configWith = (settings) => JSON.parse(expo(['config', '--json'], settings));
const built = (path) => readFileSync(join(copy, path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** The text of each file called `name` in a package that the app names and phones link. */
function filesOfNativePackages(folder, name) {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  // Expo itself links the file system module.
  return [...Object.keys(dependencies), 'expo-file-system']
    .map((dependency) => join('node_modules', dependency))
    .filter((root) => readdirSync(root).some((file) => /^(ios|android)$|\.podspec$/.test(file)))
    .flatMap((root) =>
      readdirSync(root, { recursive: true })
        .filter((path) => path.endsWith(name) && path.includes(folder))
        .map((path) => readFileSync(join(root, path), 'utf8')),
    );
}

beforeAll(() => {
  for (const path of SOURCES) cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  git('init');
  git('add', ...SOURCES);
  expo(['prebuild', '--no-install'], { MAPBOX_TOKEN: '', APP_ID: 'com.example.hills' });
});
afterAll(() => rmSync(copy, { recursive: true }));

test('prebuild changes no tracked file', () => {
  expect(git('diff')).toBe('');
});

describe('Android', () => {
  const manifest = () => built('android/app/src/main/AndroidManifest.xml');

  test('asks for the network and foreground location only, libraries included', () => {
    const libraries = filesOfNativePackages(join('src', 'main'), 'AndroidManifest.xml');
    const asked = captures(
      [manifest(), ...libraries].join(),
      /<uses-permission\s+android:name="([^"]+)"/g,
    );
    const removed = captures(manifest(), /android:name="([^"]+)" tools:node="remove"/g);
    expect([...new Set(asked)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
    ]);
  });

  test('keeps its database out of backups and transfers to a new phone', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = built('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules).toMatch(/<cloud-backup>.*<exclude domain="database" path="\."/);
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database" path="\."/);
  });

  test('takes its id from APP_ID', () => {
    expect(built('android/app/build.gradle')).toContain("applicationId 'com.example.hills'");
  });

  test('opens on our own splash, light or dark', () => {
    const resources = 'android/app/src/main/res';
    expect(built(`${resources}/values/colors.xml`)).toMatch(/splashscreen_background">#F8F7F1/i);
    expect(built(`${resources}/values-night/colors.xml`)).toMatch(
      /splashscreen_background">#161816/i,
    );
    expect(readdirSync(join(copy, resources, 'drawable-night-xhdpi'))).toContain(
      'splashscreen_logo.png',
    );
  });

  test('has room to save beside a full forecast cache', () => {
    expect(built('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=24$/m);
  });
});

describe('iOS', () => {
  const info = () => built('ios/HillWeather/Info.plist');
  const privacy = () => built('ios/HillWeather/PrivacyInfo.xcprivacy');

  test('explains location while in use, and the motion code that comes with it', () => {
    expect(captures(info(), /<key>(\w+UsageDescription)</g).sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(info()).toContain('Hill Weather never reads your motion.');
    expect(built('ios/HillWeather.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
    expect(info()).not.toContain('UIBackgroundModes');
  });

  test("leaves AsyncStorage's exclusion from iCloud backup in place", () => {
    expect(info()).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  test('declares no tracking, and collects only what a sync code holds', () => {
    expect(privacy()).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(captures(privacy(), /<key>NSPrivacyCollectedDataType<\/key>\s*<string>(\w+)/g)).toEqual([
      'NSPrivacyCollectedDataTypeOtherUserContent',
    ]);
  });

  test("repeats every reason in its libraries' privacy manifests", () => {
    const reasonsIn = (text) => new Set(captures(text, /<string>(\w{4}\.\d)</g));
    const libraries = filesOfNativePackages('', 'PrivacyInfo.xcprivacy');
    expect(reasonsIn(privacy())).toEqual(reasonsIn(libraries.join()));
  });

  test('takes its id from APP_ID', () => {
    expect(built('ios/HillWeather.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.hills/,
    );
  });

  test('opens on our own splash, light or dark', () => {
    expect(built('ios/HillWeather/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
    for (const asset of ['SplashScreenLogo.imageset', 'SplashScreenBackground.colorset']) {
      expect(built(`ios/HillWeather/Images.xcassets/${asset}/Contents.json`)).toContain('"dark"');
    }
  });

  test("takes package.json's version", () => {
    expect(captures(info(), /CFBundleShortVersionString<\/key>\s*<string>([^<]+)/g)).toEqual([
      version,
    ]);
  });
});

describe('settings from the environment', () => {
  test('reach the app in a form that it accepts, and Mapbox is then declared', () => {
    const projectId = '0b1c2d3e-4f50-4617-8293-a4b5c6d7e8f9';
    const { extra, ios } = configWith({
      FORECAST_URL: 'https://forecast.example/v1/forecast',
      FORECAST_API_KEY: 'key',
      FORECAST_LIMITS: 'none',
      SYNC_URL: 'https://sync.example',
      MAPBOX_TOKEN: 'pk.example',
      GRANT_FREE_FOREVER: 'false',
      EAS_PROJECT_ID: projectId,
      APP_ID: '',
    });
    expect(extra.eas).toEqual({ projectId });
    expect(ios.bundleIdentifier).toBe('app.hillweather.forecast');
    expect(appConfigSchema.parse(extra)).toEqual({
      forecastUrl: 'https://forecast.example/v1/forecast',
      forecastApiKey: 'key',
      forecastLimits: { minute: 1e9, hour: 1e9, day: 1e9 },
      syncUrl: 'https://sync.example',
      mapboxToken: 'pk.example',
      grantFreeForever: false,
      demo: false,
    });
    expect(JSON.stringify(ios.privacyManifests)).toContain('NSPrivacyCollectedDataTypeUserID');
  });

  test('stop the build when one is wrong, and name it', () => {
    expect(() => configWith({ MAPBOX_TOKEN: 'sk.example' })).toThrow(/MAPBOX_TOKEN/);
    expect(() => identityFromEnv({ APP_ID: 'com.example.hill-weather' })).toThrow(/APP_ID/);
    expect(() => identityFromEnv({ EAS_PROJECT_ID: '@me/hills' })).toThrow(/EAS_PROJECT_ID/);
  });
});
