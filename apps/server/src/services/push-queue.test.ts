import { afterEach, expect, test, vi } from 'vitest';
import { createPushQueue, inPushProcess, MAX_STEP_MS } from './push-queue';

const TOO_COSTLY = { status: 413, message: expect.stringContaining('memory or time') };
/** Within every limit on a push's size, and yet over 100 MB once it is parsed. */
const COSTLY = `{"entries":[],"more":[${'{},'.repeat(990_000)}"${'気'.padEnd(20_000_000)}"]}`;
const CHEAP = '{"entries":[]}';

const read = (call, body) => call('read', { json: Buffer.from(body), senderName: 'Engineer', now: 0 });

afterEach(() => vi.useRealTimers());

test('refuses a push that outgrows its heap, and takes the next in a new process', async () => {
  const withSmallHeap = createPushQueue(64);
  await expect(withSmallHeap((call) => read(call, COSTLY))).rejects.toMatchObject(TOO_COSTLY);
  expect(await withSmallHeap((call) => read(call, CHEAP))).toEqual([]);
});

test('refuses a push that outlasts its time, and takes the same one when it does not', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const lasting = (ms) =>
    inPushProcess((call) => {
      const reading = read(call, COSTLY);
      vi.advanceTimersByTime(ms);
      return reading;
    });
  await expect(lasting(MAX_STEP_MS)).rejects.toMatchObject(TOO_COSTLY);
  expect(await lasting(MAX_STEP_MS - 1)).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
