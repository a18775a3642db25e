import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#1565C0';
/** Raise it with each release: the stores take an update only under a higher one. */
const BUILD_NUMBER = 2;

const config: ExpoConfig = {
  name: 'Ex Inspection',
  slug: 'hazardous-equipment-inspection',
  scheme: 'hazardous-equipment-inspection',
  version: '2.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.hazardousequipmentinspection',
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'Ex Inspection synchronises with a backend on your site’s network.' },
  },
  android: {
    package: 'app.hazardousequipmentinspection',
    versionCode: BUILD_NUMBER,
    // Android would copy the register to the cloud, and restore it without the PIN or sign-in that goes with it.
    allowBackup: false,
    // Expo's template asks for these. Files come and go through the system's picker and share sheet, which need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Built with the iOS 27 SDK, an app that does not use scenes stops before its first frame.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-release-key',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: BRAND_BLUE }],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Ex Inspection reads the RFID tag on a piece of equipment to open its record.',
        // Only the tag's UID is read.
        includeNdefEntitlement: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Ex Inspection takes photos of equipment for inspection records.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // From Android 12, `allowBackup` does not stop a transfer to a new phone. This plugin's rules do.
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
