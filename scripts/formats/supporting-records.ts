import * as commands from '@hei/register';
import { AGREED } from '@hei/register/testing';
import { addMonths, customFieldId, localDay } from '@hei/shared';
import { devicePhotos, SENT_PHOTO } from './folder';

interface Subjects {
  siteId: string;
  /** An item that is overdue. */
  lateId: string;
  replacedId: string;
  inspectionId: string;
}

/** One record of each type that inspecting and sampling do not make by themselves. */
export async function addSupportingRecords(register: commands.Register, subjects: Subjects): Promise<void> {
  const { siteId, lateId, replacedId, inspectionId } = subjects;
  const today = localDay(register.now());
  const later = addMonths(today, 3);

  await commands.createCustomField(register, { name: 'Loop sheet', kind: 'text' });
  await commands.updateEquipment(register, lateId, { [customFieldId('Loop sheet')]: 'LS-104' });
  await commands.recordNoAccess(register, { equipmentId: lateId, reason: 'no-access' });
  await commands.deferInspections(register, [lateId], {
    reason: 'No scaffold',
    precautions: 'Gas tests',
    until: later,
  });
  await commands.createWorkPack(register, { name: 'Shutdown', finishBy: later, inspector: 'Day shift' }, [lateId]);
  await commands.replaceUnit(register, replacedId, { protection: ['d'], epl: 'Gb', serial: 'SN-7730' }, AGREED);
  await commands.reviewInspections(register, [inspectionId], 'signed-off');
  await commands.addCertificate(register, { number: 'IECEx SMP 17.0078X', specialConditions: 'Class 8.8 bolts only.' });
  await commands.addQualification(register, {
    person: 'Day shift',
    qualification: 'Ex inspection course',
    highestGrade: 'detailed',
    validFrom: today,
    expiresOn: later,
  });
  await commands.createSiteCheck(register, {
    siteId,
    text: 'The purge alarm reaches the control room',
    defect: 'Purge alarm not received',
    grade: 'detailed',
    severity: 'medium',
    concepts: ['p'],
    types: [],
    isCore: false,
  });
  const { bytes } = SENT_PHOTO;
  const file = { name: 'Gland.jpg', size: bytes.length, bytes: () => Promise.resolve(bytes) };
  await commands.attachFile(register, devicePhotos(), { entity: 'equipment', id: lateId }, file);
}
