import * as commands from '@hei/register';
import { passingForm } from '@hei/register/testing';
import { GRADES, SEVERITIES } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

async function inspect(person: Person, equipmentId: string, failPercent: number): Promise<void> {
  const { register, dice } = person;
  const grade = dice.chance(70) ? 'detailed' : dice.pick(GRADES);
  const { answers } = await passingForm(register, equipmentId, grade);
  if (dice.chance(failPercent)) {
    const bytes = new TextEncoder().encode(dice.id());
    const photo = person.ledger.notePhoto(bytes);
    await person.photos.write(photo, bytes);
    const note = dice.pick(['Loose gland', 'NUL \0 here', 'Half a pair \ud83d']);
    const failure = { severity: dice.pick(SEVERITIES), severityReason: 'Slight', note, photos: [photo] };
    answers[dice.pick(Object.keys(answers))] = { answer: 'fail', ...failure };
  }
  const { openFaults } = await commands.getEquipmentDetail(register, equipmentId);
  const repairs = Object.fromEntries(openFaults.map(({ id }) => [id, { isRepaired: dice.chance(50), note: 'Remade' }]));
  await commands.submitInspection(register, { id: dice.id(), equipmentId, grade, answers, repairs, fromScan: false });
}

export const inspections: Topic = {
  actions: {
    'inspect a pick': [7, (p) => inspect(p, p.dice.pick(p.any('cycle').pickIds), 25)],
    inspect: [5, (p) => inspect(p, p.any('equipment').id, 50)],
    'could not inspect': [
      1,
      (p) => commands.recordNoAccess(p.register, { equipmentId: p.any('equipment').id, reason: 'no-access' }),
    ],
    'replace unit': [
      1,
      (p) =>
        commands.replaceUnit(
          p.register,
          p.any('equipment').id,
          { protection: ['d'], epl: 'Gb', serial: p.dice.id() },
          AGREED,
        ),
    ],
    'correct nameplate': [
      1,
      (p) =>
        commands.correctNameplate(
          p.register,
          p.any('equipment').id,
          { epl: p.dice.pick(['Gb', 'Gc'] as const) },
          AGREED,
        ),
    ],
    'add site check': [
      1,
      (p) =>
        commands.createSiteCheck(p.register, {
          siteId: p.any('site').id,
          text: p.dice.id(),
          defect: 'Shade missing',
          grade: p.dice.pick(GRADES),
          severity: 'high',
          concepts: [],
          types: [],
          isCore: true,
        }),
    ],
    'void inspection': [1, (p) => commands.voidInspection(p.register, p.any('inspection').id, p.dice.id(), AGREED)],
  },
};
