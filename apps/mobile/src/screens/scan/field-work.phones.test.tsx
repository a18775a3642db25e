import { expect, jest, test } from '@jest/globals';
import { setAuthor } from '@hei/register';
import { addPlant } from '@hei/register/testing';
import { checklistFor, t } from '@hei/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { Snackbar } from 'react-native-snackbar';
import { navigationRef } from '../../navigation/navigation-ref';
import { CLEAR_OF_FOOTER } from '../../platform/toast.types';
import { device } from '../../testing/device';
import { phone } from '../../testing/doubles/nfc';
import { launchAppIn } from '../../testing/launch-app';
import { listening, press, released, touch } from '../../testing/scanning';

const UID = 'E00403501B3249E0';
const OTHER_UID = 'E00401007E113CAD';
const nextIs = (tagNo: string) => waitFor(() => expect(screen.getByTestId('round-next')).toHaveTextContent(tagNo));

test('a new tag becomes new equipment, whose inspection began from a scan, and Scan next listens again', async () => {
  jest.mocked(View.prototype.measureInWindow).mockImplementation((report) => report(16, 200, 320, 48));
  const toast = jest.spyOn(Snackbar, 'show');
  await launchAppIn('single', async (register) => {
    await setAuthor(register, 'Day shift inspector');
    await addPlant(register, 1, { rfidUid: OTHER_UID });
  });
  await press('scan-tag');
  await touch(UID);
  await press('new-equipment');
  fireEvent.changeText(await screen.findByTestId('field-tag-no'), 'XV-1');
  await press('field-area-id');
  fireEvent.press(await screen.findByRole('radio', { name: /Tank farm/ }));
  await press('field-protection-m', 'field-epl-Gb', 'field-likelihood-3', 'field-consequence-4', 'save');
  expect(await screen.findByTestId('rfid-uid')).toHaveTextContent('E0 04 03 50 1B 32 49 E0');
  expect(toast.mock.lastCall![0].marginBottom).toBeGreaterThanOrEqual(CLEAR_OF_FOOTER);

  await press('inspect', 'grade-visual');
  await press(...checklistFor({ protection: ['m'] }, 'visual').map(({ id }) => `check-${id}-answer-pass`));
  await press('submit-inspection');
  expect(await screen.findByTestId('identified-by')).toHaveTextContent(t('inspection.record.byScan'));

  await press('scan-next');
  await touch(OTHER_UID);
  await waitFor(() => expect(screen.getByTestId('screen-title')).toHaveTextContent('E00'));

  // iOS would drop a second Modal, so a question must not be one.
  await press('unlink-rfid');
  await screen.findByTestId('confirm-dialog');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await released();
});

test('an area’s tagging round links, skips and undoes, and App Reset lets go of the reader first', async () => {
  let areaId = '';
  await launchAppIn('single', async (register) => ({ areaId } = await addPlant(register, 3)));
  await screen.findByTestId('scan-tag');
  act(() => navigationRef.navigate('Area', { areaId }));
  await press('open-tagging-round');
  await touch(UID);
  await nextIs('E01');

  // Twice before the next item has loaded is still one step to undo.
  const skip = screen.getByTestId('round-skip');
  act(() => [skip, skip].forEach((button) => fireEvent.press(button)));
  await nextIs('E02');
  await press('round-undo');
  await nextIs('E01');
  await press('round-undo');
  await nextIs('E00');
  // A plug-in reader's second tag comes while the first is being saved.
  for (const text of [OTHER_UID, UID])
    fireEvent(screen.getByTestId('uid-field'), 'submitEditing', { nativeEvent: { text } });
  await screen.findByText(t('scan.entry.tooSoon', { text: UID }));
  await nextIs('E01');

  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Scan a tag'));
  await listening();
  act(() => navigationRef.navigate('AppReset'));
  fireEvent.changeText(await screen.findByTestId('reset-word'), 'RESET');
  const erasedWhileHeld: string[] = [];
  device.beforeWrite = (step) =>
    void (/^(delete|remove)/.test(step) && phone.radio.isOpen && erasedWhileHeld.push(step));
  await press('reset-confirm');
  await screen.findByTestId('mode-select');
  expect([erasedWhileHeld, phone.radio.isOpen]).toEqual([[], false]);
});
