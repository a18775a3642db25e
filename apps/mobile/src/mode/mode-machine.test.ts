import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from '@jest/globals';
import { countUnsent, createSite, listSites } from '@hei/register';
import { backupOf, busyDevice, restoreInto } from '@hei/register/testing';
import { photoStore } from '../platform/photos';
import { recoveryStore } from '../platform/recovery-store';
import { closeConnections, device, restoreToNewIphone, storedData } from '../testing/device';
import { ACCOUNT, launchMachine, PIN, registerOf, setUpMode } from '../testing/launch-machine';
import { devicePlatform } from './device-platform';

async function launchIn(mode, overrides?) {
  const machine = await launchMachine(overrides);
  await setUpMode(machine, mode);
  return machine;
}

describe('moves', () => {
  test('only App Reset leaves a mode', async () => {
    const machine = await launchIn('single');
    const { state } = machine;
    await machine.choose('evaluation');
    await machine.backToModeSelect();
    await machine.finishSignIn(ACCOUNT);
    await machine.finishSingleDevice('0000', '');
    await machine.launch();
    expect(machine.state).toBe(state);
  });

  test('of two taps at once, the first decides', async () => {
    const machine = await launchMachine();
    await Promise.all([machine.choose('single'), machine.choose('evaluation')]);
    expect(machine.state.phase).toBe('creating-pin');
    expect(storedData()).toEqual({});
  });

  test('an unfinished sign-in survives a relaunch, and going back drops its tokens', async () => {
    const machine = await launchMachine();
    await machine.choose('sync');
    await machine.session.secrets.set('signIn', 'token');
    const relaunched = await launchMachine();
    expect(relaunched.state.phase).toBe('signed-out');
    expect(await relaunched.session.secrets.get('signIn')).toBe('token');
    await relaunched.backToModeSelect();
    expect([relaunched.state.phase, storedData()]).toEqual(['choosing', {}]);
  });

  describe.each([
    ['lost', () => device.asyncStorage.clear()],
    ['damaged', () => device.asyncStorage.set('appConfig', '{"mode":')],
  ])('with its flags %s', (_, spoil) => {
    test('a Single Device register opens, still behind its PIN', async () => {
      await createSite(registerOf(await launchIn('single')), { name: 'Terminal' });
      spoil();
      const machine = await launchMachine();
      expect(machine.state.phase).toBe('locked');
      await machine.unlock(PIN);
      expect(await listSites(registerOf(machine))).toMatchObject([{ name: 'Terminal' }]);
    });

    test('a Synchronised register opens, with its unsent changes', async () => {
      const { backendUrl } = ACCOUNT;
      const first = await launchIn('sync');
      await first.session.secrets.set('signIn', JSON.stringify({ backendUrl }));
      await createSite(registerOf(first), { name: 'Terminal' });
      spoil();
      const machine = await launchMachine();
      expect(machine.state).toMatchObject({ config: { mode: 'sync', backendUrl } });
      expect(await countUnsent(registerOf(machine))).toMatchObject({ pending: 1 });
    });
  });

  test('a paused sign-in still opens the register after a relaunch', async () => {
    const machine = await launchIn('sync');
    await machine.updateConfig(machine.session, { paused: true });
    expect((await launchMachine()).state).toMatchObject({ phase: 'open', config: { paused: true } });
  });
});

test('a launch removes the photos that a killed restore had written', async () => {
  const { bytes } = await backupOf(await busyDevice());
  const register = registerOf(await launchIn('single'));
  await new Promise((kill) => {
    const write = (hash, jpeg) => photoStore.write(hash, jpeg).then(() => new Promise(() => kill(undefined)));
    void restoreInto({ register, photos: { ...photoStore, write } }, bytes);
  });
  expect(await photoStore.count()).toBe(1);

  await (await launchMachine()).unlock(PIN);
  expect(await photoStore.count()).toBe(0);
});

describe('a register that cannot be opened is left untouched', () => {
  const CAUSES = {
    'a newer database': [
      'newer-database',
      // With other pragmas than ours, so that setting one would show in the file.
      (register) =>
        register.read(({ db }) =>
          db.exec('PRAGMA journal_mode = DELETE; PRAGMA page_size = 4096; VACUUM; PRAGMA user_version = 99'),
        ),
    ],
    'a damaged file': [
      'cannot-open',
      async (register) => {
        await register.close();
        writeFileSync(join(device.root, 'document/SQLite/register.db'), 'not a database'.repeat(100));
      },
    ],
    'a lost PIN hash': ['pin-lost', () => device.keychain.clear()],
    'lost flags and PIN, and no recovery code': ['cannot-open', () => recoveryStore.erase().then(restoreToNewIphone)],
  };

  test.each(Object.keys(CAUSES))('%s', async (cause) => {
    const [blocker, spoil] = CAUSES[cause];
    const register = registerOf(await launchIn('single'));
    await createSite(register, { name: 'Terminal' });
    await spoil(register);
    closeConnections();
    const before = storedData();

    const machine = await launchMachine();
    await machine.unlock(PIN);
    expect(machine.state).toMatchObject({ phase: 'blocked', blocker });
    expect(storedData()).toEqual(before);

    await machine.reset();
    expect([machine.state.phase, storedData()]).toEqual(['choosing', {}]);
  });
});

describe('the PIN', () => {
  test('is stored only as a salted PBKDF2 hash, in the keychain', async () => {
    const machine = await launchIn('single', { slowHash: devicePlatform.slowHash });
    const first = JSON.parse(device.keychain.get('pin'));
    const expected = require('node:crypto').pbkdf2Sync(PIN, Buffer.from(first.salt, 'hex'), 10_000, 32, 'sha256');
    expect(first.hash).toBe(expected.toString('hex'));
    expect(JSON.stringify(storedData())).not.toContain(PIN);
    expect(Object.values(storedData()).filter((value) => value.includes(first.hash))).toHaveLength(1);

    await machine.changePin(PIN, '7777');
    await machine.changePin('7777', PIN);
    expect(JSON.parse(device.keychain.get('pin')).hash).not.toBe(first.hash);
  });

  test('keeps the database closed at launch', async () => {
    await launchIn('single');
    const machine = await launchMachine();
    await expect(machine.unlock('000000')).rejects.toThrow('Wrong PIN. 4 more tries');
    expect([machine.state.phase, device.connections.size]).toEqual(['locked', 0]);
    await machine.unlock(PIN);
    expect(await listSites(registerOf(machine))).toEqual([]);
  });

  test('waits grow, survive restarts and a clock put back, and end with the right PIN', async () => {
    let now = 1_800_000_000_000;
    const relaunch = () => launchMachine({ clock: () => now });
    await launchIn('single');
    const waits = [];
    for (let tries = 0; tries < 13; tries++) {
      await expect((await relaunch()).unlock('000000')).rejects.toThrow('Wrong PIN');
      const machine = await relaunch();
      const wait = (await machine.nextPinTryAt()) - now;
      waits.push(wait / 1000);
      now += wait - 1;
      if (wait > 0) await expect(machine.unlock(PIN)).rejects.toThrow('Too many wrong tries');
      now += 1;
    }
    expect(waits).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);

    now -= 365 * 86_400_000;
    const machine = await relaunch();
    await expect(machine.unlock(PIN)).rejects.toThrow('Too many wrong tries');
    now += 3_600_000;
    await machine.unlock(PIN);
    await expect((await relaunch()).unlock('000000')).rejects.toThrow('4 more tries');
  });

  test('a try counts even if the app dies before the answer', async () => {
    await launchIn('single');
    const dying = await launchMachine({ slowHash: { rounds: 1, derive: () => Promise.reject(new Error('killed')) } });
    await expect(dying.unlock('000000')).rejects.toThrow('killed');
    await expect((await launchMachine()).unlock('000000')).rejects.toThrow('3 more tries');
  });

  test('changes only for the current PIN, and a failed change keeps the old one', async () => {
    const machine = await launchIn('single');
    await expect(machine.changePin('000000', '7777')).rejects.toThrow('Wrong PIN');
    await expect(machine.changePin(PIN, '12')).rejects.toThrow('4 to 12 digits');
    await expect(machine.changePin(PIN, PIN)).rejects.toThrow('That is the current PIN');
    await machine.changePin(PIN, '7777');
    const relaunched = await launchMachine();
    await expect(relaunched.unlock(PIN)).rejects.toThrow('Wrong PIN');
    await relaunched.unlock('7777');
    expect(relaunched.state.phase).toBe('open');
  });
});

describe('the recovery code', () => {
  async function setUpWithCode() {
    const machine = await launchMachine();
    await machine.choose('single');
    const code = machine.state.recoveryCode;
    await machine.finishSingleDevice(PIN, '');
    return { machine, code };
  }

  test('replaces a forgotten PIN during a wait, however it is typed, and is stored only as a hash', async () => {
    const { code } = await setUpWithCode();
    expect(JSON.stringify(storedData()).replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
    const relaunch = () => launchMachine({ clock: () => 1_800_000_000_000 });
    const machine = await relaunch();
    for (let tries = 0; tries < 5; tries++) await expect(machine.unlock('000000')).rejects.toThrow('Wrong PIN');
    await expect(machine.unlockWithCode('', '7777')).rejects.toThrow('not this register’s recovery code');
    expect([machine.state.phase, device.connections.size]).toEqual(['locked', 0]);

    await machine.unlockWithCode(code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o'), '7777');
    expect(machine.state.phase).toBe('open');
    await expect((await relaunch()).unlock(PIN)).rejects.toThrow('4 more tries');
  });

  test('is replaced only for the PIN, and the old one then stops working', async () => {
    const { machine, code } = await setUpWithCode();
    const next = machine.newRecoveryCode();
    await expect(machine.replaceRecoveryCode('000000', next)).rejects.toThrow('Wrong PIN');
    await machine.replaceRecoveryCode(PIN, next);
    machine.lock();
    await expect(machine.unlockWithCode(code, '7777')).rejects.toThrow('not this register’s');
    await machine.unlockWithCode(next, '7777');
    expect(machine.state).toMatchObject({ phase: 'open', covered: false });
  });
});
