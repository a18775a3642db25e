import { expect, test } from '@jest/globals';
import { device } from '../testing/device';
import { willSaveBy } from '../testing/saving';
import { saveFile } from './files';
import { photoStore } from './photos';

test('a full disk is reported, and no part of a photo or an export passes for the whole', async () => {
  async function* chunks() {
    yield new Uint8Array(10);
  }
  willSaveBy('Share');
  device.beforeWrite = (step) => {
    if (step.startsWith('write')) throw new Error('No space left on device');
  };
  await expect(photoStore.write('hash', new Uint8Array(10))).rejects.toThrow('No space left');
  expect(await photoStore.has('hash')).toBe(false);
  await expect(saveFile({ name: 'a.csv', mimeType: 'text/csv', chunks: chunks() })).rejects.toThrow('No space left');
});
