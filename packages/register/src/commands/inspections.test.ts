import { checklistFor, formChecks, formProgress, passTheRest } from '@hei/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import * as api from '..';
import { addPlant, AGREED, inspect, openTestRegister, passingForm } from '../testing';

const PHOTOS = ['a', 'b'].map((digit) => digit.repeat(64));
let register, plant, item;

beforeEach(async () => {
  register = await openTestRegister();
  plant = await addPlant(register, 1);
  [item] = plant.items;
});

async function formWith(grade, answers = {}, rest = {}) {
  const form = await passingForm(register, item, grade);
  return { ...form, answers: { ...form.answers, ...answers }, ...rest };
}

async function submit(...filled) {
  const form = await formWith(...filled);
  await api.submitInspection(register, form);
  return api.getInspectionDetail(register, form.id);
}

const refusal = (problem) => ({ problems: [expect.objectContaining(problem)] });
const openFaults = async () => (await api.getEquipmentDetail(register, item)).openFaults;
const answerIn = ({ answers }, id) => answers.find(({ checkId }) => checkId === id);
const checksAt = async (grade) => formChecks((await api.getInspectionForm(register, item)).inspected, grade);

describe('answers', () => {
  it.each([
    ['core-check', 'case-sound', { answer: 'na' }],
    ['core-check', 'case-sound', { answer: 'pass', withTheRest: true }],
    ['severity-reason', 'case-sound', { answer: 'fail', severity: 'low', severityReason: ' ' }],
    ['invalid', 'dirt', { answer: 'pass', note: 'x'.repeat(4001) }],
    ['invalid', 'd-gap', { answer: 'pass', reading: 'wide' }],
  ])('are refused as %s, naming %s', async (code, id, answer) => {
    const words = checklistFor({ protection: ['d'] }, 'close')
      .find((check) => check.id === id)
      .text.slice(0, 20);
    await expect(submit('close', { [id]: answer })).rejects.toMatchObject(
      refusal({ code, field: `answers.${id}`, message: expect.stringContaining(words) }),
    );
  });

  it('from Pass the rest change no given one, leave core checks and open faults, and are recorded as such', async () => {
    await api.updateEquipment(register, item, { type: 'junction-box' });
    await submit('close', { corrosion: { answer: 'fail' } });
    const given = { dirt: { answer: 'fail' }, breathers: { answer: 'na' }, 'cable-type': { note: 'SWA' } };
    const { rest } = formProgress(await checksAt('detailed'), { answers: given }, await openFaults());
    const answers = passTheRest(rest, given);
    expect(answers).toMatchObject(given);
    expect(['terminals', 'corrosion', 'lamp'].filter((id) => id in answers)).toEqual([]);

    const saved = await submit('detailed', { ...answers, lamp: {} });
    expect(answerIn(saved, 'cable-type')).toMatchObject({ answer: 'pass', withTheRest: true, note: 'SWA' });
    expect(answerIn(saved, 'terminals').withTheRest).toBe(false);
    expect(answerIn(saved, 'lamp')).toMatchObject({ answer: 'na', notApplicable: expect.stringContaining('no lamp') });
  });

  it('keep the note and photos of a check that a lower grade hides', async () => {
    const saved = await submit('close', { terminals: { answer: 'pass', note: 'Warm', photos: PHOTOS } });
    expect(answerIn(saved, 'terminals')).toMatchObject({ note: 'Warm', photos: PHOTOS });
    expect(answerIn(saved, 'terminals').answer).toBeUndefined();
  });

  it('keep a Fail on a check that the item has since lost', async () => {
    await api.updateEquipment(register, item, { protection: ['e'] }, AGREED);
    const { inspection, faults } = await submit('close', { 'd-gap': { answer: 'fail' } });
    expect([inspection.result, faults.raised]).toMatchObject(['fail', [{ checkId: 'd-gap', severity: 'high' }]]);
  });

  it('show the unit’s previous reading, unless it was voided or the unit replaced', async () => {
    await submit('close', { 'd-gap': { answer: 'pass', reading: '0,15' } });
    const wrong = await submit('close', { 'd-gap': { answer: 'pass', reading: '>9' } });
    await api.voidInspection(register, wrong.inspection.id, 'Wrong item');
    await inspect(register, item, 'visual');
    expect((await api.getInspectionForm(register, item)).readings).toEqual({
      'd-gap': { value: '0,15', unit: 'mm', on: '2027-01-06' },
    });
    await api.replaceUnit(register, item, { protection: ['d'], epl: 'Gb' }, AGREED);
    expect((await api.getInspectionForm(register, item)).readings).toEqual({});
  });
});

it('cannot pass an unsuitable item until its nameplate is corrected, which leaves it to be assessed', async () => {
  await api.updateEquipment(register, item, { epl: 'Gc' }, AGREED);
  await api.setPerson(register, { id: 'one', name: 'Day shift', role: 'Inspector' });
  await expect(submit('close', { 'suits-zone': { answer: 'pass' } })).rejects.toMatchObject(
    refusal({ code: 'unsuitable' }),
  );
  const { faults } = await submit('close', { 'suits-zone': { answer: 'fail', severity: 'low' } });
  expect(faults.raised).toMatchObject([{ severity: 'high' }]);

  await api.correctNameplate(register, item, { epl: 'Gb' }, AGREED);
  expect((await submit('close')).inspection.result).toBe('pass');
  const found = await api.addFoundEquipment(register, {
    areaId: plant.areaId,
    tagNo: 'X',
    description: '',
    protection: [],
  });
  expect(await api.listEquipmentIds(register, { suitability: 'needs-assessment' })).toEqual([item, found]);
});

it('confirms an open fault with no twin, and closes it only when it is said to be repaired', async () => {
  await submit('close', { 'case-sound': { answer: 'fail' } });
  const again = await submit('close', { 'case-sound': { answer: 'fail' } });
  const [{ id }, ...twins] = await openFaults();
  expect([twins, again.faults]).toMatchObject([[], { raised: [], confirmed: [{ id }] }]);

  const passing = await formWith('close');
  expect(formProgress(await checksAt('close'), passing, await openFaults()).next.id).toBe('case-sound');
  await submit('close', {}, { repairs: { [id]: { isRepaired: false } } });
  await expect(submit('close', {}, { repairs: { [id]: { isRepaired: true } } })).rejects.toMatchObject(
    refusal({ code: 'repair-note' }),
  );
  expect(await openFaults()).toHaveLength(1);

  const { faults } = await submit('close', {}, { repairs: { [id]: { isRepaired: true, note: 'New lid' } } });
  expect([faults.closed, await openFaults()]).toMatchObject([[{ id }], []]);
});

it.each([
  ['reopens', false, undefined],
  ['ends as replaced once its unit has gone', true, 'replaced'],
])('a fault whose re-check is voided %s', async (_, isReplaced, ending) => {
  const [{ id }] = (await submit('close', { 'case-sound': { answer: 'fail' } })).faults.raised;
  const { inspection } = await submit('close', {}, { repairs: { [id]: { isRepaired: true, note: 'New lid' } } });
  if (isReplaced) await api.replaceUnit(register, item, { protection: ['d'], epl: 'Gb' }, AGREED);
  await api.voidInspection(register, inspection.id, 'Wrong item');
  expect((await api.getFault(register, id)).fault.ending?.kind).toBe(ending);
});

it('asks a site’s own check by site, concept, type and grade, and titles its fault', async () => {
  const check = {
    text: 'Shade fitted.',
    defect: 'Shade missing',
    grade: 'close',
    severity: 'low',
    concepts: ['d'],
    types: ['motor'],
    isCore: false,
  };
  const id = await api.createSiteCheck(register, { ...check, siteId: plant.siteId });
  await api.createSiteCheck(register, { ...check, siteId: await api.createSite(register, { name: 'Mill' }) });
  await api.createSiteCheck(register, { ...check, concepts: ['e'] });
  const askedAt = async (grade) =>
    (await checksAt(grade)).asked.filter(({ defect }) => defect).map((asked) => asked.id);
  expect([await askedAt('visual'), await askedAt('detailed')]).toEqual([[], [id]]);

  await expect(submit('close', { [id]: {} })).rejects.toMatchObject(refusal({ code: 'unanswered' }));
  expect((await submit('close', { [id]: { answer: 'fail' } })).faults.raised).toMatchObject([
    { title: 'Shade missing' },
  ]);
  await api.updateEquipment(register, item, { type: 'luminaire' });
  expect(await askedAt('close')).toEqual([]);
  await api.updateSiteCheck(register, id, { types: [] });
  expect(await askedAt('close')).toEqual([id]);
  await api.deleteSiteCheck(register, id);
  expect(await askedAt('close')).toEqual([]);
  await expect(api.deleteSiteCheck(register, 'case-sound')).rejects.toMatchObject(refusal({ code: 'gone' }));
});

describe('a draft', () => {
  it('is not left by the grade alone', async () => {
    await api.saveDraft(register, await formWith('visual', {}, { answers: {} }));
    expect(await api.listDrafts(register)).toEqual([]);
  });

  it('of format 1 with N/A on a core check asks that check again, and keeps its note and photo', async () => {
    const kept = { note: 'Behind lagging', photo: PHOTOS[0] };
    await api.saveDraft(register, await formWith('close', { 'case-sound': { ...kept, answer: 'na' } }));
    const { draft } = await api.getEquipmentDetail(register, item);
    expect(formProgress(await checksAt('close'), draft, []).next.id).toBe('case-sound');
    const saved = await submit('close', { 'case-sound': { ...draft.answers['case-sound'], answer: 'pass' } });
    expect(answerIn(saved, 'case-sound')).toMatchObject({ note: kept.note, photos: [kept.photo] });
  });

  it('waits for the person who began it, and is never the next person’s', async () => {
    const signIn = (id) => api.setPerson(register, { id, name: 'Inspector', role: 'Inspector' });
    const draftOf = async () => (await api.getEquipmentDetail(register, item)).draft;
    const form = await formWith('close');
    // As format 1 left it, with no owner.
    await api.saveDraft(register, form);
    await signIn('day');

    await signIn('night');
    await api.saveDraft(register, form);
    expect([await api.listDrafts(register), await draftOf()]).toEqual([[], undefined]);
    await expect(api.submitInspection(register, form)).rejects.toMatchObject(refusal({ code: 'others-draft' }));
    await submit('close');

    await signIn('day');
    expect(await draftOf()).toMatchObject(form);
  });
});
