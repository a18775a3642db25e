import { ApiError } from '@hei/shared';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { countUnsent, createSite, startSync } from '..';
import { createMemoryBackend, createMemoryPhotoStore, openTestRegister } from '../testing';

beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-01-06T12:00:00') }));
afterEach(() => void vi.useRealTimers());

async function started() {
  const backend = createMemoryBackend(() => Date.now());
  const register = await openTestRegister({ keepsChangeLog: true, clock: () => Date.now() });
  const loop = startSync({ register, backend, photos: createMemoryPhotoStore() });
  await vi.advanceTimersByTimeAsync(0);
  const push = vi.spyOn(backend, 'push');
  const edit = async (name = 'Terminal') => {
    await createSite(register, { name });
    await vi.advanceTimersByTimeAsync(0);
  };
  return { backend, register, loop, push, edit, pending: async () => (await countUnsent(register)).pending };
}

it('syncs at the start, after an edit and on a timer, and an idle check refreshes no screen', async () => {
  const { backend, register, loop, edit, pending } = await started();
  expect(loop.getStatus()).toMatchObject({ phase: 'idle', catchingUp: false, lastSyncAt: expect.any(String) });
  await edit();
  expect(await pending()).toBe(0);

  const [pull, kinds] = [vi.spyOn(backend, 'pull'), new Set()];
  register.subscribe((kind) => kinds.add(kind));
  await vi.advanceTimersByTimeAsync(60_000);
  expect(pull).toHaveBeenCalledTimes(2);
  expect([...kinds]).toEqual(['draft']);
});

it.each([429, 503])('backs off with jitter after a %i, and loses nothing', async (status) => {
  const { push, edit, pending } = await started();
  const times: number[] = [];
  push.mockImplementation(async () => {
    times.push(Date.now());
    throw new ApiError('refused', { status, code: 'busy', message: 'Busy.' });
  });
  await edit();
  await vi.advanceTimersByTimeAsync(600_000);
  const gaps = times.slice(1).map((time, index) => time - times[index]!);
  expect(gaps[0]).toBeLessThanOrEqual(2000);
  expect(Math.min(...gaps.slice(5))).toBeGreaterThanOrEqual(30_000);
  expect(Math.max(...gaps)).toBeLessThanOrEqual(60_000);
  expect(new Set(gaps.slice(5)).size).toBeGreaterThan(1);

  push.mockRestore();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(await pending()).toBe(0);
});

it('waits as long as a 429 asks, even after another edit', async () => {
  const { push, edit, pending } = await started();
  push.mockRejectedValueOnce(new ApiError('refused', { status: 429, code: 'busy', message: '', retryAfterMs: 40_000 }));
  await edit();
  await edit('Mill');
  await vi.advanceTimersByTimeAsync(40_000);
  expect(await pending()).toBe(2);
  await vi.advanceTimersByTimeAsync(2000);
  expect(await pending()).toBe(0);
});

it('pauses when the sign-in has ended, and resumes when told to', async () => {
  const { backend, loop, push, edit, pending } = await started();
  backend.failure = '401';
  await edit();
  await edit('Mill');
  await vi.advanceTimersByTimeAsync(600_000);
  expect(push).toHaveBeenCalledOnce();
  backend.failure = undefined;
  await loop.syncNow();
  expect(await pending()).toBe(0);
});

it('tells an app that is too old to update, and keeps its work', async () => {
  const { loop, push, edit, pending } = await started();
  push.mockRejectedValue(new ApiError('refused', { status: 426, code: 'app-too-old', message: 'Update.' }));
  await edit();
  expect(loop.getStatus().problem).toEqual({ kind: 'app-too-old', message: 'Update.' });
  expect(await pending()).toBe(1);
});

it('runs one attempt at a time, and after a stop drops its request and starts no other', async () => {
  const { loop, push, edit, pending } = await started();
  push.mockImplementation(
    (_mark, _json, options) => new Promise((_, reject) => options!.signal!.addEventListener('abort', reject)),
  );
  await edit();
  await edit('Mill');
  const asked = loop.syncNow();
  await loop.stop();
  expect(await asked).toMatchObject({ phase: 'idle', problem: undefined });
  await edit('Jetty');
  expect(vi.getTimerCount()).toBe(0);
  expect(push).toHaveBeenCalledOnce();
  expect(await pending()).toBe(3);
});
