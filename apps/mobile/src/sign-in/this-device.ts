import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { t, type Device } from '@hei/shared';

const DEVICE_ID_KEY = 'deviceId';

/** How the People screen lists this device. The id is random, and App Reset erases it. */
export async function describeThisDevice(): Promise<Device> {
  const id = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_KEY, id);
  const kind = t(`people.deviceKind.${Platform.OS as 'android' | 'ios' | 'web'}`);
  return { id, name: Constants.deviceName ? `${kind}, ${Constants.deviceName}` : kind };
}
