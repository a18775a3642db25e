import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ex Inspection',
  slug: 'hazardous-equipment-inspection',
  scheme: 'hazardous-equipment-inspection',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.hazardousequipmentinspection', supportsTablet: true },
  android: { package: 'app.hazardousequipmentinspection' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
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
      },
    ],
  ],
};

export default config;
