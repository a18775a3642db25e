import { customFieldId, EQUIPMENT_FIELDS } from '@hei/shared';
import { expect, it } from 'vitest';
import * as api from '..';
import { commit } from '../store/commit';
import { editedAs } from '../store/edits';
import { requireRecord } from '../store/read-records';
import { addLot, AGREED, inspect, syncInTurn, twoDevices } from '../testing';
import { cacheContents } from '../testing/cache-contents';
import { rebuildCaches } from './rebuild-caches';

const newValueOf = ({ options, schema }) =>
  options?.at(-1).value ?? ['Changed', '2026-06-01', 5, 85].find((value) => schema.safeParse(value).success);

it('leaves every cache as a rebuild would, whichever one field is edited here or pulled', async () => {
  const { a, b, plant, item } = await twoDevices(3);
  const { siteId, areaId, items } = plant;
  const lotId = await addLot(a, plant, 100);
  await api.createCustomField(a, { name: 'Height', kind: 'number' });
  await api.createWorkPack(a, { name: 'Pack', inspector: 'Day shift', finishBy: '2027-03-01' }, items);
  await api.generateSample(a, lotId);
  await inspect(a, item, 'close', 'medium');
  // Enough for its verdicts to be cached.
  for (let count = 0; count < 3; count++) await inspect(a, item, 'close');
  const jetty = await api.createArea(a, { siteId, name: 'Jetty', zone: 2, environment: 'moderate' });

  const plainFields = EQUIPMENT_FIELDS.filter(({ kind, name }) => kind !== 'special' && name !== 'status');
  const edits = [
    ...Object.entries({ zone: 0, environment: 'harsh', name: 'Bund' }).map((edit) => ['area', areaId, ...edit]),
    ...Object.entries({ intervalMonths: 6, name: 'Pumps' }).map((edit) => ['lot', lotId, ...edit]),
    ...[
      ...plainFields.map((field) => [field.name, newValueOf(field)]),
      [customFieldId('Height'), '12'],
      ['lotId', undefined],
      ['areaId', jetty],
      ['status', 'removed'],
    ].map((edit) => ['equipment', item, ...edit]),
  ];
  for (const [entity, id, field, value] of edits) {
    await a.write(async (tx) => {
      const stored = await requireRecord(tx.db, entity, id);
      expect(stored[field], field).not.toEqual(value);
      await commit(tx, [[editedAs(entity, stored, { [field]: value })]], { ...AGREED, openFaults: 'set-aside' });
    });
    const madeHere = await cacheContents(a);
    await a.write((tx) => rebuildCaches(tx));
    expect(madeHere, field).toEqual(await cacheContents(a));
    await syncInTurn(a, b);
    expect(await cacheContents(b), `${field}, pulled`).toEqual(await cacheContents(a));
  }
});
