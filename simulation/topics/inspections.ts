import * as commands from '@hei/register';
import { checklistFor, GRADES, SEVERITIES, type InspectionInput } from '@hei/shared';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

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

export const inspections: Topic = {
  actions: {
    'inspect a pick': [7, (p) => inspect(p, p.dice.pick(p.any('cycle').pickIds), 25)],
    inspect: [5, (p) => inspect(p, p.any('equipment').id, 50)],
    'void inspection': [1, (p) => commands.voidInspection(p.register, p.any('inspection').id, p.dice.id(), AGREED)],
  },
};
