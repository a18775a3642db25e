import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSite } from '@hei/register';
import { isStoragePersistent } from '../platform/persistence';
import { recoveryStore } from '../platform/recovery-store';
import { stayAway } from '../testing/app-state';
import { device, restoreToNewIphone, storedData } from '../testing/device';
import { launchApp, launchAppIn, unlock } from '../testing/launch-app';
import { PIN } from '../testing/launch-machine';

jest.mock('../platform/persistence', () => ({ isStoragePersistent: jest.fn(async () => true) }));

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

test('Home warns of refused storage and of no recovery code, and a new code opens a restored iPhone', async () => {
  jest.mocked(isStoragePersistent).mockResolvedValueOnce(false);
  await launchAppIn('single', (register) => createSite(register, { name: 'Terminal' }).then(recoveryStore.erase));
  await screen.findByTestId('storage-at-risk');
  await press('no-recovery-code');
  const code = (await screen.findByTestId('recovery-code')).props.children;
  await type('field-pin', PIN);
  await press('save');
  await screen.findByTestId('last-backup');
  await waitFor(() => expect(screen.queryByTestId('no-recovery-code')).not.toBeOnTheScreen());

  restoreToNewIphone();
  await launchApp();
  await press('use-recovery-code');
  await type('typed-recovery-code', code);
  await type('new-pin', '7777');
  await type('repeat-pin', '7777');
  await press('recover');
  expect(await screen.findAllByText('Terminal')).not.toHaveLength(0);
});

test('Change PIN stops saying that there were too many tries once the wait is over', async () => {
  await launchAppIn('single');
  const lastAt = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(lastAt);
  device.keychain.set('pinTries', JSON.stringify({ count: 5, lastAt }));
  await press('nav-settings');
  await press('settings-pin');
  for (const field of ['field-pin', 'field-new-pin', 'field-repeat-pin']) await type(field, PIN);
  await press('save');
  expect(await screen.findByTestId('field-pin-error')).toHaveTextContent(/Too many wrong tries/);
  clock.mockReturnValue(lastAt + 30_000);
  await waitFor(() => expect(screen.queryAllByText(/Too many wrong tries/).length).toBe(0));
  clock.mockRestore();
});
