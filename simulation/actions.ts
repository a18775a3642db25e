import { allRecords } from '@hei/register/testing';
import { Refusal, type Entity, type RecordOf } from '@hei/shared';
import type { Device } from './device';
import type { Person } from './topic.types';
import { TOPICS } from './topics';
import type { World } from './world.types';

class NothingToActOn extends Error {}

const ACTIONS = new Map(TOPICS.flatMap(({ actions = {} }) => Object.entries(actions)));
const WEIGHTS = Object.fromEntries([...ACTIONS].map(([name, [weight]]) => [name, weight]));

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

  const name = dice.weighted(WEIGHTS);
  try {
    await ACTIONS.get(name)?.[1]({ dice, ledger, register, photos, all, any });
    world.note(name, device.name);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof NothingToActOn)) throw error;
  }
  ledger.noteDeletions(await device.noteNewEntries(), records);
}
