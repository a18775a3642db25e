import { expect, test } from '@jest/globals';
import { outcomeText, pendingText, syncNotice } from './sync-notice';

const HOUR = 3_600_000;
const offline = { kind: 'unreachable', message: 'No answer.' };
const pushing = { phase: 'pushing', progress: { done: 10, total: 1200 } };

test.each([
  ['all is well', {}, {}, undefined],
  ['offline with nothing to send', { problem: offline }, {}, undefined],
  ['a sync that is over in a moment', pushing, { pending: 1 }, undefined],
  ['a slow sync', { ...pushing, isSlow: true }, {}, 'warning Sending changes: 10 of 1,200'],
  ['offline with a change', { problem: offline }, { pending: 1 }, 'primary Offline: 1 pending change'],
  ['offline with photos only', { problem: offline }, { photos: 2 }, 'primary Offline: 2 photos to send'],
  ['a first sync', { catchingUp: true }, {}, 'warning Catching up with the backend…'],
  [
    'a first sync cut short',
    { catchingUp: true, problem: offline },
    {},
    'warning Offline, with only part of the register',
  ],
  ['an old app', { problem: { kind: 'app-too-old' } }, {}, 'fail Update the app to sync again.'],
  [
    'a clock that is ahead',
    { clockErrorMs: 3 * HOUR, problem: offline },
    {},
    'fail This device’s clock is 3 hours ahead',
  ],
  ['a clock that is behind', { clockErrorMs: -365 * 24 * HOUR }, {}, 'fail This device’s clock is 365 days behind'],
])('the banner for %s', (_name, { isSlow = false, ...status }, unsent, expected) => {
  const notice = syncNotice(
    { phase: 'idle', catchingUp: false, ...status },
    { pending: 0, photos: 0, ...unsent },
    isSlow,
  );
  expect(notice && `${notice.tone} ${notice.headline}`).toBe(expected);
});

test('a rejected change is neither called synced nor left out of the badge', () => {
  const unsent = { pending: 0, photos: 0, rejected: 1 };
  expect(pendingText(unsent)).toBe('1 rejected change');
  expect(pendingText({ ...unsent, pending: 2 })).toBe('2 pending changes, 1 rejected change');
  expect(outcomeText({}, unsent)).toBe('The backend rejected 1 change, so only this device has it.');
  expect(outcomeText({}, { rejected: 0 })).toBe('Synced');
});
