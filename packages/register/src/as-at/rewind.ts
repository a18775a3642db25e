import { addDays, compareText, type Day, type Envelope, type Instant, type Revision } from '@hei/shared';

/** The first instant after this day, in the device's time zone. */
export function endOf(day: Day): Instant {
  return new Date(`${addDays(day, 1)}T00:00:00`).toISOString();
}

/** A clock that ran ahead cannot put this after the record reached the backend. */
export function recordedAt({ createdAt, receivedAt }: Envelope): Instant {
  return receivedAt && receivedAt < createdAt ? receivedAt : createdAt;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The record as it stood just before `end`, or nothing if it had yet to be made. `edits` are its own. */
export function rewind<Stored extends Envelope>(
  record: Stored,
  edits: readonly Revision[],
  end: Instant,
): Stored | undefined {
  if (recordedAt(record) >= end) return undefined;
  const isLater = (edit: Revision): boolean => recordedAt(edit) >= end;
  if (!edits.some(isLater)) return record;

  const inOrder = [...edits].sort((a, b) => compareText(a.updatedAt, b.updatedAt));
  const earlier = inOrder.filter((edit) => !isLater(edit));
  const made = earlier.flatMap(({ changes }) => changes);
  const undone = inOrder.filter(isLater).flatMap(({ changes }) => changes);
  const values: Record<string, unknown> = { updatedAt: earlier.at(-1)?.updatedAt ?? record.createdAt };
  for (const { field, from } of undone.reverse()) {
    // An edit made offline can start from a value that another device had already replaced.
    const ofField = made.filter((change) => change.field === field);
    values[field] = ofField.some((change) => isSame(change.from, from)) ? ofField.at(-1)?.to : from;
  }
  return { ...record, ...values };
}
