import { randomUUID } from 'node:crypto';
import { addingEntry, createMemoryBackend, editingEntry, equipmentInput } from '@hei/register/testing';
import { createSyncApi, ENTITIES, LEAST_ROLE, provisionBackend, ROLES, sha256Hex, whoCan } from '@hei/shared';
import { revisionId, trackFault } from '@hei/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ACCOUNTS, signIn, skipPostgres, startIdentityProvider, startPostgres, startTestServer } from '../testing';
import { TENANT_ID } from '../testing';

const [AT, ON, LATER] = ['2020-01-01T00:00:00.000Z', '2020-01-01', '2020-06-01T00:00:00.000Z'];
const SITE = { name: 'Terminal' };
const ITEM = { ...equipmentInput('area', 'M-1'), createdOn: ON, enteredDetailedAt: '2019-01-01' };
const FOUND = { ...ITEM, enteredDetailedAt: undefined, likelihood: 5, consequence: 5, toAssess: 'added-in-field' };
const LOT = {
  siteId: 'site',
  name: 'Lamps',
  chosenPercent: 50,
  intervalMonths: 12,
  settledFailureIds: [],
  inheritedHold: false,
};
const AREA = { siteId: 'site', name: 'Yard', zone: 1, environment: 'benign' };
const CYCLE = {
  lotId: 'lot',
  round: 1,
  openedAt: AT,
  openedOn: ON,
  percent: 20,
  memberIds: [],
  pickIds: [],
  zone: 1,
  environment: 'benign',
  protection: ['d'],
};
const FAULT = { equipmentId: 'item', description: '', severity: 'high', status: 'open', raisedAt: AT, raisedOn: ON };
const SITE_CHECK = {
  text: 'Guard fitted',
  defect: 'No guard',
  grade: 'close',
  severity: 'low',
  concepts: [],
  types: [],
  isCore: false,
};
const PACK = { name: 'March', finishBy: ON, inspector: 'Sam', countsFrom: ON, orderAt: AT, equipmentIds: ['item'] };
const DEFERRAL = {
  equipmentId: 'item',
  reason: 'Running',
  precautions: 'Gas tests',
  until: ON,
  deferredOn: ON,
  orderAt: AT,
  dueOn: ON,
  dueGrade: 'close',
};
const VERDICT = { status: 'suitable', reference: 'Report 1', by: 'Engineer', at: AT, basis: 'basis' };
const VOIDED = { at: AT, by: 'Engineer', reason: 'Wrong item' };
const CONFLICT = { entity: 'site', entityId: 'site', loser: addingEntry('site', SITE).payload, status: 'open' };
const inspectionBy = (inspector) => ({
  equipmentId: 'item',
  grade: 'close',
  dueGrade: 'close',
  inspector,
  result: 'pass',
  performedAt: AT,
  performedOn: ON,
  fromScan: false,
  answers: [],
  remarks: [],
});
const eventOf = (kind, equipmentId = 'item') => ({ kind, on: ON, faultId: 'fault', equipmentId, after: [] });
const installationOf = (equipmentId, kind = 'replacement') => ({ equipmentId, kind, installedOn: ON, orderAt: AT });

const adds = (entity, fields) => ({ entity, fields });
const edits = (entity, stored, fields, carries) => ({ entity, stored, fields, carries });
const item = (fields, carries) => edits('equipment', ITEM, fields, carries);
const events = (...kinds) => kinds.map((kind) => adds('faultEvent', eventOf(kind)));

// Written out from the product's rules, and not read from the table that is under test.
const INSPECTOR_MAY = {
  inspect: [
    adds('inspection', inspectionBy),
    adds('checklist', { checks: [] }),
    adds('review', { inspectionId: 'inspection', outcome: 'answered', after: [] }),
    adds('missedVisit', { equipmentId: 'item', reason: 'no-access', on: ON, orderAt: AT }),
  ],
  'raise-fault': [adds('fault', FAULT), ...events('commented', 'confirmed', 'upgraded', 'reopened')],
  'repair-fault': [
    edits('fault', { ...FAULT, severity: 'low' }, { status: 'closed' }),
    ...events('made-safe', 'repaired', 'closed'),
  ],
  'recheck-fault': events('recheck-passed', 'recheck-failed'),
  'link-tag': [item({ rfidUid: 'E004010000000001' })],
  'replace-unit': [
    item({ serial: 'New', epl: 'Ga' }, (id) => [
      addingEntry('installation', installationOf(id)),
      addingEntry('faultEvent', eventOf('replaced', id)),
    ]),
  ],
  'correct-nameplate': [item({ serial: 'S-2' }), item({ epl: 'Ga', toAssess: 'nameplate-corrected' })],
  'add-found-equipment': [
    adds('equipment', FOUND),
    edits('equipment', { ...FOUND, deleted: true, likelihood: 1 }, { deleted: false, likelihood: 5 }),
  ],
  'attach-file': [
    adds('attachment', { equipmentId: 'item', name: 'Plan.pdf', format: 'pdf', hash: '0'.repeat(64), size: 1 }),
    item({ photo: '0'.repeat(64) }),
  ],
};
const ENGINEER_MAY = {
  'edit-equipment': [
    ...[{ tagNo: 'M-2' }, { areaId: 'other' }, { installedAt: ON }, { type: 'motor' }, { unheardOf: 1 }].map((fields) =>
      item(fields),
    ),
    edits('equipment', { ...ITEM, movable: 'opened-often' }, { movable: 'yes' }),
    adds('equipment', { ...FOUND, toAssess: undefined }),
    adds('installation', installationOf('item', 'reinstallation')),
  ],
  'set-risk': [
    item({ likelihood: 1 }),
    adds('equipment', { ...FOUND, consequence: 4 }),
    edits('equipment', { ...FOUND, deleted: true, likelihood: 1 }, { deleted: false, serial: 'S-2' }),
  ],
  'edit-places': [adds('site', SITE), edits('area', AREA, { zone: 2 })],
  'manage-lots': [adds('lot', LOT), edits('cycle', CYCLE, { cancelledAt: AT }), item({ lotId: 'lot' })],
  'plan-work': [adds('workPack', PACK), edits('workPack', PACK, { inspector: 'Kim' })],
  'review-inspection': [adds('review', { inspectionId: 'inspection', outcome: 'signed-off', after: [] })],
  'record-competence': [
    adds('qualification', {
      person: 'Ana',
      qualification: 'Ex01',
      highestGrade: 'close',
      validFrom: '2025-01-01',
      expiresOn: '2030-01-01',
    }),
  ],
  'edit-certificates': [
    adds('certificate', { number: '1X' }),
    edits('certificate', { number: '1X' }, { specialConditions: 'None' }),
  ],
  'defer-inspection': [adds('deferral', DEFERRAL), edits('deferral', DEFERRAL, { endedOn: ON })],
  import: [item({ importedDueOn: ON })],
  'enter-past-inspection': [
    adds('inspection', (name) => ({ ...inspectionBy(name), past: { source: 'typed' } })),
    adds('inspection', inspectionBy('A contractor')),
    item({ enteredDetailedAt: '2018-01-01' }),
  ],
  'give-verdict': [
    item({ verdict: VERDICT }),
    item({ epl: 'Ga' }),
    item({ certNo: '1' }),
    edits('equipment', FOUND, { toAssess: undefined }),
  ],
  'replace-without-nameplate': [adds('installation', installationOf('item')), ...events('replaced')],
  'remove-equipment': [item({ status: 'removed' }), ...events('set-aside', 'retired')],
  delete: [
    edits('site', SITE, { deleted: true }),
    item({ deleted: true }),
    edits('equipment', { ...ITEM, deleted: true }, { deleted: false }),
  ],
  'void-inspection': [edits('inspection', inspectionBy('Someone'), { voided: VOIDED })],
  'assign-fault': events('assigned', 'work-order'),
  'lower-severity': events('downgraded'),
  'extend-deadline': events('extended'),
  'withdraw-fault': events('withdrawn'),
  'settle-conflict': [
    edits('conflict', CONFLICT, { status: 'kept' }),
    item({ mergedFrom: ['twin'] }),
    adds('equipment', { ...FOUND, mergedFrom: ['twin'] }),
  ],
  'customise-register': [
    adds('customField', () => ({ id: `custom:${randomUUID()}`, name: 'Owner', kind: 'text' })),
    adds('siteCheck', () => ({ ...SITE_CHECK, id: `site-${randomUUID()}` })),
  ],
};
const CASES = { ...INSPECTOR_MAY, ...ENGINEER_MAY };

it('has a case for every record type, and for every action that an entry can amount to', () => {
  // The tests of the people routes and of other people's work try these.
  const others = ['set-up-backend', 'manage-people', 'approve-work', 'restore-backup'];
  expect(new Set([...Object.keys(CASES), ...others])).toEqual(new Set(Object.keys(LEAST_ROLE)));
  expect(new Set(Object.values(CASES).flatMap((cases) => cases.map(({ entity }) => entity)))).toEqual(
    new Set(ENTITIES.filter((entity) => entity !== 'revision')),
  );
});

function adding(entity, fields) {
  const entry = addingEntry(entity, fields);
  return { ...entry, entityId: entry.payload.id, op: fields.deleted ? 'delete' : 'upsert' };
}

function shortened({ entity, entityId, op, carried }, fields) {
  const payload = Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, value ?? null]));
  return { entity, entityId, op, payload, createdAt: LATER, carried };
}

const personOf = (role) => {
  const { oid, name } = ACCOUNTS[role.toLowerCase()];
  return { id: `${TENANT_ID}:${oid}`, name, role };
};
const revisionOf = ({ entity, entityId, id }, ...changes) =>
  addingEntry('revision', { version: id, entity, entityId, changes });

for (const engine of ['the stand-in', 'PGlite', 'PostgreSQL']) {
  describe.skipIf(engine === 'PostgreSQL' && skipPostgres)(`roles, on ${engine}`, () => {
    const closers = [];
    const as = {};

    beforeAll(async () => {
      if (engine === 'the stand-in') {
        const standIn = createMemoryBackend(Date.now);
        for (const role of ROLES) as[role] = standIn.as(personOf(role));
        return;
      }
      const provider = await startIdentityProvider();
      const postgres = engine === 'PostgreSQL' ? await startPostgres() : undefined;
      const server = await startTestServer({ ...provider.env, DATABASE_URL: (await postgres?.createDatabase()) ?? '' });
      closers.push(server.close, provider.close, async () => postgres?.close());
      await server.context.database.connect();
      await provisionBackend(await signIn(server.url));
      for (const role of ROLES) as[role] = createSyncApi(await signIn(server.url, role.toLowerCase()));
    });
    afterAll(async () => {
      for (const close of closers) await close();
    });

    const push = (role, ...entries) => as[role].push({}, JSON.stringify(entries));
    const outcomes = async (role, ...entries) =>
      (await push(role, ...entries)).results.map(({ status, reason }) => reason ?? status);
    const pulled = async (since) => (await as.Viewer.pull({ since })).records.map(({ payload }) => payload);
    const refusal = (action) => expect.stringContaining(whoCan(action));
    async function stored(entity, fields) {
      const entry = adding(entity, fields);
      expect(await outcomes('Admin', entry)).toEqual(['applied']);
      return entry;
    }

    const pairs = ROLES.flatMap((role) => ['full', 'short'].map((form) => [role, form]));
    it.each(pairs)('judges every action of the %s, in the %s form, entry by entry', async (role, form) => {
      const { name } = personOf(role);
      const tries = Object.entries(CASES).flatMap(([action, cases]) =>
        cases.map(({ entity, stored, fields: given, carries }, index) => {
          const fields = typeof given === 'function' ? given(name) : given;
          const base = stored && adding(entity, stored);
          const entry = base ? editingEntry(base, fields) : adding(entity, { ...fields, createdBy: name });
          entry.carried = carries?.(entry.entityId) ?? [];
          const isAllowed = role !== 'Viewer' && (role !== 'Inspector' || action in INSPECTOR_MAY);
          const reason = role === 'Viewer' ? expect.stringContaining('Your role is Viewer') : refusal(action);
          const sent = form === 'full' ? entry : shortened(entry, fields);
          return { label: `${action} ${index}`, base, sent, expected: isAllowed ? 'applied' : reason };
        }),
      );
      const { cursor } = await push('Admin', ...tries.flatMap(({ base }) => base ?? []));
      const got = await outcomes(role, ...tries.map(({ sent }) => sent));
      expect(tries.map(({ label }, index) => [label, got[index]])).toEqual(
        tries.map(({ label, expected }) => [label, expected]),
      );

      const changed = new Set((await pulled(cursor)).map(({ id }) => id));
      expect(tries.filter(({ sent }) => changed.has(sent.entityId))).toEqual(
        tries.filter(({ expected }) => expected === 'applied'),
      );
    });

    it('goes by what an entry changes, whatever its revision, op or lineage claims', async () => {
      const base = await stored('equipment', ITEM);
      const hidden = editingEntry(base, { serial: 'S-2', likelihood: 1 });
      hidden.carried = [revisionOf(hidden, { field: 'serial', to: 'S-2' })];
      const smuggled = addingEntry('fault', FAULT, [editingEntry(base, { deleted: true })]);
      const resent = {
        ...editingEntry(base, { likelihood: 1, updatedBy: personOf('Engineer').name }),
        baseVersion: null,
      };
      const losing = {
        ...editingEntry(base, { likelihood: 1, lineage: [], updatedAt: '2019-01-01T00:00:00.000Z' }),
        baseVersion: null,
      };
      const invented = revisionOf(base, { field: 'likelihood', from: 1, to: 3 });
      const renamed = editingEntry(base, { createdBy: 'Someone else' });
      const onBehalf = { ...editingEntry(base, { likelihood: 1 }), madeBy: personOf('Engineer').id };
      expect(await outcomes('Inspector', hidden, resent, losing, invented, onBehalf, smuggled, renamed)).toEqual(
        [...Array(5).fill('set-risk'), 'delete', 'edit-equipment'].map(refusal),
      );
      expect(await outcomes('Viewer', editingEntry(base, {}))).toEqual([expect.stringContaining('Viewer')]);
    });

    it.each([
      ['a change of risk', 'likelihood', 1],
      ['a deletion', 'deleted', true],
    ])('lets an Inspector’s edit cross %s', async (_, field, to) => {
      const base = await stored('equipment', ITEM);
      const [theirs, ours] = [
        editingEntry(base, { [field]: to }),
        editingEntry(base, { serial: 'S-2', updatedAt: LATER }),
      ];
      theirs.carried = [revisionOf(theirs, { field, from: base.payload[field], to })];
      ours.carried = [revisionOf(ours, { field: 'serial', to: 'S-2' })];
      ours.carried[0].payload.updatedAt = LATER;
      await push('Engineer', theirs);
      expect(await outcomes('Inspector', ours)).toEqual(['applied']);
    });

    it('holds the full form to the short form’s rules on dates and percentages', async () => {
      const [motor, lot] = [await stored('equipment', ITEM), await stored('lot', LOT)];
      const [held, fault] = [await stored('lot', { ...LOT, inheritedHold: true }), await stored('fault', FAULT)];
      for (const [base, fields, cause] of [
        [motor, { enteredDetailedAt: '2999-01-01' }, /future/],
        [motor, { enteredDetailedAt: '2019-12-01' }, /later only in the app/],
        [motor, { importedInspection: { day: ON, grade: 'detailed' } }, /later only in the app/],
        [lot, { chosenPercent: 20 }, /lowered only in the app/],
        [lot, { settledFailureIds: ['failure'] }, /lifted only in the app/],
        [held, { inheritedHold: false }, /lifted only in the app/],
        [fault, { status: 'closed' }, /only with a passed re-check/],
      ]) {
        const entry = editingEntry(base, fields);
        expect(await outcomes('Admin', entry, adding('site', SITE))).toEqual([expect.stringMatching(cause), 'applied']);
        await expect(push('Admin', shortened(entry, fields))).rejects.toThrow(cause);
      }
      const fromTheApp = editingEntry(lot, { chosenPercent: 20 });
      fromTheApp.carried = [revisionOf(fromTheApp, { field: 'chosenPercent', from: 50, to: 20 })];
      const fromFormat1 = editingEntry(fault, { status: 'closed' });
      fromFormat1.carried = [revisionOf(fromFormat1, { field: 'status', from: 'open', to: 'closed' })];
      expect(await outcomes('Engineer', fromTheApp, fromFormat1)).toEqual(['applied', 'applied']);
    });

    const lowering = { field: 'chosenPercent', from: 50, to: 20 };
    const asResent = (entry) => ({ ...entry, id: randomUUID(), baseVersion: null });
    const telling = (entry, change, fields) => {
      const revision = revisionOf(entry, change);
      return { ...entry, carried: [{ ...revision, payload: { ...revision.payload, ...fields } }] };
    };
    async function historyAfter(role, ...entries) {
      const { cursorBefore, results } = await push(role, ...entries);
      expect(results.map(({ reason, status }) => reason ?? status)).toEqual(entries.map(() => 'applied'));
      return (await pulled(cursorBefore)).filter(({ changes, deleted }) => changes && !deleted);
    }

    it.each([
      ['claims to be sent again', asResent],
      ['claims to follow edits that the backend lost', (entry) => editingEntry(entry, {})],
      ['has a revision that tells of no change', (entry) => telling(entry, { ...lowering, from: 20 })],
      ['has a revision that tells of a smaller one', (entry) => telling(entry, { ...lowering, to: 49 })],
      ['has a revision that is deleted', (entry) => telling(entry, lowering, { deleted: true })],
      ['has a revision whose id is taken', (entry, id) => telling(entry, lowering, { id })],
    ])('puts a lower percentage in the history, in the sender’s name, when its entry %s', async (_, disguised) => {
      const lot = await stored('lot', LOT);
      const taken = await stored('revision', { entity: 'lot', entityId: lot.entityId, changes: [] });
      const entry = disguised(editingEntry(lot, { chosenPercent: 20 }), taken.entityId);
      expect(await outcomes('Inspector', entry)).toEqual([refusal('manage-lots')]);
      expect(await historyAfter('Engineer', entry)).toContainEqual(
        expect.objectContaining({ entityId: lot.entityId, changes: [lowering], createdBy: personOf('Engineer').name }),
      );
    });

    it('does the same for a later Last Detailed', async () => {
      const entry = asResent(editingEntry(await stored('equipment', ITEM), { enteredDetailedAt: ON }));
      expect(await outcomes('Inspector', entry)).toEqual([refusal('enter-past-inspection')]);
      expect(await historyAfter('Engineer', entry)).toMatchObject([
        { changes: [{ field: 'enteredDetailedAt', from: ITEM.enteredDetailedAt, to: ON }] },
      ]);
    });

    it('adds nothing to a history that is true, whether it comes with its record or before it', async () => {
      const lowered = async () => editingEntry(await stored('lot', LOT), { chosenPercent: 20 });
      expect(await historyAfter('Engineer', telling(await lowered(), lowering))).toHaveLength(1);
      const entry = await lowered();
      const { payload } = revisionOf(entry, lowering);
      const revision = adding('revision', { ...payload, id: revisionId(entry.id, 'lot', entry.entityId) });
      const renamed = editingEntry(entry, { name: 'Lights' });
      expect(await historyAfter('Engineer', revision)).toHaveLength(1);
      expect(await historyAfter('Engineer', asResent(renamed))).toEqual([]);
    });

    it('takes a percentage that crossed a new hold as a conflict, and not as lifting the hold', async () => {
      const lot = await stored('lot', LOT);
      const hold = { field: 'inheritedHold', from: false, to: true };
      await push('Admin', telling(editingEntry(lot, { inheritedHold: true }), hold));
      const lowered = editingEntry(lot, { chosenPercent: 20, updatedAt: LATER });
      const { results, records } = await push('Engineer', telling(lowered, lowering, { updatedAt: LATER }));
      expect(results).toMatchObject([{ status: 'applied' }]);
      expect(records.find(({ entity }) => entity === 'conflict').payload.loser.inheritedHold).toBe(true);
    });

    it.each([
      ['Inspector', undefined, 'repaired'],
      ['Inspector', 'Engineer', 'repaired'],
      ['Engineer', 'Inspector', 'repaired'],
      ['Engineer', undefined, 'closed'],
    ])('leaves a high fault of format 1, closed by an %s as the work of %s, %s', async (role, maker, state) => {
      const closing = { field: 'status', from: 'open', to: 'closed' };
      for (const disguised of [asResent, (entry) => telling(entry, closing)]) {
        const closed = editingEntry(await stored('fault', FAULT), { status: 'closed' });
        const entry = { ...disguised(closed), madeBy: maker && personOf(maker).id };
        const { cursorBefore, results, records } = await push(role, entry);
        expect([results[0].status, trackFault(records[0].payload, []).state]).toEqual(['applied', state]);
        await push('Inspector', editingEntry(closed, { rectification: 'Lid renewed' }));
        const fault = (await pulled(cursorBefore)).find(({ id }) => id === entry.entityId);
        expect([fault.rectification, trackFault(fault, []).state]).toEqual(['Lid renewed', state]);
      }
    });

    it('does not take an earlier replacement, sent again, for a new unit', async () => {
      const base = await stored('equipment', ITEM);
      const carried = [editingEntry(await stored('installation', installationOf(base.entityId)), {})];
      const rerated = { ...editingEntry(base, { epl: 'Ga' }), carried };
      expect(await outcomes('Inspector', rerated)).toEqual([refusal('give-verdict')]);
    });

    it('names the sender only where that is not the author, whatever the entry says', async () => {
      const { name } = personOf('Engineer');
      const own = adding('site', { ...SITE, createdBy: name, updatedBy: name, sentBy: 'Made up' });
      const others = adding('site', SITE);
      const { cursorBefore } = await push('Engineer', own, others);
      await push('Admin', editingEntry(others, { name: 'Mill' }));
      const senders = (await pulled(cursorBefore)).map(({ id, sentBy, editSentBy }) => [id, [sentBy, editSentBy]]);
      expect(Object.fromEntries(senders)).toEqual({
        [own.entityId]: [undefined, undefined],
        [others.entityId]: [name, personOf('Admin').name],
      });
    });

    it('takes from a Viewer only the records and photos that it already has', async () => {
      const site = await stored('site', SITE);
      expect(await outcomes('Viewer', { ...site, id: randomUUID() })).toEqual(['duplicate']);
      const photo = Uint8Array.of(1, 2, 3);
      await expect(as.Viewer.putPhoto({}, sha256Hex(photo), photo)).rejects.toMatchObject({ status: 403 });
      await expect(as.Viewer.getPhoto(sha256Hex(photo))).rejects.toMatchObject({ status: 404 });
      for (const role of ['Inspector', 'Viewer']) await as[role].putPhoto({}, sha256Hex(photo), photo);
    });
  });
}
