import { expect, test } from '@jest/globals';
import { linkTag, setAuthor } from '@hei/register';
import { addPlant } from '@hei/register/testing';
import { checklistFor, t } from '@hei/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { announceAppState } from '../../testing/app-state';
import { phone } from '../../testing/doubles/nfc';
import type { AndroidRadio } from '../../testing/doubles/nfc/android-radio';
import { launchApp, launchAppIn, unlock } from '../../testing/launch-app';
import { listening, press } from '../../testing/scanning';

const uidOf = (index: number) => `E00401500000000${index}`;
const formIs = (tagNo: string) => screen.findByText(t('inspection.form.title', { tagNo }));

/** Android reads on any screen. An iPhone reads only once its sheet has been asked for. */
async function scan(uid: string, { isNfcA = false, opensSheet = () => press('form-scan') } = {}) {
  if (Platform.OS === 'ios') await opensSheet().then(listening);
  else await waitFor(() => expect((phone.radio as AndroidRadio).isPolling).toBe(true));
  act(() => phone.radio.touch({ uid, isNfcA }));
}

async function pass() {
  const core = checklistFor({ protection: ['d'] }, 'visual').filter(({ isCore }) => isCore);
  await press('grade-visual', ...core.map(({ id }) => `check-${id}-answer-pass`), 'pass-the-rest', 'submit-inspection');
}

test('a round goes from scan to form to the next item, through a restart', async () => {
  await launchAppIn('single', async (register) => {
    await setAuthor(register, 'Day shift inspector');
    const { items } = await addPlant(register, 3, { enteredDetailedAt: undefined });
    for (const [index, id] of items.entries()) await linkTag(register, id, uidOf(index));
  });
  await press('nav-equipment', 'start-round');
  await formIs('E00');
  await scan(uidOf(1));
  await formIs('E01');
  await pass();
  await formIs('E02');

  await launchApp();
  await unlock();
  await press('continue-round');
  await formIs('E02');
  await press('not-as-expected', 'could-not-inspect', 'field-reason-no-access', 'save-note');
  await formIs('E00');

  // A bad read takes away the buttons of the tag before it.
  await scan(uidOf(9));
  await screen.findByTestId('assign-tag');
  await scan('04A1B2C3', { isNfcA: true, opensSheet: () => press('scan-again') });
  await screen.findByTestId('reader-wrong-tag');
  expect(screen.queryByTestId('assign-tag')).toBeNull();

  await press('back', 'skip-item');
  expect(await screen.findByTestId('round-summary')).toHaveTextContent(/3 items are still due/);
  await press('stop-E01');
  expect(await screen.findByTestId('identified-by')).toHaveTextContent(t('inspection.record.byScan'));

  announceAppState('background');
  await waitFor(() => expect(phone.radio.isOpen).toBe(false));
  announceAppState('active');
});
