import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins.js';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { checkout } from '../support/build';
import { appFolder, expo } from './support/expo';

const project = fs.mkdtempSync(join(tmpdir(), 'work-photos-prebuild-'));
const read = (path: string) => fs.readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    fs.cpSync(join(appFolder, name), join(project, name), { recursive: true });
  fs.symlinkSync(
    join(checkout, 'node_modules'),
    join(project, 'node_modules'),
    'junction',
  );
  await expo(project, 'prebuild', '--no-install');
});

afterAll(() => fs.rmSync(project, { recursive: true }));

const isTeal = async (path: string) => {
  const pixel = await sharp(join(project, path)).raw().toBuffer();
  return pixel.subarray(0, 3).toString('hex') === '0f5c63';
};

describe('the Android project', () => {
  const manifestOf = (folder: string) =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      join(folder, 'src/main/AndroidManifest.xml'),
    );
  const ownManifest = () => manifestOf(join(project, 'android/app'));

  const libraryFolders = () =>
    Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => join(checkout, 'node_modules', name, 'android'))
      .filter((folder) =>
        fs.existsSync(join(folder, 'src/main/AndroidManifest.xml')),
      );

  test("holds only the permissions that the app uses, its libraries' included", async () => {
    const manifests = await Promise.all([
      ownManifest(),
      ...libraryFolders().map(manifestOf),
    ]);
    const entries = manifests
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => $);
    const held = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries)
      if (entry['tools:node'] === 'remove') held.delete(entry['android:name']);

    expect([...held].map((name) => name.split('.').pop()).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has backup and updates off, and reaches a LAN server over HTTP in a release build', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await ownManifest(),
    );
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'true',
    });
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.updates.ENABLED',
        'android:value': 'false',
      },
    });
  });

  test("leaves out Google's barcode scanner", () => {
    expect(read('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
  });

  test('has our id, icon and splash screen', async () => {
    expect(read('android/app/build.gradle')).toContain(
      "applicationId 'org.workphotos.organizer'",
    );
    const resources = 'android/app/src/main/res';
    const { resources: values } = await XML.parseXMLAsync(
      read(`${resources}/values/colors.xml`),
    );
    for (const name of ['iconBackground', 'splashscreen_background'])
      expect(values).toHaveProperty(
        'color',
        expect.arrayContaining([{ $: { name }, _: '#0F5C63' }]),
      );
    expect(await isTeal(`${resources}/mipmap-xxhdpi/ic_launcher.webp`)).toBe(
      true,
    );
  });
});

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/WorkPhotos/Info.plist'));

  test('asks for the camera, location in use, adding photos and the local network, in our words', () => {
    const purposes = Object.entries(info()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('job-site photos'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('job site'),
      NSPhotoLibraryAddUsageDescription:
        expect.stringContaining('Save to device'),
      NSLocalNetworkUsageDescription:
        expect.stringContaining('your own server'),
    });
  });

  test('runs in the background only to upload, and keeps its files private', () => {
    expect(info().UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(info()).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('reaches a LAN server over HTTP', () => {
    // Any further key here would make iOS ignore this one.
    expect({ ...info().NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });

  test('has our id, icon and splash screen', async () => {
    expect(read('ios/WorkPhotos.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.workphotos\.organizer/,
    );
    expect(
      await isTeal(
        'ios/WorkPhotos/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      ),
    ).toBe(true);
    expect(read('ios/WorkPhotos/SplashScreen.storyboard')).toContain(
      'SplashScreenLogo',
    );
  });
});
