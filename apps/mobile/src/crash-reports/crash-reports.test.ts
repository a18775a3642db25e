import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

const DSN = 'https://key@sentry.invalid/1';
const PHOTO = 'data:image/jpeg;base64,/9j/4AAQSkZJRg';
const realFetch = globalThis.fetch;
const realHandler = ErrorUtils.getGlobalHandler();
let sent: string[];

beforeEach(() => {
  jest.resetModules();
  // Sentry starts an interval as it loads, which would keep jest from exiting.
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(0);
  sent = [];
  globalThis.fetch = jest.fn(async (_url, { body }) => {
    sent.push(body);
    return { status: 200, headers: { get: () => null } };
  });
  ErrorUtils.setGlobalHandler(() => undefined);
});

afterEach(() => {
  globalThis.fetch = realFetch;
  ErrorUtils.setGlobalHandler(realHandler);
  jest.dontMock('@sentry/react-native');
});

test('without a DSN, Sentry is not loaded and nothing is sent', async () => {
  const load = jest.fn();
  jest.doMock('@sentry/react-native', load);
  const { startCrashReports, reportCrash } = require('./crash-reports');
  await startCrashReports(undefined);
  await reportCrash(new Error('boom'));
  expect(load).not.toHaveBeenCalled();
  expect(sent).toEqual([]);
});

test('a crash report holds the type, the frames and the release, and no equipment data or photo', async () => {
  const { startCrashReports, reportCrash } = require('./crash-reports');
  await startCrashReports(DSN);
  const Sentry = require('@sentry/react-native');
  Sentry.addBreadcrumb({ message: 'Opened PUMP-77' });
  Sentry.setExtra('equipment', { tagNo: 'PUMP-77', photo: PHOTO });
  Sentry.setUser({ username: 'PUMP-77 inspector' });

  const unhandled = Object.assign(new TypeError(`Cannot save PUMP-77 ${PHOTO}`), { tagNo: 'PUMP-77' });
  unhandled.stack = [
    `TypeError: ${unhandled.message}`,
    '    at PUMP-77 (north/PUMP-77)',
    '    at saveEquipment (address at index.android.bundle:1:2048)',
    '    at onPress (https://plant.invalid/equipment?search=PUMP-77:3:9)',
  ].join('\n');
  await ErrorUtils.getGlobalHandler()(unhandled, true);
  await reportCrash({ tagNo: 'PUMP-77', photo: PHOTO });
  await Sentry.flush();

  expect(sent).toHaveLength(2);
  expect(sent.join()).not.toMatch(/PUMP|base64|plant\.invalid|tagNo/);
  const [, item, event, ...attachments] = sent[0].split('\n').map((line) => JSON.parse(line));
  expect([item.type, attachments]).toEqual(['event', []]);
  expect(Object.keys(event).sort()).toEqual(['event_id', 'exception', 'platform', 'release', 'sdk', 'timestamp']);
  const frame = { filename: 'app:///index.android.bundle', function: 'saveEquipment', lineno: 1, colno: 2048 };
  expect(event.exception.values).toEqual([{ type: 'TypeError', stacktrace: { frames: [frame] } }]);
});
