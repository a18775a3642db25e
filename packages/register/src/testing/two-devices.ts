import type { EquipmentInput } from '@hei/shared';
import { createMemoryBackend, type MemoryBackend } from './memory-backend';
import { openTestDevice, syncInTurn, type TestDevice } from './test-device';
import { addPlant, type TestPlant } from './test-plant';

export interface TwoDevices {
  backend: MemoryBackend;
  a: TestDevice;
  b: TestDevice;
  plant: TestPlant;
  /** The first of the plant's items. */
  item: string;
}

/** Day shift and Night shift, in sync on one plant. Their clock moves whenever it is read, so a later action is later. */
export async function twoDevices(count = 2, fields: Partial<EquipmentInput> = {}): Promise<TwoDevices> {
  let now = Date.parse('2027-01-06T12:00:00');
  const clock = (): number => (now += 100);
  const backend = createMemoryBackend(clock);
  const a = await openTestDevice(backend, 'Day shift', clock);
  const b = await openTestDevice(backend, 'Night shift', clock);
  const plant = await addPlant(a, count, fields);
  await syncInTurn(a, b);
  return { backend, a, b, plant, item: plant.items[0]! };
}
