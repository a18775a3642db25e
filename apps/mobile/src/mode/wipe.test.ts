import { describe, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { createSite, getAuthor, getHomeCounts, listSites } from '@hei/register';
import { addPlant } from '@hei/register/testing';
import { photoStore } from '../platform/photos';
import { device, emptyDevice, storedData } from '../testing/device';
import { ACCOUNT, launchMachine, PIN, registerOf, setUpMode } from '../testing/launch-machine';
import { devicePlatform } from './device-platform';

const MODES = ['evaluation', 'single', 'sync'] as const;
const MARKER = 'MARKER-7f3a';
/** The sample plant is slow to load dozens of times, and the wipe does not care what a register holds. */
const NO_SAMPLE = { loadSample: async () => undefined };
const SMALL_SAMPLE = { loadSample: (register) => addPlant(register, 1) };

/** What becomes of each write from the chosen one on. A dead app changes nothing more, so a kill fails them all. */
const FAILURES = {
  error: (stepsSince) => (stepsSince === 0 ? 'throw' : undefined),
  kill: () => 'throw',
  silence: (stepsSince, step) => (stepsSince === 0 && /^(remove|delete)/.test(step) ? 'ignore' : undefined),
};

/** Runs the work with a failure at write number `index`, and gives that write's name if it was reached. */
async function failAt(index, failure, work) {
  const steps = [];
  device.beforeWrite = (step) => {
    const stepsSince = steps.push(step) - 1 - index;
    const outcome = stepsSince >= 0 ? FAILURES[failure](stepsSince, step) : undefined;
    if (outcome === 'throw') throw new Error(`Injected at ${step}`);
    return outcome;
  };
  await work().catch((error) => expect(error.message).toMatch(/^Injected/));
  return steps[index];
}

async function launchMarked(mode) {
  const machine = await launchMachine(NO_SAMPLE);
  await setUpMode(machine, mode);
  await createSite(registerOf(machine), { name: MARKER });
  await photoStore.write('photo', new TextEncoder().encode(MARKER));
  for (const folder of ['exports', 'DocumentPicker', 'Camera', 'ImageManipulator']) {
    new Directory(Paths.cache, folder).create();
    new File(Paths.cache, folder, 'left').write(MARKER);
  }
  if (mode === 'sync') await machine.session.secrets.set('signIn', MARKER);
  device.asyncStorage.set('another flag', MARKER);
  return machine;
}

const outsideDatabase = () => Object.entries(storedData()).filter(([name]) => !name.includes('SQLite'));

describe.each(MODES)('%s', (mode) => {
  test.each(Object.keys(FAILURES))('%s at each step of the wipe leaves all or nothing', async (failure) => {
    const outcomes = [];
    for (let index = 0; ; index++) {
      emptyDevice();
      const machine = await launchMarked(mode);
      const before = outsideDatabase();
      const step = await failAt(index, failure, machine.reset);
      if (!step) break;
      // Even before a relaunch, Mode Select is never shown over what is left.
      if (machine.state.phase === 'choosing') expect([step, storedData()]).toEqual([step, {}]);

      const relaunched = await launchMachine();
      if (relaunched.state.phase === 'choosing') {
        expect([step, storedData()]).toEqual([step, {}]);
        outcomes.push('clean');
      } else {
        expect([step, outsideDatabase()]).toEqual([step, before]);
        if (mode === 'single') await relaunched.unlock(PIN);
        expect(await listSites(registerOf(relaunched))).toMatchObject([{ name: MARKER }]);
        outcomes.push('whole');
      }
    }
    // Only a failure to record the order leaves the old mode standing.
    expect(outcomes[0]).toBe(failure === 'silence' ? 'clean' : 'whole');
    expect(new Set(outcomes.slice(1))).toEqual(new Set(['clean']));
    expect(outcomes.length).toBeGreaterThan(12);
  });

  test.each(['error', 'kill'])('%s at each step of the set-up leaves nothing half made', async (failure) => {
    for (let index = 0; ; index++) {
      emptyDevice();
      const machine = await launchMachine(SMALL_SAMPLE);
      const step = await failAt(index, failure, () => setUpMode(machine, mode));
      const relaunched = await launchMachine();
      if (!step) {
        expect(index).toBeGreaterThan(6);
        if (mode === 'single') await relaunched.unlock(PIN);
        const register = registerOf(relaunched);
        expect(register.keepsChangeLog).toBe(mode === 'sync');
        expect((await getHomeCounts(register)).equipment > 0).toBe(mode === 'evaluation');
        expect(await getAuthor(register)).toBe(mode === 'evaluation' ? '' : ACCOUNT.name);
        return;
      }
      if (failure === 'error') expect(machine.state).toEqual({ phase: 'choosing', setUpError: `Injected at ${step}` });
      // A sign-in cut short before it recorded anything is still at Login.
      await relaunched.backToModeSelect();
      expect([step, relaunched.state, storedData()]).toEqual([step, { phase: 'choosing' }, {}]);
    }
  });
});

test('the wipe stops running work and waits for it, then revokes, then erases', async () => {
  const events = [];
  const machine = await launchMachine({
    revokeSignIn: async () => void events.push(`revoke ${await devicePlatform.secrets.get('signIn')}`),
  });
  await setUpMode(machine, 'sync');
  const { session } = machine;
  const register = registerOf(machine);
  session.beforeWipe(async () => {
    await createSite(register, { name: MARKER });
    await session.secrets.set('signIn', 'rotated');
    events.push('stopped');
  });
  session.beforeWipe(() => {
    throw new Error('A reader that fails to stop does not hold up the reset');
  });

  const fractions = [];
  machine.subscribe(() => {
    const { progress } = machine.state;
    if (progress) fractions.push(progress.done / progress.total);
  });

  await machine.reset();
  expect(events).toEqual(['stopped', 'revoke rotated']);
  expect(fractions).toEqual([0, 0, 1, 2, 3, 4, 5, 6, 7, 8].map((done) => done / 9));
  expect(storedData()).toEqual({});
});

test('work that hangs is left behind, and cannot write into the next mode', async () => {
  const never = () => new Promise<void>(() => undefined);
  const machine = await launchMachine({ revokeSignIn: never });
  await setUpMode(machine, 'sync');
  const { session } = machine;
  const register = registerOf(machine);
  session.beforeWipe(never);

  jest.useFakeTimers();
  const resetting = machine.reset();
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  await resetting;
  await setUpMode(machine, 'sync');

  await expect(createSite(register, { name: MARKER })).rejects.toThrow('closed');
  await expect(session.secrets.set('signIn', MARKER)).rejects.toThrow('closed');
  await machine.updateConfig(session, { userId: MARKER });
  expect(JSON.stringify(storedData())).not.toContain(MARKER);
});

test('secrets left by an earlier install are cleared before Mode Select', async () => {
  await launchMarked('single');
  const keychain = [...device.keychain];
  emptyDevice();
  for (const [name, value] of keychain) device.keychain.set(name, value);
  expect(device.keychain.has('pin')).toBe(true);

  expect((await launchMachine()).state).toEqual({ phase: 'choosing' });
  expect(storedData()).toEqual({});
});
