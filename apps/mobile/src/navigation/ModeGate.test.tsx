import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createSite } from '@hei/register';
import { stayAway } from '../testing/app-state';
import { device, storedData } from '../testing/device';
import { launchApp, launchAppIn, unlock } from '../testing/launch-app';
import { PIN } from '../testing/launch-machine';

const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));
const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);

test('a PIN is created, asked for after time away and at launch, and changed', async () => {
  await launchApp();
  await press('mode-single');
  await type('new-pin', PIN);
  await type('repeat-pin', PIN);
  await press('create-pin');
  await press('nav-settings');
  await press('settings-pin');
  await type('field-new-pin', '7777');

  stayAway(4);
  expect(screen.queryByTestId('pin')).toBeNull();
  stayAway(5);
  expect(screen.queryByTestId('field-new-pin')).toBeNull();
  await unlock();
  expect(screen.getByTestId('field-new-pin').props.value).toBe('7777');

  await type('field-repeat-pin', '7777');
  await type('field-pin', '0000');
  await press('save');
  expect(await screen.findByTestId('field-pin-error')).toHaveTextContent(/Wrong PIN/);
  await type('field-pin', PIN);
  await press('save');
  await screen.findByTestId('settings-pin');

  await press('lock-now');
  await unlock('7777');
  await launchApp();
  await unlock('7777');
});

test('App Reset shows the counts, says when it could not start or finish, and ends at Mode Select', async () => {
  await launchAppIn('single', (register) => createSite(register, { name: 'Terminal' }));
  await press('nav-settings');
  await press('settings-reset');
  expect(await screen.findByTestId('reset-sites-value')).toHaveTextContent('1');
  expect(screen.getByTestId('reset-confirm')).toBeDisabled();
  await type('reset-word', 'RESET');

  device.beforeWrite = () => {
    throw new Error('Disk full');
  };
  await press('reset-confirm');
  await screen.findByText('Disk full');

  device.beforeWrite = (step) => (step === 'remove secret pin' ? 'ignore' : undefined);
  await press('reset-confirm');
  await screen.findByText('Still on this device: the PIN or sign-in.');

  device.beforeWrite = undefined;
  await press('try-again');
  await screen.findByTestId('mode-select');
  expect(storedData()).toEqual({});
});
