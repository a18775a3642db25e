import './doubles/network';
import 'react-native-gesture-handler/jestSetup';
import { afterAll, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { emptyDevice, removeDevice } from './device';
import { installNfc } from './doubles/nfc';

// A phone has no Buffer. Finding Node's, this library would take Expo's UTF-8-only TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
jest.mock('../../../../node_modules/expo/src/winter/fetch/ExpoFetchModule', () => require('./doubles/network'));
jest.mock('expo-sqlite', () => require('./doubles/sqlite'));
jest.mock('../../../../node_modules/expo-file-system/src/ExpoFileSystem', () => require('./doubles/file-system'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./doubles/secure-store'));
jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/async-storage'));
jest.mock('expo-camera', () => require('./doubles/camera').expoCamera);
jest.mock('../../../../node_modules/expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  __esModule: true,
  default: require('./doubles/camera').imageManipulator,
}));
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues, createHash } = require('node:crypto');
  const digestStringAsync = async (algorithm: string, text: string, { encoding }: { encoding: string }) =>
    createHash(algorithm).update(text).digest(encoding);
  const digest = jest.fn(
    async (algorithm: string, bytes: Uint8Array) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  );
  return { ...jest.requireActual<object>('expo-crypto'), digest, randomUUID, getRandomValues, digestStringAsync };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('../../../../node_modules/react-native-snackbar/lib/module/NativeSnackbar', () => ({
  __esModule: true,
  default: { getConstants: () => ({}), show: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

// Hermes lacks these, so libraries must take the other path that they take on a phone.
delete globalThis.CompressionStream;
delete globalThis.DecompressionStream;
delete Array.prototype.toSorted;

// Generous, because a wait costs nothing once its element is there, and CI machines can be slow.
configure({ asyncUtilTimeout: 30_000 });
beforeEach(emptyDevice);
afterAll(removeDevice);
installNfc();
