import type { z } from 'zod';
import type { Entity } from './entities';
import type { Envelope } from './envelope';

export interface RecordRef {
  entity: Entity;
  id: string;
}

/**
 * Equipment whose schedule has to be worked out again: one item, or all of an area, a lot or a site. `sampled-item` is
 * an item whose change can also alter the outcome of the cycles that it was in.
 */
export interface Affected {
  scope: 'item' | 'sampled-item' | 'area' | 'lot' | 'site';
  id: string;
}

type FieldOf<Stored> = keyof Stored & string;

/** What happens when two versions of a record meet. */
type MergeRule<Stored> =
  /** The first version to arrive stays. */
  | { kind: 'written-once' }
  | {
      kind: 'editable';
      /** Fields that only make sense together. Two edits collide if both change any field of one group. */
      groups?: readonly (readonly FieldOf<Stored>[])[];
      /** Lists whose entries are only ever replaced where they stand. Edits of different entries do not collide. */
      fixedLists?: readonly FieldOf<Stored>[];
      /** A step that is never undone, such as voiding. A version that has taken it beats one that has not. */
      isFinal?(record: Stored): boolean;
      /** An edit of any other field is rejected, with this message. */
      only?: { fields: FieldOf<Stored>[]; refusal: string };
    };

/** All that storage, sync, backup, App Reset and history know of a record type. No part can be left out. */
export interface RecordType<Stored extends Envelope> {
  /** Use it to check a record, then keep the original object: parsing strips the fields that a newer release added. */
  schema: z.ZodType<Stored>;
  merge: MergeRule<Stored>;
  /** In kebab-case, for test ids. */
  plural: string;
  /** Such as "Site" or "Sites", to stand beside a count. */
  kindName(count: number): string;
  /** The name that a person knows the record by, or else the record that it is about. */
  name(record: Stored): string | RecordRef;
  /** Such as "Inspection of M-101". */
  title(name: string): string;
  /** The fields that hold another record's id. */
  refersTo: Partial<Record<FieldOf<Stored>, Entity>>;
  /** The fields that records are looked up by. A device keeps an indexed column of each. */
  foundBy: FieldOf<Stored>[];
  /** `affectedBy` gives the same for a record that this one holds. */
  affects(record: Stored, affectedBy: (entity: Entity, held: object) => Affected[]): Affected[];
  /** The hashes of its photos and other files. */
  photos(record: Stored): string[];
}
