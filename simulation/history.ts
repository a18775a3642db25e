import { approveChanges, createArea, createLot } from '@hei/register';
import { addPlant } from '@hei/register/testing';
import { t } from '@hei/shared';
import type { InstalledClock } from '@sinonjs/fake-timers';
import { act } from './actions';
import { AGREED } from './agreed';
import { checkOutcome } from './checks';
import { Device } from './device';
import { createDice } from './dice';
import { leaveFormat1Work } from './format-1';
import { CREW, type Host } from './host';
import { Ledger } from './ledger';
import type { World } from './world.types';

const DAY = 86_400_000;
const FIRST_DAY = Date.parse('2027-01-06T08:00:00Z');
const CLOCK_ERRORS = [0, 0, 0, 90_000, -90_000, 365 * DAY, -365 * DAY];
const PAUSES = [0, 1, 1000, 60_000, 60_000, 60_000, 3_600_000];
/** Failures that the next attempt mends: also a second restore while healing, or a second 401 after a refresh. */
const PASSING_FAILURES: string[] = [t('access.databaseDown'), t('changes.restored'), t('access.signedOut')];

async function syncOrSignIn(world: World, device: Device): Promise<void> {
  if (device.syncing) return;
  world.note('sync', device.name);
  const { problem } = await device.sync();
  if (problem?.kind === 'failed' && !PASSING_FAILURES.includes(problem.message)) throw new Error(problem.message);
  if (problem?.kind !== 'signed-out') return;
  world.note('signed out', device.name);
  if (world.calm || (!device.connection.offline && world.dice.chance(70))) await device.signIn();
}

async function restoreServer(world: World): Promise<void> {
  world.note('server restore');
  await world.host.restore();
  world.ledger.noteRestore();
}

async function backUpServer({ host, ledger }: World): Promise<void> {
  await host.backUp();
  ledger.noteBackup();
}

async function changeRole({ host, ledger, dice }: World, { account }: Device): Promise<void> {
  ledger.hasRoleChanged = true;
  await host.setRole(account, dice.weighted({ Inspector: 3, Viewer: 1, Engineer: 2 }));
}

async function step(world: World): Promise<void> {
  const { dice, host } = world;
  const device = dice.pick(world.devices);
  world.wait(dice.pick(PAUSES));
  const event = dice.weighted({
    act: 110,
    sync: 50,
    'signal lost or found': 10,
    'device killed mid-sync': 6,
    'clock changed': 3,
    'role changed': 3,
    'days pass': 3,
    'late request arrives': 5,
    'server restart': 1,
    'server backup': 3,
    restore: 3,
  });
  if (event === 'act') return act(world, device);
  if (event === 'sync') return syncOrSignIn(world, device);
  if (event === 'restore') return restoreServer(world);
  if (event === 'late request arrives' && world.delayed.length === 0) return;

  world.note(event, device.name);
  if (event === 'signal lost or found') device.connection.offline = !device.connection.offline;
  if (event === 'device killed mid-sync') await device.syncAndDie(dice.between(3, 50));
  if (event === 'clock changed') device.clockError = dice.pick(CLOCK_ERRORS);
  if (event === 'role changed') await changeRole(world, device);
  if (event === 'days pass') world.wait(dice.between(1, 45) * DAY);
  if (event === 'late request arrives') await world.delayed.shift()?.();
  if (event === 'server restart') await host.restart();
  if (event === 'server backup') await backUpServer(world);
}

/** While a reply is on its way, people go on working, on the syncing device too, and other devices sync. */
async function meanwhile(world: World): Promise<void> {
  const syncing = world.devices.filter((device) => device.syncing);
  const device = world.dice.pick(world.dice.chance(50) ? syncing : world.devices);
  if (device.doomed) return;
  if (device.syncing || world.dice.chance(50)) await act(world, device);
  else if (world.dice.chance(90)) await syncOrSignIn(world, device);
  else await restoreServer(world);
}

async function addDevice(world: World): Promise<Device> {
  const device = new Device(world, `Device ${world.devices.length + 1}`, world.dice.pick(CREW));
  device.clockError = world.dice.pick(CLOCK_ERRORS);
  world.devices.push(device);
  await device.launch();
  await device.signIn();
  return device;
}

async function setUp(world: World): Promise<void> {
  const first = await addDevice(world);
  const { siteId, items } = await addPlant(first.register, 6);
  await createArea(first.register, { siteId, name: 'Jetty', zone: 2, environment: 'harsh' });
  const lot = { siteId, name: 'Lot', memberIds: items.slice(1), samplePercent: 40, intervalMonths: 12 };
  await createLot(first.register, lot, AGREED);
  await first.noteNewEntries();
  for (let count = world.dice.between(3, 5); count > 1; count--) await addDevice(world);
  await backUpServer(world);
  for (const device of world.devices) if (world.dice.chance(85)) await device.sync();
}

/** Makes a device that worked offline on the first release, and keeps it out of the history until it is upgraded. */
async function prepareOldDevice(world: World): Promise<Device> {
  const device = await addDevice(world);
  for (const each of [world.devices[0] as Device, device]) await each.sync();
  await leaveFormat1Work(world, device);
  world.devices.pop();
  return device;
}

/**
 * Everyone is back in range as an Engineer, approves whatever was rejected, and syncs twice: once to send, and once to
 * hear the others. In between, a new device joins, and every accepted entry arrives once more.
 */
async function settle(world: World): Promise<void> {
  world.calm = true;
  if (world.ledger.hasRoleChanged) for (const account of CREW) await world.host.setRole(account, 'Engineer');
  for (const device of world.devices) {
    if (world.ledger.hasRoleChanged) await approveChanges(device.register);
    if ((await device.sync()).problem?.kind !== 'signed-out') continue;
    await device.signIn();
    await device.sync();
  }
  const newcomer = await addDevice(world);
  await newcomer.push([...world.ledger.accepted.values()]);
  for (const device of world.devices) await device.sync();
}

/** Acts out the history of one seed, and throws if anything was lost or differs between the devices. */
export async function runHistory(host: Host, clock: InstalledClock, seed: number, note: World['note']): Promise<void> {
  await host.reset();
  clock.setSystemTime(FIRST_DAY);
  const world: World = {
    host,
    note,
    dice: createDice(seed),
    ledger: new Ledger(),
    devices: [],
    delayed: [],
    calm: true,
    wait: (ms) => void clock.tick(ms),
    meanwhile: () => meanwhile(world),
  };
  try {
    await setUp(world);
    const oldDevice = world.dice.chance(30) ? await prepareOldDevice(world) : undefined;
    world.calm = false;
    const steps = world.dice.between(40, 100);
    const upgradeStep = world.dice.between(1, steps);
    for (let count = 1; count <= steps; count++) {
      if (oldDevice && count === upgradeStep) {
        world.note('device arrives with format 1 work', oldDevice.name);
        world.devices.push(oldDevice);
      }
      await step(world);
    }
    await settle(world);
    await checkOutcome(world);
  } finally {
    for (const device of world.devices) await device.disk.close();
  }
}
