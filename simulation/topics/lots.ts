import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { inspectionMoment, installationMoment, isAfter, type Inspection } from '@hei/shared';
import { AGREED } from '../agreed';
import { checkDueBy } from '../check-due';
import type { Ending, Topic } from '../topic.types';

async function checkFailedSample(ending: Ending, failed: Inspection, inspections: Inspection[]): Promise<void> {
  const { world, device, all } = ending;
  const cycle = all('cycle').find(({ id }) => id === failed.cycleId);
  const lot = all('lot').find(({ id }) => id === cycle?.lotId);
  assert.ok(cycle && lot, `The cycle of inspection ${failed.id} was lost.`);
  world.note('failed sample checked');
  const [state] = await device.disk.query<{ samplePercent: number }>('SELECT * FROM lot_state WHERE id = ?', [lot.id]);
  if (!lot.settledFailureIds.includes(failed.id))
    assert.equal(state?.samplePercent, 100, 'A failed lot is below 100%.');

  const failure = inspectionMoment(failed);
  for (const id of cycle.percent < 100 ? cycle.memberIds : [failed.equipmentId]) {
    const seenSince = inspections.some(
      (made) =>
        made.equipmentId === id && (isAfter(inspectionMoment(made), failure) || made.recallIds?.includes(failed.id)),
    );
    const isReplaced = all('installation').some(
      (unit) => unit.equipmentId === id && unit.kind === 'replacement' && isAfter(installationMoment(unit), failure),
    );
    if (!seenSince && !isReplaced) await checkDueBy(ending, failed.performedOn, id, 'a failed sample');
  }
}

export const lots: Topic = {
  actions: {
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
    'generate due samples': [1, (p) => commands.generateDueSamples(p.register)],
    'accept suggested lots': [
      2,
      async (p) => {
        const suggested = await commands.suggestLots(p.register, { splitBy: [], samplePercent: 20 });
        const inputs = suggested.lots.map(({ lot }) => lot);
        // With nothing suggested, the action is not counted as done.
        p.any('equipment', ({ id }) => inputs.some(({ memberIds }) => memberIds.includes(id)));
        await commands.acceptLots(p.register, inputs, AGREED);
      },
    ],
    'cancel cycle': [
      1,
      (p) => commands.cancelCycle(p.register, p.any('cycle', (cycle) => !cycle.cancelledAt).lotId, AGREED),
    ],
  },
  async check(ending) {
    const inspections = ending.all('inspection').filter(({ voided }) => !voided);
    for (const inspection of inspections) {
      if (inspection.result === 'fail' && inspection.cycleId) await checkFailedSample(ending, inspection, inspections);
    }
  },
};
