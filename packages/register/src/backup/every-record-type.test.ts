import { customFieldId, ENTITIES, recordType, sha256Hex } from '@hei/shared';
import { expect, test } from 'vitest';
import { saveColumnChoice } from '../commands/column-choice';
import { startWalkRound } from '../commands/walk-round';
import { rememberLayout } from '../import/remembered-layouts';
import { countDeviceOnly, countHoldings } from '../queries/holdings';
import { storeRecords } from '../store/store-records';
import { allRecords } from '../testing';
import { backupOf, busyDevice, emptyDevice, restoreInto } from '../testing/test-backup';

/** Made from the type's description alone, so that a new type is covered with no change here. */
function recordOf(entity, held, hash) {
  const { schema, refersTo } = recordType(entity);
  const fields = Object.entries(schema.shape).map(([name, field]) => {
    const other = held.find((record) => record.entity === refersTo[name])?.payload.id;
    const choices = field.safeParse('?').error?.issues[0].values ?? [];
    const values = [
      other,
      hash,
      customFieldId('Loop'),
      'site-check',
      '2027-01-01',
      '2027-01-01T00:00:00.000Z',
      1,
      false,
      [],
      [hash],
      {},
    ];
    return [name, [...values, ...choices].find((value) => field.safeParse(value).success)];
  });
  return { entity, payload: schema.parse(Object.fromEntries(fields)) };
}

const source = await busyDevice();
for (const entity of ENTITIES) {
  const held = await allRecords(source.register);
  if (held.some((record) => record.entity === entity)) continue;
  const file = new TextEncoder().encode(`File of a ${entity}`);
  source.files.set(sha256Hex(file), file);
  await source.register.write((tx) => storeRecords(tx, [recordOf(entity, held, sha256Hex(file))]));
}
const restored = await emptyDevice();
await restoreInto(restored, (await backupOf(source)).bytes);

test.each(ENTITIES)('App Reset counts every %s, and a backup carries it with its files', async (entity) => {
  const recordsOn = async ({ register }) => (await allRecords(register)).filter((record) => record.entity === entity);
  const { kindName, photos } = recordType(entity);
  const records = await recordsOn(source);
  expect(records).not.toEqual([]);
  expect((await countHoldings(source.register)).records[entity]).toBe(records.length);
  expect(kindName(1)).not.toMatch(/s$/);

  expect(await recordsOn(restored)).toEqual(records);
  for (const hash of records.flatMap(({ payload }) => photos(payload))) {
    expect(sha256Hex(restored.files.get(hash))).toBe(hash);
  }
});

test('App Reset counts what a backup leaves behind', async () => {
  const { register, items } = await busyDevice();
  await startWalkRound(register, 'Pump house', items);
  await saveColumnChoice(register, 'equipment', ['tagNo']);
  await saveColumnChoice(register, 'faults', null);
  const reading = { layout: { headers: ['Tag'], columns: [] }, choices: { answers: {}, columns: [] } };
  await register.write(({ db }) => rememberLayout(db, reading));
  expect(await countDeviceOnly(register)).toEqual({ rounds: 1, mappings: 1, columns: 1 });
});
