import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

const APP = join(__dirname, '../..');
const PACKAGES = join(APP, '../../node_modules');

/** The native projects' settings, as every config plugin leaves them. */
function introspect() {
  const output = execFileSync(
    process.execPath,
    [join(PACKAGES, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(String(output))._internal.modResults;
}

if (Platform.OS === 'ios') {
  test('iOS may read tags and use the camera, needs neither, and asks for no microphone or location', () => {
    const { entitlements, infoPlist } = introspect().ios;
    expect(entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
    expect(infoPlist.NFCReaderUsageDescription).toMatch(/RFID tag/);
    expect(infoPlist.UIRequiredDeviceCapabilities).not.toContain('nfc');
    expect(Object.keys(infoPlist)).toContain('NSCameraUsageDescription');
    expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/backend/);
    expect(Object.keys(infoPlist).join()).not.toMatch(/Microphone|Location|FaceID/);
  });
} else {
  test('Android may use NFC, installs without it, asks for no microphone or location, and copies no register', () => {
    const { manifest } = introspect().android.manifest;
    const own = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    // The build merges in each library's manifest, which introspection does not show.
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
}
