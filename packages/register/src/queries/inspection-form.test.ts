import { expect, it } from 'vitest';
import { getInspectionForm, saveDraft } from '..';
import { addPlant, openTestRegister } from '../testing';

it('opens a form with the answers that still wait to be saved behind a long job', async () => {
  const register = await openTestRegister();
  const [equipmentId] = (await addPlant(register, 1)).items;
  const form = { id: register.newId(), equipmentId, grade: 'close', fromScan: false, notes: '' };
  const answer = (given) => saveDraft(register, { ...form, answers: { 'case-sound': { answer: given } } });
  await answer('pass');

  let opened;
  await register.writeLong(async ({ db }) => {
    void answer('fail');
    opened = getInspectionForm(register.forScreens(), equipmentId);
    await db.query('SELECT 1');
  });

  expect((await opened).detail.draft.answers).toEqual({ 'case-sound': { answer: 'fail' } });
});
