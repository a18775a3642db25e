import type { Entity, Envelope } from '@hei/shared';
import type { Database } from '../database/database.types';
import { findRecord } from '../store/read-records';

/** The record that took this one's place, following any later merges. */
export async function successorOf(db: Database, entity: Entity, record: Envelope): Promise<Envelope | undefined> {
  const passed = new Set<string>();
  let next: Envelope | undefined = record;
  while (next && !passed.has(next.id)) {
    if (next !== record && !next.deleted) return next;
    passed.add(next.id);
    next = await findRecord(db, entity, next.mergedInto);
  }
  return undefined;
}
