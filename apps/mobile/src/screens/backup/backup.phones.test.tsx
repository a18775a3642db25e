import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createSite, saveDraft, startWalkRound } from '@hei/register';
import { allRecords, backupOf, busyDevice, restoreInto } from '@hei/register/testing';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { filesAreWiped, pickFile, saveFile, wipeFiles } from '../../platform/files';
import { photoStore } from '../../platform/photos';
import { device, storedData } from '../../testing/device';
import { launchAppIn } from '../../testing/launch-app';
import { willSaveBy } from '../../testing/saving';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** As the native modules do: iOS always leaves a copy in its inbox, and both copy to the cache when asked. */
function willPick(name: string, bytes: Uint8Array): void {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async (options) => {
    const copies = [
      ...(Platform.OS === 'ios' ? [`tmp/Inbox/${name}`] : []),
      ...(options?.copyToCacheDirectory ? ['cache/DocumentPicker/copy'] : []),
    ].map((path) => join(device.root, path));
    for (const path of copies) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, bytes);
    }
    return { canceled: false, assets: [{ name, uri: `file://${encodeURI(copies.at(-1)!)}`, lastModified: 0 }] };
  });
}

const sharedPath = () => fileURLToPath(jest.mocked(shareAsync).mock.lastCall![0]);
const press = async (testID: string) => fireEvent.press(await screen.findByTestId(testID));

beforeEach(() => willSaveBy('Share'));

test('a phone refuses a cut-short backup, restores a whole one, and shares the same register again', async () => {
  const source = await busyDevice();
  const { bytes } = await backupOf(source);
  await launchAppIn('single');
  await press('nav-settings');
  await press('settings-backup');

  willPick('plant.exbackup', bytes.subarray(0, -5));
  await press('choose-backup');
  await screen.findByText(/cut short/);
  expect(Object.keys(storedData()).filter((name) => name.startsWith('document/photos'))).toEqual([]);

  willPick('plant.exbackup', bytes);
  await press('choose-backup');
  await press('restore-backup');
  await screen.findByText('Backup restored');

  await press('save-backup');
  await screen.findByText('Backup file made');
  const shared = readFileSync(sharedPath(), 'utf8');
  for (const { payload } of await allRecords(source.register)) expect(shared).toContain(JSON.stringify(payload));
  for (const photo of source.files.values()) expect(shared).toContain(Buffer.from(photo).toString());
  for (const secret of device.keychain.values()) expect(shared).not.toContain(secret);
});

test('a backup goes to a folder, counts only once it reads back, and never replaces another', async () => {
  await launchAppIn('single', (register) => createSite(register, { name: 'Terminal' }));
  const folder = join(device.root, 'My backups');
  expect(await screen.findByTestId('last-backup')).toHaveTextContent(/No backup yet1 new record or edit/);
  await press('last-backup');

  willSaveBy('Save to folder', folder);
  let writes = 0;
  device.beforeWrite = (step) => (step.startsWith('write') && ++writes === 3 ? 'ignore' : undefined);
  await press('save-backup');
  await screen.findByText(/did not read back/);
  expect(readdirSync(folder)).toEqual([]);

  for (const count of [1, 2]) {
    await press('save-backup');
    await waitFor(() => expect(readdirSync(folder)).toHaveLength(count));
    await screen.findByText(/was read back whole/);
  }
  for (const name of readdirSync(folder)) expect(readFileSync(join(folder, name), 'utf8')).toContain('Terminal');
  await press('back');
  await screen.findByText('Nothing has changed since.');
  expect(screen.getByTestId('last-backup')).toHaveTextContent(/Last backup: \d/);
});

test.each(['Cancel', 'Save to folder'] as const)('%s, with no folder chosen, writes nothing', async (answer) => {
  willSaveBy(answer);
  expect(await saveFile({ name: 'a.csv', mimeType: 'text/csv', chunks: ['a'] })).toBe('cancelled');
  expect(storedData()).toEqual({});
});

test('App Reset waits for its counts, which include photos and drafts, and for a backup being saved', async () => {
  const source = await busyDevice();
  const { bytes } = await backupOf(source);
  await launchAppIn('single', async (register) => {
    await restoreInto({ register, photos: photoStore }, bytes);
    await startWalkRound(register, 'Pump house', source.items);
    await saveDraft(register, {
      id: 'draft',
      equipmentId: source.items[0],
      grade: 'close',
      answers: {},
      notes: 'Ladder needed',
    });
  });
  await press('nav-settings');
  await press('settings-reset');
  expect(screen.getByTestId('reset-warning')).toBeOnTheScreen();
  expect(screen.queryByTestId('reset-word')).toBeNull();
  expect(await screen.findByTestId('reset-photos-value')).toHaveTextContent('2');
  expect(screen.getByTestId('reset-drafts')).toHaveTextContent(/1 draft inspection/);
  expect(screen.getByTestId('reset-sites')).toHaveTextContent(/^1\s*Site$/);
  expect(await screen.findByTestId('reset-device-only')).toHaveTextContent(/1 walk-round$/);
  fireEvent.changeText(screen.getByTestId('reset-word'), 'RESET');

  let closeSheet;
  const sheet = new Promise<void>((close) => (closeSheet = close));
  jest.mocked(shareAsync).mockReturnValueOnce(sheet);
  fireEvent.press(screen.getByTestId('save-backup'));
  await screen.findByTestId('reset-held', { includeHiddenElements: true });
  expect(screen.queryByTestId('reset-confirm', { includeHiddenElements: true })).toBeNull();
  closeSheet();
  await screen.findByText('Backup file made');
  expect(screen.getByTestId('reset-confirm')).toBeDisabled();
});

test('files are read in chunks more than once, a failed save is not shared, and the wipe leaves no copy', async () => {
  const bytes = Buffer.alloc(2_500_000, 'register');
  willPick('big file.csv', bytes);
  const file = (await pickFile())!;
  for (const name of ['first.csv', 'second.csv']) {
    await saveFile({ name, mimeType: 'text/csv', chunks: file.chunks() });
    expect(readFileSync(sharedPath()).equals(bytes)).toBe(true);
  }

  async function* failing() {
    yield 'half';
    throw new Error('Stopped');
  }
  await expect(saveFile({ name: 'half.csv', mimeType: 'text/csv', chunks: failing() })).rejects.toThrow('Stopped');
  expect(sharedPath()).toMatch(/second\.csv$/);
  expect(existsSync(join(dirname(sharedPath()), 'half.csv'))).toBe(false);

  expect(await filesAreWiped()).toBe(false);
  await wipeFiles();
  expect([await filesAreWiped(), storedData()]).toEqual([true, {}]);
});
