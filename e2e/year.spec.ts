import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  chooseRegister,
  confirmReset,
  downloadText,
  expect,
  expectAccessible,
  finishInspection,
  promptSync,
  shown,
  startSingleDevice,
  startSynchronised,
  syncTest as test,
  tap,
} from './support';

const BOXES = [1, 2, 3];
const REGISTER = [
  'site,area,zone,environment,tagNo,protection,epl,likelihood,consequence,lastDetailedAt',
  ...BOXES.map((n) => `North Terminal,Jetty,2,moderate,JB-${n},e,Gb,2,2,2024-09-2${n}`),
].join('\n');

/** A device takes its time from the backend, whose clock cannot be set. So its replies are given the page's time. */
function shareClockWithBackend(page: Page) {
  return page.addInitScript(() => {
    const send = fetch;
    globalThis.fetch = async (...request) => {
      const reply = await send(...request);
      if (!reply.ok || !reply.url.includes('/sync/')) return reply;
      return Response.json({ ...(await reply.json()), serverTime: new Date().toISOString() }, reply);
    };
  });
}

/** The year is a past one, since the backend lets nothing count from a day to come. */
async function setDay(day: string, ...pages: Page[]) {
  for (const page of pages) {
    await page.clock.setSystemTime(new Date(`${day}T10:00:00`));
    await promptSync(page);
  }
}

/** Syncs again and again, since the other device may still be sending. */
function expectAfterSync(page: Page, testId: string, text: string) {
  return expect(async () => {
    await promptSync(page);
    await expect(shown(page, testId)).toContainText(text, { timeout: 2000 });
  }).toPass({ timeout: 60_000 });
}

async function passCycle(page: Page, picks: number) {
  await tap(page, 'generate-sample');
  for (let left = picks; left > 0; left--) {
    await expect(shown(page, 'pick')).toHaveCount(left);
    await tap(page, 'pick');
    await finishInspection(page);
    await tap(page, 'leave-inspection');
  }
}

const expectAllMembers = (page: Page, due: RegExp) => expect(shown(page, 'member')).toHaveText(BOXES.map(() => due));

test('a lot goes through a working year on two devices', async ({ page: phone, newDevice, backend }) => {
  test.slow();
  const desk = await newDevice({ viewport: { width: 1280, height: 900 } });
  await Promise.all([phone, desk].map(shareClockWithBackend));
  await setDay('2025-01-06', phone, desk);
  await Promise.all([startSynchronised(phone, backend, 'member'), startSynchronised(desk, backend, 'admin')]);

  await test.step('the engineer imports a register, makes a lot and samples it', async () => {
    await tap(desk, 'import-register');
    await chooseRegister(desk, 'jetty.csv', REGISTER);
    await tap(desk, 'import-load', 'import-home', 'nav-lots', 'add-lot');
    await shown(desk, 'field-name').fill('Jetty boxes');
    await shown(desk, 'field-sample-percent').fill('50');
    await shown(desk, 'field-interval-months').fill('4');
    await tap(desk, 'select-all');
    await expect(shown(desk, 'lot-summary')).toHaveText('3 members. Each cycle picks 2.');
    await tap(desk, 'save', 'generate-sample');
    await expect(shown(desk, 'pick')).toHaveText([/JB-1.*Due in 15 days.*Close/, /JB-2.*Due in 16 days.*Close/]);
  });

  await test.step('the inspector tags an item, and fails it with no signal', async () => {
    await tap(phone, 'nav-lots');
    await expectAfterSync(phone, 'lot-row', 'Cycle open: 0 of 2 done');
    await phone.context().setOffline(true);
    await shown(desk, 'pick').last().click();
    await finishInspection(desk);
    await expect(shown(desk, 'next-due')).toContainText('Visual, due 6 May 2025');
    await tap(desk, 'leave-inspection');

    await tap(phone, 'lot-row', 'member', 'link-rfid');
    await shown(phone, 'uid-field').fill('E004015000004001');
    await tap(phone, 'uid-submit', 'inspect', 'check-case-sound-answer-fail');
    await shown(phone, 'check-case-sound-note').fill('Lid cracked');
    await finishInspection(phone);
    await tap(phone, 'leave-inspection');
    await phone.context().setOffline(false);
  });

  await test.step('the late failure recalls every member, the one that passed included', async () => {
    await expectAfterSync(desk, 'lot-percent-value', '100');
    await expectAllMembers(desk, /Due today.*Close/);
    await expect(shown(desk, 'held')).toBeVisible();
    await tap(desk, 'member');
    await expect(shown(desk, 'rfid-uid')).toHaveText('E0 04 01 50 00 00 40 01');
    await expect(shown(desk, 'open-fault-row')).toContainText('Lid cracked');
  });

  await test.step('the fault is closed', async () => {
    await setDay('2025-01-08', phone, desk);
    await tap(desk, 'nav-faults', 'fault-row', 'save-note');
    await expect(shown(desk, 'field-note-error')).toHaveText('Fill this in.');
    await shown(desk, 'field-note').fill('Lid replaced');
    await tap(desk, 'field-recheck-pass', 'save-note');
    await expect(shown(desk, 'rectification')).toContainText(/Lid replaced.*Inspection engineer/);
    await tap(desk, 'nav-faults', 'faults-closed');
    await expect(shown(desk, 'fault-row')).toContainText(/JB-1.*Lid cracked.*Closed after 2 days/);
    await expectAccessible(desk);
  });

  await test.step('two clean cycles at 100% earn a lower percentage', async () => {
    await tap(desk, 'nav-lots', 'lot-row');
    await expectAllMembers(desk, /Overdue 2 days.*Close/);
    await passCycle(desk, 3);
    await expectAllMembers(desk, /Due 8 May 2025.*Visual/);
    await expect(shown(desk, 'lowering')).toContainText('So far: 1');

    await setDay('2025-04-20', phone, desk);
    await passCycle(desk, 3);
    // The Detailed deadline of late September is within 90 days of that visit.
    await expectAllMembers(desk, /Due 20 Aug 2025.*Detailed/);
    await expect(shown(desk, 'lower-percent')).toBeVisible();
    await expect(shown(desk, 'held')).toHaveCount(0);

    await tap(desk, 'lower-percent');
    await shown(desk, 'field-sample-percent').fill('10');
    await tap(desk, 'save');
    await expect(shown(desk, 'field-sample-percent-error')).toHaveText('A sample is never less than 20%.');
    await shown(desk, 'field-sample-percent').fill('20');
    await tap(desk, 'save');
    await expectAfterSync(phone, 'lot-percent-value', '20');
  });

  const dueInTheEnd = [/Due 2 Dec 2025.*Close/, /Due 22 Sep 2025.*Detailed/, /Due 23 Sep 2025.*Detailed/];
  await test.step('a clean sample covers the rest up to their Detailed deadline, and an edit asks before ending that', async () => {
    await setDay('2025-08-02', phone, desk);
    await passCycle(phone, 1);
    await expectAfterSync(desk, 'lot-saved-value', '2');
    await expect(shown(desk, 'member')).toHaveText(dueInTheEnd);

    await setDay('2025-08-21', desk);
    await tap(desk, 'delete-lot', 'confirm-accept');
    await expect(desk.getByTestId('confirm-dialog')).toContainText('ends the sample cover of 2 items');
    await expect(shown(desk, 'confirm-accept')).toHaveText('End cover');
    await tap(desk, 'confirm-cancel');
  });

  await test.step('the audit export has every inspection', async () => {
    await tap(desk, 'nav-reports', 'report-inspections');
    await shown(desk, 'report-from').fill('2025-01-01');
    await expect(shown(desk, 'report-count')).toHaveText('9 inspections');
    const lines = (await downloadText(desk, 'report-export')).trim().split('\n');
    expect(lines).toHaveLength(10);
    expect(lines.filter((line) => line.includes(',Fail,'))).toEqual([
      expect.stringMatching(/^2025-01-06,.*JB-1.*Day shift inspector/),
    ]);
  });

  await test.step('a backup outlives App Reset', async () => {
    await tap(desk, 'nav-settings', 'settings-backup');
    const download = desk.waitForEvent('download');
    await tap(desk, 'save-backup');
    const buffer = await readFile(await (await download).path());
    await tap(desk, 'nav-settings', 'settings-reset');
    await confirmReset(desk);

    await startSingleDevice(desk);
    await tap(desk, 'nav-settings', 'settings-backup');
    const chooser = desk.waitForEvent('filechooser');
    await tap(desk, 'choose-backup');
    await (await chooser).setFiles({ name: 'jetty.exbackup', mimeType: 'application/octet-stream', buffer });
    await tap(desk, 'restore-backup');
    await expect(shown(desk, 'restore-result')).toBeVisible();
    await tap(desk, 'nav-lots', 'lot-row');
    await expect(shown(desk, 'past-cycle')).toHaveText([/Clean/, /Clean/, /Clean/, /Failed/]);
    await expect(shown(desk, 'member')).toHaveText(dueInTheEnd);
  });
});
