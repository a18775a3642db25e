import { afterEach, beforeEach, expect } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';
import { AndroidRadio } from './android-radio';
import { IosRadio } from './ios-radio';
import { nativeModuleOf } from './radio';

const newRadio = () => (Platform.OS === 'ios' ? new IosRadio() : new AndroidRadio());

/** The simulated phone's NFC. Each test gets a new radio. */
export const phone = { radio: newRadio() };

/** From here on, any test fails if a write or a raw command is sent to a tag. */
export function installNfc(): void {
  NativeModules.NfcManager = nativeModuleOf(() => phone.radio);
  beforeEach(() => void (phone.radio = newRadio()));
  afterEach(() => expect(phone.radio.forbiddenCalls).toEqual([]));
}
