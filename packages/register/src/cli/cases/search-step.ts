import { listEquipment } from '../../queries/equipment-list';
import type { Register } from '../../register';

/** The tag numbers that the equipment list shows for this search, in its order. */
export async function searchTags(register: Register, search: string, offset = 0): Promise<string[]> {
  const { items, nextOffset } = await listEquipment(register, { search }, offset);
  const rest = nextOffset === null ? [] : await searchTags(register, search, nextOffset);
  return [...items.map(({ equipment }) => equipment.tagNo), ...rest];
}
