import { ENTITIES, type Entity } from '@hei/shared';
import { countColumnChoices } from '../commands/column-choice';
import { selectCount } from '../database/sql';
import { countLayouts } from '../import/remembered-layouts';
import type { Register } from '../register';

/** What erasing this register would lose. */
export interface Holdings {
  /** Removed and deleted records included, since their history would go too. */
  records: Record<Entity, number>;
  drafts: number;
}

export function countHoldings(register: Register): Promise<Holdings> {
  return register.read(async ({ db }) => {
    const records = {} as Holdings['records'];
    for (const entity of ENTITIES) records[entity] = await selectCount(db, entity);
    return { records, drafts: await selectCount(db, 'draft') };
  });
}

/** Besides drafts, what neither sync nor a backup carries. */
export function countDeviceOnly(register: Register): Promise<Record<'rounds' | 'mappings' | 'columns', number>> {
  return register.read(async ({ db }) => ({
    rounds: await selectCount(db, 'walk_round'),
    mappings: await countLayouts(db),
    columns: await countColumnChoices(db),
  }));
}
