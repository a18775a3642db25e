import type { Page } from '@playwright/test';
import {
  downloadText,
  expect,
  expectAccessible,
  fillBackend,
  promptSync,
  setBackendReachable,
  shown,
  startSynchronised,
  syncTest as test,
  tap,
} from './support';

test.use({ viewport: { width: 360, height: 740 } });

async function syncUntil(page: Page, testId: string, text: string | RegExp): Promise<void> {
  await expect(async () => {
    await promptSync(page);
    await expect(shown(page, testId)).toContainText(text, { timeout: 2000 });
  }).toPass();
}

test('a high fault goes from raised to closed across two devices and two roles, partly offline', async ({
  page: phone,
  newDevice,
  backend,
}) => {
  await fillBackend(backend);
  const desk = await newDevice({ viewport: { width: 1280, height: 800 } });
  await startSynchronised(phone, backend, 'inspector');
  await startSynchronised(desk, backend, 'engineer');

  async function offline(work: () => Promise<void>): Promise<void> {
    await setBackendReachable(phone, false);
    await work();
    await setBackendReachable(phone, true);
    await promptSync(phone);
  }

  await test.step('the inspector raises it and makes it safe, and cannot withdraw it', () =>
    offline(async () => {
      await tap(phone, 'nav-equipment', 'equipment-row-E00', 'raise-fault', 'field-check-id');
      await phone.getByRole('radio', { name: 'Case, window or lens damaged' }).click();
      await shown(phone, 'field-note').fill('Lid cracked');
      await tap(phone, 'save', 'fault-make-safe', 'field-safeguard-isolated');
      await shown(phone, 'field-reason').fill('Lock 4');
      await tap(phone, 'fault-dialog-save', 'fault-withdraw');
      await expect(shown(phone, 'confirm-dialog')).toContainText('Only an Engineer');
      await tap(phone, 'confirm-cancel');
      await expect(shown(phone, 'fault-state')).toHaveText('Made safe');
    }));

  await test.step('the engineer assigns it, and imports its repair', async () => {
    await tap(desk, 'nav-faults');
    await syncUntil(desk, 'fault-row', /E00.*Case, window or lens damaged.*High.*Made safe/);
    await tap(desk, 'select-matching', 'bulk-assign');
    await shown(desk, 'field-owner').fill('Fitters');
    await tap(desk, 'fault-dialog-save', 'fault-files');
    const [headings = [], cells = []] = (await downloadText(desk, 'export-faults'))
      .split('\r\n')
      .map((line) => line.split(/,(?! )/));
    cells[headings.indexOf('Work order')] = 'WO-77';
    cells[headings.indexOf('Repaired on')] = cells[headings.indexOf('Found on')]!;

    const chooser = desk.waitForEvent('filechooser');
    await tap(desk, 'import-work-orders', 'work-orders-pick');
    await (
      await chooser
    ).setFiles({ name: 'faults.csv', mimeType: 'text/csv', buffer: Buffer.from([headings, cells].join('\n')) });
    await expect(shown(desk, 'work-order-change')).toContainText(/none → WO-77.*To re-check/);
    await tap(desk, 'work-orders-load');
    await expect(shown(desk, 'fault-row')).toContainText(/Awaiting re-check.*Fitters.*WO-77/);
    await expectAccessible(desk);
    await syncUntil(phone, 'fault-state', 'Awaiting re-check');
  });

  await test.step('a re-check that fails offline outlasts a closure made meanwhile', async () => {
    await offline(async () => {
      await shown(phone, 'field-note').fill('The new lid is cracked too');
      await tap(phone, 'field-recheck-fail', 'save-note');
      await expect(shown(phone, 'fault-state')).toHaveText('Made safe');
      await tap(desk, 'fault-row', 'field-recheck-pass', 'save-note');
      await expect(shown(desk, 'fault-state')).toContainText('Closed');
    });
    await syncUntil(desk, 'fault-disputed', 'It stays open');
    await syncUntil(phone, 'fault-disputed', 'It stays open');
  });

  await test.step('the inspector repairs and re-checks it in one step', async () => {
    await shown(phone, 'field-note').fill('Second lid fitted');
    await tap(phone, 'save-note');
    await expect(shown(phone, 'field-recheck-error')).toContainText('only when its re-check has passed');
    await expectAccessible(phone);
    await tap(phone, 'field-recheck-pass', 'save-note');
    await syncUntil(desk, 'rectification', /Closed.*Second lid fitted.*Field inspector/);
  });
});
