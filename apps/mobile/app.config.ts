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
  plugins: [],
};

export default config;
