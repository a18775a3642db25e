import { randomUUID } from 'node:crypto';
import { checklistFor, type Day, type EquipmentInput, type Grade, type Severity } from '@hei/shared';
import { setAuthor } from '../commands/author';
import { submitInspection } from '../commands/inspections';
import { getEquipmentDetail } from '../queries/equipment-detail';
import { openRegister, type Register, type RegisterOptions } from '../register';
import { openNodeDatabase } from './node-database';

export interface TestRegister extends Register {
  /** Moves the clock to local noon, where it stands still. */
  setToday(day: Day): void;
}

export async function openTestRegister(options: Partial<RegisterOptions> = {}): Promise<TestRegister> {
  let time = 0;
  const setToday = (day: Day): void => {
    time = new Date(`${day}T12:00:00`).getTime();
  };
  setToday('2027-01-06');
  const register = await openRegister({
    clock: () => time,
    newId: randomUUID,
    keepsChangeLog: false,
    ...options,
    database: options.database ?? openNodeDatabase(),
  });
  await setAuthor(register, 'Inspector');
  return { ...register, setToday };
}

export function equipmentInput(areaId: string, tagNo: string, fields: Partial<EquipmentInput> = {}): EquipmentInput {
  return {
    areaId,
    tagNo,
    description: '',
    protection: ['d'],
    epl: 'Gb',
    likelihood: 3,
    consequence: 4,
    status: 'active',
    ...fields,
  };
}

/** Passes every check, or fails the first with the given severity. Gives the inspection's id. */
export async function inspect(register: Register, equipmentId: string, grade: Grade, fail?: Severity): Promise<string> {
  const { equipment } = await getEquipmentDetail(register, equipmentId);
  const answers = checklistFor(equipment, grade).map((check, index) => [
    check.id,
    fail && index === 0 ? { answer: 'fail', severity: fail } : { answer: 'pass' },
  ]);
  const id = register.newId();
  await submitInspection(register, { id, equipmentId, grade, answers: Object.fromEntries(answers), fromScan: false });
  return id;
}
