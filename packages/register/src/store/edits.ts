import type { Entity, Envelope, RecordOf } from '@hei/shared';

/** A record's own fields, without the envelope that `commit` fills in. */
export type Fields<E extends Entity> = Omit<RecordOf<E>, keyof Envelope>;

export interface Edit {
  entity: Entity;
  id: string;
  previous?: Envelope;
  /** Laid over `previous`. A field set to `undefined` is cleared. */
  fields: object;
}

export function created<E extends Entity>(entity: E, id: string, fields: Fields<E>): Edit {
  return { entity, id, fields };
}

export function edited<E extends Entity>(
  entity: E,
  previous: RecordOf<E>,
  fields: Partial<Fields<E> & Pick<Envelope, 'deleted'>>,
): Edit {
  return { entity, id: previous.id, previous, fields };
}

/** As `edited`, for code that treats every type alike. */
export function editedAs(entity: Entity, previous: Envelope, fields: object): Edit {
  return { entity, id: previous.id, previous, fields };
}

export function deleted<E extends Entity>(entity: E, previous: RecordOf<E>): Edit {
  return { entity, id: previous.id, previous, fields: { deleted: true } };
}
