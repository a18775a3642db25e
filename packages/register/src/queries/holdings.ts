import { selectCount } from '../database/sql';
import type { Register } from '../register';

/** What erasing this register would lose. */
export interface Holdings {
  sites: number;
  /** Removed equipment included, since its history would go too. */
  equipment: number;
  lots: number;
  inspections: number;
  faults: number;
  drafts: number;
}

export function countHoldings(register: Register): Promise<Holdings> {
  return register.read(async ({ db }) => ({
    sites: await selectCount(db, `site WHERE NOT doc->>'deleted'`),
    equipment: await selectCount(db, 'schedule'),
    lots: await selectCount(db, `lot WHERE NOT doc->>'deleted'`),
    inspections: await selectCount(db, 'inspection'),
    faults: await selectCount(db, 'fault'),
    drafts: await selectCount(db, 'draft'),
  }));
}
