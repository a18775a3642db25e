import { expect, jest, test } from '@jest/globals';
import { identifyTag, linkTag, startSync, type Register } from '@hei/register';
import { addPlant, createMemoryBackend, createMemoryPhotoStore, openTestRegister } from '@hei/register/testing';
import { AndroidRadio } from '../../testing/doubles/nfc/android-radio';
import { IosRadio } from '../../testing/doubles/nfc/ios-radio';
import { nativeModuleOf } from '../../testing/doubles/nfc/radio';

/** Loads the library and the app's reader afresh, as that platform would. */
async function readOn(os: 'android' | 'ios', uid: string): Promise<string> {
  jest.resetModules();
  const radio = os === 'ios' ? new IosRadio() : new AndroidRadio();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = os;
  NativeModules.NfcManager = nativeModuleOf(() => radio);
  const { nfc } = require('../../platform/nfc');
  const touching = setInterval(() => radio.touch({ uid }), 1);
  const outcome = await nfc.read({ prompt: '', signal: new AbortController().signal, onListening() {} });
  clearInterval(touching);
  await nfc.release();
  expect(radio).toMatchObject({ isOpen: false, forbiddenCalls: [] });
  return outcome.uid;
}

test('a tag linked on Android finds the same item on iOS after a sync', async () => {
  const backend = createMemoryBackend();
  async function sync(register: Register) {
    const loop = startSync({ register, backend, photos: createMemoryPhotoStore() });
    expect((await loop.syncNow()).problem).toBeUndefined();
    await loop.stop();
  }
  const android = await openTestRegister({ keepsChangeLog: true });
  const iphone = await openTestRegister({ keepsChangeLog: true });
  // Each is the other's bytes reversed, so a wrong byte order would find the wrong item.
  const tags = ['E00403501B3249E0', 'E049321B500304E0'];
  const { items } = await addPlant(android, tags.length);
  for (const [index, tag] of tags.entries()) await linkTag(android, items[index]!, await readOn('android', tag));

  await sync(android);
  await sync(iphone);

  for (const [index, tag] of tags.entries()) {
    const found = await identifyTag(iphone, [await readOn('ios', tag)]);
    expect(found).toMatchObject([{ holders: [{ equipment: { id: items[index] } }] }]);
  }
});
