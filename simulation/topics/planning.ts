import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { addDays, localDay, type Day } from '@hei/shared';
import type { Ending, Person, Topic } from '../topic.types';

const dayAhead = (p: Person): Day => addDays(localDay(p.register.now()), p.dice.between(0, 900));
const inspector = (p: Person): string => p.dice.pick(['Day shift', 'Night shift']);

async function checkPacks({ device: { register }, all, world }: Ending): Promise<void> {
  for (const { id, deleted, equipmentIds, countsFrom } of all('workPack')) {
    const pack = await commands.getWorkPack(register, id);
    assert.equal(pack === null, deleted, `Work pack ${id} is shown although deleted, or else is lost.`);
    if (!pack) continue;
    assert.equal(pack.waiting + pack.done + pack.covered + pack.outOfService, equipmentIds.length);
    for (const itemId of await commands.listEquipmentIds(register, { packId: id, packPart: 'done' })) {
      world.note('pack progress checked');
      const made = all('inspection').filter(({ equipmentId, voided }) => equipmentId === itemId && !voided);
      assert.ok(
        made.some(({ performedOn }) => performedOn >= countsFrom),
        `${itemId} is done in a pack with no inspection.`,
      );
    }
  }
}

async function checkDeferrals({ device: { register }, all, world }: Ending): Promise<void> {
  const running = all('deferral').filter(({ endedOn, until }) => !endedOn && until >= localDay(register.now()));
  for (const id of await commands.listEquipmentIds(register, { deferred: true })) {
    world.note('deferral checked');
    assert.ok(
      running.some(({ equipmentId }) => equipmentId === id),
      `${id} shows as deferred with no deferral.`,
    );
  }
}

export const planning: Topic = {
  actions: {
    'make work pack': [
      2,
      (p) => {
        const ids = p.all('equipment').flatMap(({ id }) => (p.dice.chance(60) ? id : []));
        return commands.createWorkPack(
          p.register,
          { name: p.dice.id(), finishBy: dayAhead(p), inspector: inspector(p) },
          ids,
        );
      },
    ],
    'edit work pack': [
      2,
      (p) => {
        const patch = p.dice.pick([{ name: p.dice.id() }, { finishBy: dayAhead(p) }, { inspector: inspector(p) }]);
        return commands.updateWorkPack(p.register, p.any('workPack').id, patch);
      },
    ],
    'delete work pack': [1, (p) => commands.deleteWorkPack(p.register, p.any('workPack').id)],
    defer: [
      2,
      (p) => {
        const deferral = { reason: 'Cannot isolate', precautions: 'Weekly gas tests', until: dayAhead(p) };
        return commands.deferInspections(p.register, [p.any('equipment').id], deferral);
      },
    ],
    'end deferral': [1, (p) => commands.endDeferral(p.register, p.any('deferral').id)],
  },
  async check(ending) {
    await checkPacks(ending);
    await checkDeferrals(ending);
  },
};
