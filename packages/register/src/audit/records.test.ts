import { formChecks, itemFacts, MAX_PHOTO_BYTES } from '@hei/shared';
import { describe, expect, it } from 'vitest';
import * as commands from '..';
import { rebuildCaches } from '../schedule/rebuild-caches';
import {
  addPlant,
  AGREED,
  backupOf,
  equipmentInput,
  inspect,
  listedDue,
  openTestRegister,
  passingForm,
  restoreInto,
  syncInTurn,
  twoDevices,
} from '../testing';
import { emptyDevice } from '../testing/test-backup';

const QUALIFICATION = {
  person: 'inspector',
  qualification: 'Ex01',
  highestGrade: 'close',
  validFrom: '2022-01-07',
  expiresOn: '2027-01-06',
} as const;
const PDF = new TextEncoder().encode('%PDF-1.7 certificate');
const FILE = { name: 'Issue 3.pdf', size: PDF.length, bytes: async () => PDF };

it('lists the inspections that no qualification covered, which a later renewal does not excuse', async () => {
  const register = await openTestRegister();
  const { items, siteId } = await addPlant(register, 5);
  await commands.addQualification(register, QUALIFICATION);
  await inspect(register, items[0]!, 'close');
  await inspect(register, items[1]!, 'detailed');
  register.setToday('2027-01-07');
  await inspect(register, items[2]!, 'close');
  await commands.voidInspection(register, await inspect(register, items[3]!, 'close'), 'Wrong item', AGREED);
  register.setToday('2027-01-08');
  await commands.addQualification(register, { ...QUALIFICATION, validFrom: '2027-01-08', expiresOn: '2032-01-07' });
  await commands.setAuthor(register, 'Contractor');
  await inspect(register, items[4]!, 'close');

  const scope = { siteId, from: '2027-01-01', to: '2027-01-31' };
  const { inspectors, lapses } = await commands.auditCompetence(register, scope);
  expect(lapses.map(({ tagNo, status }) => `${tagNo} ${status}`)).toEqual([
    'E01 out-of-scope',
    'E02 lapsed',
    'E04 none',
  ]);
  expect(inspectors).toMatchObject([
    { name: 'Contractor', inspections: 1, lapses: 1 },
    { inspections: 3, lapses: 2 },
  ]);
  expect((await commands.listInspectors(register)).map((one) => one.qualifications.length)).toEqual([0, 2]);
  expect((await commands.auditCompetence(register, { ...scope, siteId: 'other' })).lapses).toEqual([]);
});

describe('review', () => {
  it('puts first what needs a closer look, and moves no date', async () => {
    const register = await openTestRegister();
    const { items } = await addPlant(register, 6);
    const { asked } = formChecks((await commands.getInspectionForm(register, items[0]!)).inspected, 'close');
    async function submit(item: string, answers: object) {
      const form = await passingForm(register, item, 'close');
      await commands.submitInspection(register, { ...form, answers: { ...form.answers, ...answers } });
    }
    await inspect(register, items[0]!, 'close');
    await submit(
      items[1]!,
      Object.fromEntries(asked.filter(({ isCore }) => !isCore).map(({ id }) => [id, { answer: 'na' }])),
    );
    await inspect(register, items[2]!, 'close');
    await commands.correctNameplate(register, items[2]!, { model: 'B' }, { unitChange: 'correction' });
    await submit(items[3]!, {
      'case-sound': { answer: 'fail', severity: 'low', severityReason: 'Paint only', note: 'Scuffed' },
    });
    await inspect(register, items[4]!, 'close', 'medium');
    await commands.voidInspection(register, await inspect(register, items[5]!, 'close'), 'Wrong item', AGREED);

    const queue = await commands.listReviews(register, {});
    expect(queue.items.map(({ equipment, concerns }) => [equipment?.tagNo, ...concerns].join(' '))).toEqual([
      'E03 lowered failed',
      'E04 failed',
      'E02 nameplate',
      'E01 many-na',
      'E00',
    ]);
    await register.write((tx) => rebuildCaches(tx));
    expect(await commands.listReviews(register, {})).toEqual(queue);
    expect(await commands.listDecisions(register, { from: '2027-01-06', to: '2027-01-06' })).toMatchObject([
      { kind: 'severity', why: 'Paint only' },
      { kind: 'void', why: 'Wrong item' },
    ]);

    const due = await listedDue(register, items[0]!);
    expect(due?.status).toBe('later');
    await commands.reviewInspections(register, await commands.listReviewIds(register, {}), 'signed-off');
    expect((await commands.listReviews(register, { status: 'signed-off' })).total).toBe(5);
    expect(await listedDue(register, items[0]!)).toEqual(due);
  });

  it('keeps a send-back that a later sign-off never saw, until it is answered', async () => {
    const { a, b, item } = await twoDevices();
    const id = await inspect(b, item, 'close');
    await syncInTurn(b, a);
    await expect(commands.reviewInspections(a, [id], 'sent-back', ' ')).rejects.toThrow();
    await commands.reviewInspections(a, [id], 'sent-back', 'No photo');
    await commands.reviewInspections(b, [id], 'signed-off');
    await syncInTurn(a, b, a);
    expect(await commands.countReviews(b)).toMatchObject({ waiting: 0, sentBack: 1 });

    await commands.reviewInspections(b, [id], 'answered', 'Attached');
    await syncInTurn(b, a);
    expect(await commands.getReview(a, id)).toMatchObject({ status: 'waiting', concerns: ['answered'] });
    await commands.reviewInspections(a, [id], 'signed-off');
    expect((await commands.getReview(a, id))?.status).toBe('signed-off');
  });
});

describe('a certificate', () => {
  it('puts its conditions at the check, also for an item typed without its X', async () => {
    const register = await openTestRegister();
    const [item] = (await addPlant(register, 1, { certNo: 'IECEx SIR 10.0001; sira 10 atex 1234' })).items;
    const earlier = await passingForm(register, item!, 'visual');
    await commands.addCertificate(register, { number: 'Sira 10ATEX1234X', specialConditions: 'Damp cloth only.' });
    const { asked } = formChecks((await commands.getInspectionForm(register, item!)).inspected, 'visual');
    expect(asked.find(({ id }) => id === 'special-conditions')?.conditions).toBe('Sira 10ATEX1234X: Damp cloth only.');
    expect(itemFacts(await commands.getEquipmentDetail(register, item!), 'protection', 'maker')).toContainEqual({
      name: 'specialConditions',
      label: 'Special conditions',
      text: 'Sira 10ATEX1234X: Damp cloth only.',
    });
    await expect(commands.submitInspection(register, earlier)).rejects.toThrow('1 check still needs an answer');
    await expect(commands.addCertificate(register, { number: 'SIRA10ATEX1234 X' })).rejects.toThrow('already has');
  });

  it('is one record when two devices add it, and its file syncs and backs up', async () => {
    const { a, b } = await twoDevices();
    const owner = {
      entity: 'certificate',
      id: await commands.addCertificate(a, { number: 'Sira 10ATEX1234X' }),
    } as const;
    await commands.attachFile(a, a.photos, owner, FILE);
    await commands.addCertificate(b, { number: 'Sira 10ATEX1234X' });
    await syncInTurn(a, b, a);
    expect(await commands.listCertificates(b)).toHaveLength(1);
    const { hash } = (await commands.listAttachments(b, owner))[0]!;
    await b.fetchPhoto(hash);

    const restored = await emptyDevice();
    await restoreInto(restored, (await backupOf({ register: b, photos: b.photos })).bytes);
    expect(await commands.listAttachments(restored.register, owner)).toMatchObject([{ name: 'Issue 3.pdf' }]);
    expect([...restored.files.get(hash)!]).toEqual([...PDF]);
  });
});

it('keeps a logo and attachments through a merge of duplicates, a sync, and a restore on an empty device', async () => {
  const { a, b, item } = await twoDevices();
  const { site, area } = await commands.getEquipmentDetail(a, item);
  const logo = await commands.addLoosePhoto(a, a.photos, Uint8Array.of(0xff, 0xd8, 0xff, 1));
  await commands.updateSite(a, site!.id, { logo });
  await commands.attachFile(a, a.photos, { entity: 'equipment', id: item }, FILE);
  await commands.attachFile(a, a.photos, { entity: 'area', id: area!.id }, FILE);

  const { tagNo } = (await commands.getEquipmentDetail(b, item)).equipment;
  const siteId = await commands.createSite(b, { name: 'Twin' });
  const areaId = await commands.createArea(b, { ...area!, siteId });
  const twin = await commands.createEquipment(b, equipmentInput(areaId, tagNo));
  await syncInTurn(a, b);
  await commands.mergeDuplicates(b, 'site', siteId, [siteId, site!.id], AGREED);
  await syncInTurn(b, a);

  const restored = await emptyDevice();
  const { register, files } = restored;
  await restoreInto(restored, (await backupOf({ register: a, photos: a.photos })).bytes);
  expect(await commands.listSites(register)).toMatchObject([{ id: siteId, logo }]);
  const [file] = await commands.listAttachments(register, { entity: 'equipment', id: twin });
  expect(await commands.listAttachments(register, { entity: 'area', id: areaId })).toMatchObject([
    { hash: file!.hash },
  ]);
  expect([...files.keys()].sort()).toEqual([logo, file!.hash].sort());
  await b.fetchPhoto(logo);
  expect(await b.photos.read(logo)).toHaveLength(4);
});

it('refuses a repeated file, and a large one unread', async () => {
  const { register, photos } = await emptyDevice();
  const owner = { entity: 'area', id: (await addPlant(register, 0)).areaId } as const;
  const id = await commands.attachFile(register, photos, owner, FILE);
  await expect(commands.attachFile(register, photos, owner, FILE)).rejects.toThrow('already attached');
  const large = { ...FILE, size: MAX_PHOTO_BYTES + 1, bytes: () => Promise.reject(new Error('Read')) };
  await expect(commands.attachFile(register, photos, owner, large)).rejects.toThrow('larger than 10 MB');
  await commands.removeAttachment(register, id);
  expect(await commands.listAttachments(register, owner)).toEqual([]);
});
