import { changeInBulk, type BulkChange } from '@hei/register';
import { AGREED } from '../agreed';
import type { Person, Topic } from '../topic.types';

function editInBulk({ register, dice, all, any }: Person): Promise<number> {
  const ids = all('equipment').flatMap(({ id }) => (dice.chance(50) ? id : []));
  const change = dice.pick<BulkChange>([
    { kind: 'risk', likelihood: dice.between(1, 4) },
    { kind: 'risk', consequence: dice.between(1, 4) },
    { kind: 'area', areaId: any('area').id },
    { kind: 'lot', lotId: any('lot').id },
  ]);
  return changeInBulk(register, ids, change, AGREED);
}

export const bulkEdits: Topic = { actions: { 'edit in bulk': [3, editInBulk] } };
