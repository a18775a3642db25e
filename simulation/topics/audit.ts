import assert from 'node:assert/strict';
import * as commands from '@hei/register';
import { GRADES } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

function attach(p: Person): Promise<string> {
  const entity = p.dice.pick(['equipment', 'area', 'certificate'] as const);
  const bytes = new TextEncoder().encode(`%PDF-${p.dice.id()}`);
  p.ledger.notePhoto(bytes);
  const file = { name: 'Drawing.pdf', size: bytes.length, bytes: () => Promise.resolve(bytes) };
  return commands.attachFile(p.register, p.photos, { entity, id: p.any(entity).id }, file);
}

/** Every device takes the oldest inspection, so that their reviews cross. */
function review(p: Person): Promise<void> {
  const oldest = p
    .all('inspection')
    .filter(({ past, voided }) => !past && !voided)
    .reduce((a, b) => (a.createdAt < b.createdAt ? a : b), p.any('inspection'));
  const outcome = p.dice.pick(['signed-off', 'sent-back', 'answered'] as const);
  return commands.reviewInspections(p.register, [oldest.id], outcome, p.dice.id());
}

export const audit: Topic = {
  actions: {
    'add qualification': [
      1,
      ({ register, dice }) =>
        commands.addQualification(register, {
          person: dice.id(),
          qualification: 'Ex01',
          highestGrade: dice.pick(GRADES),
          validFrom: '2024-01-01',
          expiresOn: '2029-01-01',
        }),
    ],
    'change qualification': [
      1,
      (p) => {
        const { id } = p.any('qualification');
        return p.dice.chance(30)
          ? commands.deleteQualification(p.register, id)
          : commands.updateQualification(p.register, id, { scope: p.dice.id() });
      },
    ],
    'add certificate': [
      1,
      ({ register, dice }) =>
        commands.addCertificate(register, {
          number: `Sira 10ATEX100${dice.pick([1, 2])}X`,
          specialConditions: dice.id(),
        }),
    ],
    'change certificate': [
      1,
      (p) => {
        const { id } = p.any('certificate');
        return p.dice.chance(30)
          ? commands.deleteCertificate(p.register, id)
          : commands.updateCertificate(p.register, id, { specialConditions: p.dice.id() });
      },
    ],
    'attach file': [1, attach],
    'remove attachment': [1, (p) => commands.removeAttachment(p.register, p.any('attachment').id)],
    'review inspection': [3, review],
    'bring item back': [
      1,
      async ({ register }) => {
        const [deletion] = (await commands.listActivity(register, { kind: 'deleted' })).items;
        const item = deletion?.path.find(({ entity }) => entity === 'equipment');
        if (item) await commands.bringBackEquipment(register, item.payload.id, AGREED);
      },
    ],
  },
  async check(ending) {
    const steps = ending.all('review');
    for (const { id, inspectionId, outcome } of steps) {
      if (outcome !== 'sent-back' || steps.some(({ after }) => after.includes(id))) continue;
      const state = await commands.getReview(ending.device.register, inspectionId);
      if (!state) continue;
      ending.world.note('unanswered send-back checked');
      assert.equal(state.status, 'sent-back', `Inspection ${inspectionId} left Sent back unseen.`);
    }
  },
};
