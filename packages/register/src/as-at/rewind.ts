import {
  addDays,
  compareText,
  recordBefore,
  valuesOfEdit,
  type Conflict,
  type Day,
  type Envelope,
  type Instant,
  type Revision,
} from '@hei/shared';

/** The first instant after this day, in the device's time zone. */
export function endOf(day: Day): Instant {
  return new Date(`${addDays(day, 1)}T00:00:00`).toISOString();
}

/** A clock that ran ahead cannot put this after the record reached the backend. */
export function recordedAt({ createdAt, receivedAt }: Envelope): Instant {
  return receivedAt && receivedAt < createdAt ? receivedAt : createdAt;
}

/** The record as it stood just before `end`, or nothing if it had yet to be made. The edits and conflicts are its own. */
export function rewind<Stored extends Envelope>(
  record: Stored,
  edits: readonly Revision[],
  conflicts: readonly Conflict[],
  end: Instant,
): Stored | undefined {
  if (recordedAt(record) >= end) return undefined;
  const dated = edits.map((edit) => ({ ...edit, createdAt: recordedAt(edit) }));
  const earlier = dated
    .filter(({ createdAt }) => createdAt < end)
    .sort((a, b) => compareText(a.updatedAt, b.updatedAt));
  if (earlier.length === edits.length) return record;

  // A later edit that was made unaware of an earlier one started from an older value, so undoing it goes back too far.
  const written = Object.assign({}, ...earlier.map((edit) => valuesOfEdit(edit, 'to'))) as Record<string, unknown>;
  const yetToLose = conflicts
    .filter(({ createdAt, loser }) => createdAt >= end && (loser as Envelope).updatedAt < end)
    .flatMap(({ fields = Object.keys(written) }) => fields.filter((field) => field in written));
  return {
    ...recordBefore(record, dated, end),
    ...Object.fromEntries(yetToLose.map((field) => [field, written[field]])),
    updatedAt: earlier.at(-1)?.updatedAt ?? record.createdAt,
  };
}
