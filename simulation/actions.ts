import * as commands from '@hei/register';
import { allRecords, equipmentInput } from '@hei/register/testing';
import { checklistFor, ENVIRONMENTS, GRADES, Refusal, SEVERITIES, ZONES } from '@hei/shared';
import type { Entity, InspectionInput, RecordOf } from '@hei/shared';
import type { Device } from './device';
import type { World } from './world.types';

const AGREED = { endCover: true };

class NothingToActOn extends Error {}

/** A person at one device, who sees only what it holds. */
interface Person extends Pick<World, 'dice' | 'ledger'>, Pick<Device, 'register' | 'photos'> {
  all<E extends Entity>(entity: E): RecordOf<E>[];
  any<E extends Entity>(entity: E, matches?: (record: RecordOf<E>) => boolean): RecordOf<E>;
}

// Few enough that devices often choose the same one.
const tagNo = ({ dice }: Person): string => `T-${dice.between(1, 6)}`;
const rfidUid = ({ dice }: Person): string => `E00400000000000${dice.between(1, 4)}`;

async function inspect(person: Person, equipmentId: string, failPercent: number): Promise<void> {
  const { register, dice } = person;
  const { equipment } = await commands.getEquipmentDetail(register, equipmentId);
  const grade = dice.chance(70) ? 'detailed' : dice.pick(GRADES);
  const checks = checklistFor(equipment, grade);
  const answers: InspectionInput['answers'] = Object.fromEntries(checks.map(({ id }) => [id, { answer: 'pass' }]));
  if (dice.chance(failPercent)) {
    const bytes = new TextEncoder().encode(dice.id());
    const photo = person.ledger.notePhoto(bytes);
    await person.photos.write(photo, bytes);
    const note = dice.pick(['Loose gland', 'NUL \0 here', 'Half a pair \ud83d']);
    answers[dice.pick(checks).id] = { answer: 'fail', severity: dice.pick(SEVERITIES), note, photo };
  }
  await commands.submitInspection(register, { id: dice.id(), equipmentId, grade, answers, fromScan: false });
}

const ACTIONS = {
  'add equipment': [3, (p) => commands.createEquipment(p.register, equipmentInput(p.any('area').id, tagNo(p)))],
  'edit equipment': [
    12,
    (p) => {
      const patch = p.dice.pick([
        { likelihood: p.dice.between(1, 5) },
        { description: p.dice.id() },
        { description: p.dice.id() },
        { rfidUid: rfidUid(p) },
        { tagNo: tagNo(p) },
        { areaId: p.any('area').id },
      ]);
      return commands.updateEquipment(p.register, p.any('equipment').id, patch, AGREED);
    },
  ],
  'delete equipment': [1, (p) => commands.deleteEquipment(p.register, p.any('equipment').id)],
  'add area': [
    1,
    (p) =>
      commands.createArea(p.register, { siteId: p.any('site').id, name: p.dice.id(), zone: 2, environment: 'benign' }),
  ],
  'edit area': [
    2,
    (p) => {
      const patch = p.dice.pick([{ zone: p.dice.pick(ZONES) }, { environment: p.dice.pick(ENVIRONMENTS) }]);
      return commands.updateArea(p.register, p.any('area').id, patch, AGREED);
    },
  ],
  'delete area': [1, (p) => commands.deleteArea(p.register, p.any('area').id)],
  'edit lot': [
    3,
    (p) => {
      const members = p.all('equipment').filter(({ lotId }) => lotId && p.dice.chance(85));
      const patch = p.dice.pick([
        { intervalMonths: p.dice.between(6, 36) },
        { samplePercent: p.dice.pick([20, 50, 100]) },
        { memberIds: members.map(({ id }) => id) },
      ]);
      return commands.updateLot(p.register, p.any('lot').id, patch, AGREED);
    },
  ],
  'generate sample': [4, (p) => commands.generateSample(p.register, p.any('lot').id)],
  'cancel cycle': [1, (p) => commands.cancelCycle(p.register, p.any('cycle', (cycle) => !cycle.cancelledAt).lotId)],
  'inspect a pick': [7, (p) => inspect(p, p.dice.pick(p.any('cycle').pickIds), 25)],
  inspect: [5, (p) => inspect(p, p.any('equipment').id, 50)],
  'void inspection': [1, (p) => commands.voidInspection(p.register, p.any('inspection').id, p.dice.id(), AGREED)],
  'close fault': [3, (p) => commands.closeFault(p.register, p.any('fault').id, p.dice.id())],
  'settle conflict': [
    3,
    (p) => {
      const settle = p.dice.pick([commands.keepCurrent, commands.restoreOther]);
      return settle(p.register, p.any('conflict', ({ status }) => status === 'open').id, AGREED);
    },
  ],
} satisfies Record<string, [weight: number, act: (person: Person) => Promise<unknown>]>;

const WEIGHTS = Object.fromEntries(Object.entries(ACTIONS).map(([name, [weight]]) => [name, weight]));

/** Does one thing at a device. What the register refuses is simply not done. */
export async function act(world: World, device: Device): Promise<void> {
  const { dice, ledger } = world;
  const { register, photos } = device;
  const records = await allRecords(register);
  const all = <E extends Entity>(entity: E): RecordOf<E>[] =>
    records.flatMap((record) =>
      record.entity === entity && !record.payload.deleted ? [record.payload as RecordOf<E>] : [],
    );
  const any: Person['any'] = (entity, matches = () => true) => {
    const choices = all(entity).filter(matches);
    if (choices.length === 0) throw new NothingToActOn();
    return dice.pick(choices);
  };

  const name = dice.weighted(WEIGHTS) as keyof typeof ACTIONS;
  try {
    await ACTIONS[name][1]({ dice, ledger, register, photos, all, any });
    world.note(name, device.name);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof NothingToActOn)) throw error;
  }
  await device.noteNewEntries();
}
