import { beforeEach, expect, it, jest } from '@jest/globals';
import { checklistFor } from '@hei/shared';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import * as choices from '../../components/fields/Choices';
import { device, storedData } from '../../testing/device';
import { camera } from '../../testing/doubles/camera';
import { launchApp, launchAppIn, unlock } from '../../testing/launch-app';
import { PIN } from '../../testing/launch-machine';

// The handler's promise is dropped, since the one that adds a photo waits for the shutter.
const press = async (testID: string) => void fireEvent.press(await screen.findByTestId(testID));
const type = async (testID: string, text: string) => fireEvent.changeText(await screen.findByTestId(testID), text);
const pictures = () => Object.entries(storedData()).filter(([path]) => /\.(jpg|part)$/.test(path));

async function passAllBut(failedId: string) {
  for (const { id } of checklistFor({ protection: ['m'] }, 'visual')) {
    if (id !== failedId) await press(`check-${id}-answer-pass`);
  }
}

beforeEach(camera.reset);

it('goes from an empty register to a closed fault with a photo, through two kills', async () => {
  await launchApp();
  await press('mode-single');
  await type('new-pin', PIN);
  await type('repeat-pin', PIN);
  await press('create-pin');

  await press('add-site');
  await type('field-name', 'Terminal');
  await press('save');
  await press('add-area');
  await type('field-name', 'Tank farm');
  await press('field-zone-1');
  await press('field-environment-moderate');
  await press('save');
  await press('add-equipment');
  await type('field-tag-no', 'XV-1');
  for (const choice of ['protection-m', 'epl-Gb', 'likelihood-3', 'consequence-4']) await press(`field-${choice}`);
  await press('save');

  await press('inspect');
  await press('grade-visual');
  await press('check-case-sound-answer-fail');
  await type('check-case-sound-note', 'Coil housing split');
  await press('check-case-sound-add-photo');
  await waitFor(() => expect(screen.getByTestId('take-photo')).toBeEnabled());
  await press('take-photo');
  await screen.findByTestId('photo');
  expect(pictures()).toEqual([[expect.stringMatching(/^document\/photos\/[0-9a-f]{64}\.jpg$/), '1200x1600']]);

  await launchApp();
  await unlock();
  await press('nav-equipment');
  await press('equipment-row-XV-1');
  await press('inspect');
  expect(await screen.findByTestId('check-case-sound-note')).toHaveDisplayValue('Coil housing split');
  await passAllBut('case-sound');
  await press('submit-inspection');
  await type('field-inspector', 'Day shift inspector');
  await press('save-name');

  await press('raised-fault');
  await type('field-note', 'Coil replaced');
  await press('field-recheck-pass');
  await press('save-note');
  await screen.findByTestId('rectification');

  await launchApp();
  await unlock();
  await press('nav-faults');
  await press('faults-closed');
  await press('fault-row');
  expect(await screen.findByTestId('rectification')).toHaveTextContent(/Coil replaced.*Day shift inspector/);
  await within(screen.getByTestId('fault-detail')).findByTestId('photo');
});

it('works on with the camera denied or a write failing, and draws only the check that was answered', async () => {
  camera.allows = false;
  await launchAppIn('evaluation');
  await press('count-overdue');
  await press('equipment-row-XV-3103');
  await press('inspect');
  await press('grade-visual');

  await press('check-dirt-add-photo');
  expect(await screen.findByTestId('camera-denied')).toHaveTextContent(/Photos are off/);
  expect(screen.getByTestId('check-corrosion-add-photo')).toBeDisabled();
  expect(screen.queryByTestId('viewfinder')).toBeNull();
  const openSettings = jest.spyOn(Linking, 'openSettings');
  fireEvent.press(screen.getByText('Allow the camera'));
  expect(openSettings).toHaveBeenCalledTimes(1);

  await passAllBut('dirt');
  await screen.findByText('10 of 11 answered');
  const drawn = jest.spyOn(choices, 'Choices');
  device.beforeWrite = () => {
    throw new Error('disk full');
  };
  await press('check-dirt-answer-na');
  await screen.findByText(/latest answers could not be kept/);
  expect(drawn.mock.calls.map(([{ testID }]) => testID)).toEqual(['check-dirt-answer']);
  drawn.mockRestore();

  device.beforeWrite = undefined;
  await press('submit-inspection');
  await type('field-inspector', 'Night shift inspector');
  await press('save-name');
  expect(await screen.findByTestId('outcome')).toHaveTextContent(/Saved: passed/);
});
