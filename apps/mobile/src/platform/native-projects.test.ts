import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { AndroidConfig } from 'expo/config-plugins';
import { version } from '../../../../package.json';
import { dependencies } from '../../package.json';

const APP = join(__dirname, '../..');
const PACKAGES = join(APP, '../../node_modules');

const project = mkdtempSync(join(tmpdir(), 'hei-prebuild-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');
const plistOf = (name: string) => generated(`ios/ExInspection/${name}`).replace(/>\s+</g, '><');

// Generating the projects needs no SDK and no network.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
  symlinkSync(PACKAGES, join(project, 'node_modules'));
  execFileSync(process.execPath, [join(PACKAGES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test('both projects carry the version of the package', () => {
  expect(plistOf('Info.plist')).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  expect(generated('android/app/build.gradle')).toContain(`versionName "${version}"`);
});

test('iOS starts from a scene', () => {
  expect(plistOf('Info.plist')).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
  expect(generated('ios/ExInspection/AppDelegate.swift')).not.toContain('UIWindow(frame:');
});

test('Android signs a release with the key from its settings, and stops without one', () => {
  const gradle = generated('android/app/build.gradle');
  const afterTemplate = gradle.slice(gradle.lastIndexOf('signingConfig signingConfigs.debug'));
  expect(afterTemplate).toContain('android.buildTypes.release.signingConfig = releaseSigning');
  expect(afterTemplate).toContain('releaseSigning.storeFile = file(releaseKey.RELEASE_STORE_FILE)');
  expect(afterTemplate).toMatch(/preReleaseBuild.*if \(missingKeySettings\) {\s+throw new GradleException/s);
});

test('iOS may read tags and use the camera, needs neither, and asks for no microphone or location', () => {
  const info = plistOf('Info.plist');
  expect(plistOf('ExInspection.entitlements')).toContain(
    'nfc.readersession.formats</key><array><string>TAG</string></array>',
  );
  expect(info).toMatch(/NFCReaderUsageDescription<\/key><string>[^<]*RFID tag/);
  expect(info).not.toContain('<string>nfc</string>');
  expect(info).toContain('NSCameraUsageDescription');
  expect(info).toMatch(/NSLocalNetworkUsageDescription<\/key><string>[^<]*backend/);
  expect(info).not.toMatch(/Microphone|Location|FaceID/);
});

test('Android may use NFC, installs without it, asks for no microphone or location, and copies no register', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  );
  const own = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  // The build merges in each library's manifest, which the generated one does not show.
  const libraries = Object.keys(dependencies)
    .map((name) => join(PACKAGES, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join();
  expect(own.map(({ $ }) => $['android:name']).sort()).toEqual(
    ['CAMERA', 'INTERNET', 'NFC', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(libraries).toContain('<uses-feature android:name="android.hardware.nfc" android:required="false" />');
  expect(JSON.stringify(manifest['uses-feature'] ?? [])).not.toMatch(/nfc/);
  expect(JSON.stringify(own) + libraries).not.toMatch(/permission\.(RECORD_AUDIO|\w+_LOCATION)/);
});
