import {
  closeFault,
  createEquipment,
  deleteEquipment,
  generateSample,
  getEquipmentDetail,
  linkTag,
  saveDraft,
  submitInspection,
  updateEquipment,
  type SyncLoop,
} from '@hei/register';
import {
  addLot,
  addPlant,
  AGREED,
  equipmentInput,
  inspect,
  syncInTurn,
  type TestRegister,
} from '@hei/register/testing';
import { addMonths, checklistFor, localDay, type InspectionInput } from '@hei/shared';
import { SENT_PHOTO, UNSENT_PHOTO } from './folder';
import { addSupportingRecords } from './supporting-records';

export interface Device {
  register: TestRegister;
  syncer: SyncLoop;
}

type Answer = InspectionInput['answers'][string];

/** A Close inspection that passes every check after the first. */
async function formFor(register: TestRegister, equipmentId: string, first: Answer): Promise<InspectionInput> {
  const { equipment } = await getEquipmentDetail(register, equipmentId);
  const answers = checklistFor(equipment, 'close').map(({ id }, index) => [id, index ? { answer: 'pass' } : first]);
  return { id: register.newId(), equipmentId, grade: 'close', fromScan: false, answers: Object.fromEntries(answers) };
}

/** Makes every kind of record, and leaves `kept` with a conflict, a draft, and changes and a photo still to send. */
export async function actOutHistory(kept: Device, other: Device): Promise<void> {
  const { register } = kept;
  const enteredDetailedAt = addMonths(localDay(register.clock()), -24);
  const plant = await addPlant(register, 10, { enteredDetailedAt });
  const item = (number: number): string => plant.items[number] as string;

  await linkTag(register, item(0), 'E004015012345678');
  const cracked: Answer = { answer: 'fail', severity: 'high', note: 'Gland cracked – 3 mm', photo: SENT_PHOTO.hash };
  const failure = await formFor(register, item(0), cracked);
  await submitInspection(register, failure);
  await inspect(register, item(1), 'close', 'low');
  for (const { id } of (await getEquipmentDetail(register, item(1))).openFaults)
    await closeFault(register, id, 'Label replaced');
  await deleteEquipment(register, item(4), AGREED);
  const lotId = await addLot(register, { ...plant, items: plant.items.slice(5) });
  for (const pick of await generateSample(register, lotId)) await inspect(register, pick, 'close');
  const addItem = (tagNo: string): Promise<string> =>
    createEquipment(register, {
      ...equipmentInput(plant.areaId, tagNo),
      enteredDetailedAt: addMonths(enteredDetailedAt, -24),
    });
  const [lateId, replacedId] = [await addItem('E10'), await addItem('E11')];
  await addSupportingRecords(register, { siteId: plant.siteId, lateId, replacedId, inspectionId: failure.id });
  await syncInTurn(kept.syncer, other.syncer);

  await updateEquipment(register, item(1), { description: 'Junction box' });
  await updateEquipment(other.register, item(1), { description: 'Marshalling box' });
  await syncInTurn(kept.syncer, other.syncer, kept.syncer);

  await updateEquipment(other.register, item(3), { likelihood: 5 });
  await syncInTurn(other.syncer);

  await updateEquipment(register, item(0), { serial: 'SN-2041' });
  await submitInspection(register, await formFor(register, item(2), { answer: 'pass', photo: UNSENT_PHOTO.hash }));
  await saveDraft(register, await formFor(register, item(3), { answer: 'na', note: 'Behind the guard' }));
}
