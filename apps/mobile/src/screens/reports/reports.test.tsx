import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { device } from '../../testing/device';
import { launchAppIn } from '../../testing/launch-app';
import { willSaveBy } from '../../testing/saving';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));

async function share() {
  willSaveBy('Share');
  shareAsync.mockClear();
  await press('report-export');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.csv$/), { mimeType: 'text/csv' }),
  );
  return fs.readFileSync(fileURLToPath(shareAsync.mock.calls[0][0]), 'utf8');
}

test('a picked Windows-1252 register imports, and its reports reach the share sheet and a folder', async () => {
  await launchAppIn('single');
  const picked = join(device.root, 'as-saved.csv');
  fs.copyFileSync(join(__dirname, '../../../../../fixtures/registers/as-saved.csv'), picked);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: `file://${picked}`, name: 'as-saved.csv' }] });

  await press('import-register');
  await press('import-pick');
  await press('import-load');
  await screen.findByText('12 items imported');
  await press('import-home');

  await press('home-reports');
  expect(await share()).toMatch(/^\uFEFFSite,Area,Zone,Tag number.*\r\nNorth Terminal,Loading Bay,2,LF-2001,/s);
  await press('report-register');
  await screen.findByText('All 12 items');
  expect(await share()).toContain('SV-3002,Solenoid valve (Bürkert),m,Db');

  const folder = join(device.root, 'My exports');
  willSaveBy('Save to folder', folder);
  await press('report-export');
  await waitFor(() => expect(fs.readFileSync(join(folder, fs.readdirSync(folder)[0]), 'utf8')).toContain('SV-3002'));
});
