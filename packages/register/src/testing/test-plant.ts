import { ENTITIES, type Due, type EquipmentInput, type TypedRecord } from '@hei/shared';
import { createEquipment } from '../commands/equipment';
import { createLot } from '../commands/lots';
import { createArea, createSite } from '../commands/places';
import { selectCount, selectDocs } from '../database/sql';
import { listEquipment } from '../queries/equipment-list';
import type { Register } from '../register';
import { equipmentInput } from './test-register';

export interface TestPlant {
  siteId: string;
  areaId: string;
  /** Tagged E00, E01 and so on. */
  items: string[];
}

/** Medium-risk items in Zone 1, each due a Close on the test register's first day. */
export async function addPlant(
  register: Register,
  count: number,
  fields: Partial<EquipmentInput> = {},
): Promise<TestPlant> {
  const siteId = await createSite(register, { name: 'Terminal' });
  const areaId = await createArea(register, { siteId, name: 'Tank farm', zone: 1, environment: 'moderate' });
  const items: string[] = [];
  for (let index = 0; index < count; index++) {
    const tagNo = `E${String(index).padStart(2, '0')}`;
    items.push(
      await createEquipment(register, equipmentInput(areaId, tagNo, { enteredDetailedAt: '2025-01-06', ...fields })),
    );
  }
  return { siteId, areaId, items };
}

/** Named Lot, Lot 2 and so on. */
export async function addLot(register: Register, { siteId, items }: TestPlant, samplePercent = 20): Promise<string> {
  const made = await register.read(({ db }) => selectCount(db, 'lot'));
  const name = made === 0 ? 'Lot' : `Lot ${made + 1}`;
  return createLot(
    register,
    { siteId, name, memberIds: items, samplePercent, intervalMonths: 24 },
    { tightenLot: true },
  );
}

/** As lists show it, from the cache. */
export async function listedDue(register: Register, id: string): Promise<Due | undefined> {
  return (await listEquipment(register, { ids: [id] })).items[0]?.due;
}

export function allRecords(register: Register): Promise<TypedRecord[]> {
  return register.read(async ({ db }) => {
    const records: TypedRecord[] = [];
    for (const entity of ENTITIES) {
      const docs = await selectDocs(db, `SELECT doc FROM ${entity} ORDER BY id`);
      records.push(...docs.map((payload) => ({ entity, payload }) as TypedRecord));
    }
    return records;
  });
}
