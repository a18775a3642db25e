import { expect, jest, test } from '@jest/globals';
import { updateEquipment } from '@hei/register';
import { addPlant, AGREED } from '@hei/register/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { announceAppState, stayAway } from '../../testing/app-state';
import { phone } from '../../testing/doubles/nfc';
import { AndroidRadio } from '../../testing/doubles/nfc/android-radio';
import { launchAppIn, unlock } from '../../testing/launch-app';
import { listening, press, released, touch } from '../../testing/scanning';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const UID = 'E00403501B3249E0';

async function expectDetailOf(tagNo: string) {
  await screen.findByTestId('equipment-detail-screen');
  expect(screen.getByTestId('screen-title')).toHaveTextContent(tagNo);
}

test('Acceptance check 5: an assigned tag is stored, and opens its item', async () => {
  await launchAppIn('single', (register) => addPlant(register, 2));
  await press('scan-tag');
  await touch(UID);
  await press('assign-tag');
  fireEvent.press(await screen.findByText('E01'));
  await expectDetailOf('E01');
  expect(await screen.findByTestId('rfid-uid')).toHaveTextContent('E0 04 03 50 1B 32 49 E0');
  await released();

  await press('back');
  jest.mocked(notificationAsync).mockClear();
  await touch(UID);
  await expectDetailOf('E01');
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  await released();
});

test('Acceptance check 6: a linked tag is refused for other equipment, and its holder is named', async () => {
  await launchAppIn('single', async (register) => {
    const { items } = await addPlant(register, 2);
    await updateEquipment(register, items[1]!, { rfidUid: UID });
  });
  await press('scan-tag', 'scan-search');
  await press('equipment-row-E00');
  await press('link-rfid');
  await screen.findByTestId('reader-listening');
  await touch(UID);
  await screen.findByText('This RFID tag is already linked to E01.');
  await press('tag-holder');
  await expectDetailOf('E01');
  await released();
});

test('the reader is held only while Scan is in front, unlocked, and NFC is on', async () => {
  await launchAppIn('single');
  await press('scan-tag');
  await listening();
  announceAppState('inactive');
  screen.getByTestId('reader-listening');
  announceAppState('background');
  await released();
  announceAppState('active');
  await listening();

  stayAway(60);
  await released();
  await unlock();
  await listening();

  const { radio } = phone;
  if (radio instanceof AndroidRadio) {
    act(() => radio.switchRadio('off'));
    fireEvent.press(await screen.findByText('Open NFC settings'));
    await waitFor(() => expect(radio.settingsOpened).toBe(1));
    act(() => radio.switchRadio('on'));
    await listening();
  }
  await press('back');
  await released();
});

test('a tag on two items shows both, and one on removed equipment moves after a question', async () => {
  const shared = 'E00401007E113CAD';
  await launchAppIn('single', async (register) => {
    const { items } = await addPlant(register, 3);
    await updateEquipment(register, items[0]!, { rfidUid: UID, status: 'removed' }, AGREED);
    // As a sync leaves it: no command would.
    await register.write(({ db }) => db.query("UPDATE schedule SET rfidUid = ? WHERE tagNo != 'E00'", [shared]));
  });
  await press('scan-tag');
  await touch(shared);
  await screen.findByTestId('tag-duplicate');
  expect(screen.getAllByTestId('tag-holder')).toHaveLength(2);

  fireEvent.press(screen.getByText('Scan a tag'));
  await touch(UID);
  fireEvent.press(await screen.findByText('Move to other equipment'));
  fireEvent.press(await screen.findByText('E02'));
  await screen.findByText(/on E00, which was removed/);
  await press('confirm-accept');
  await expectDetailOf('E02');
  expect(await screen.findByTestId('rfid-uid')).toHaveTextContent('E0 04 03 50 1B 32 49 E0');
  await released();
});
