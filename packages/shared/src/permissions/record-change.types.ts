import type { Entity, Envelope } from '../records';
import type { RecordAction } from './actions';

export interface RecordChange {
  entity: Entity;
  /** As it is stored. Missing for a new record. */
  before: Envelope | undefined;
  after: Envelope;
}

export interface ChangeOf<Stored> {
  before: Stored | undefined;
  after: Stored;
  /** The record's own fields that differ. For a new record, all that it has. */
  fields: string[];
  /** The items that the same entry both records as replaced, and gives a new nameplate. */
  replacedIds: ReadonlySet<string>;
}

export type ActionsOf<Stored> = (change: ChangeOf<Stored>) => RecordAction[];
