import { expect, test } from '@jest/globals';
import { addLoosePhoto, updateEquipment } from '@hei/register';
import { addPlant } from '@hei/register/testing';
import { sha256Hex } from '@hei/shared';
import { act, screen } from '@testing-library/react-native';
import { digest } from 'expo-crypto';
import { navigationRef } from '../../navigation/navigation-ref';
import { photoStore } from '../../platform/photos';
import { launchAppIn } from '../../testing/launch-app';

test('a photo is hashed by the phone, and one that a power cut emptied is named as damaged', async () => {
  const jpeg = new Uint8Array([1, 2, 3]);
  let equipmentId;
  await launchAppIn('single', async (register) => {
    [equipmentId] = (await addPlant(register, 1)).items;
    const photo = await addLoosePhoto(register, photoStore, jpeg);
    expect(digest).toHaveBeenCalledWith('SHA-256', jpeg);
    expect(photo).toBe(sha256Hex(jpeg));
    await updateEquipment(register, equipmentId, { photo });
    await photoStore.write(photo, new Uint8Array());
  });
  await screen.findByTestId('home-screen');
  await act(async () => navigationRef.navigate('EquipmentDetail', { equipmentId }));
  expect(await screen.findByTestId('photo-unavailable')).toHaveTextContent(/power cut/);
});
