import {
  keyOf,
  recordsOf,
  sha256Hex,
  type ChangeEntry,
  type PushReply,
  type TypedRecord,
  type WrittenRecord,
} from '@hei/shared';

/** What people did, written down as they did it, apart from anything that sync later makes of it. */
export class Ledger {
  /** Every version that a person wrote, by record. */
  readonly versions = new Map<string, WrittenRecord[]>();
  readonly photos = new Map<string, Uint8Array>();
  /** What went wrong along the way. */
  readonly violations: string[] = [];
  /** The entries that the server has accepted since it was last restored. */
  readonly accepted = new Map<string, ChangeEntry>();
  /** When each record reached the server that holds it now. */
  arrivals = new Map<string, number>();
  /** By record, the ids of all that a device held when a person deleted the record on it. */
  readonly seenWhenDeleting = new Map<string, Set<string>>();
  /** Until then, nothing may be rejected. */
  hasRoleChanged = false;
  hasRejected = false;
  wasRestored = false;
  private backedUp = new Map<string, number>();

  noteEntry(entry: ChangeEntry): void {
    for (const record of recordsOf(entry)) {
      this.versions.set(keyOf(record), [...(this.versions.get(keyOf(record)) ?? []), record]);
    }
  }

  notePhoto(bytes: Uint8Array): string {
    const hash = sha256Hex(bytes);
    this.photos.set(hash, bytes);
    return hash;
  }

  noteDeletions(entries: readonly ChangeEntry[], held: readonly TypedRecord[]): void {
    for (const key of entries
      .flatMap(recordsOf)
      .filter(({ payload }) => payload.deleted)
      .map(keyOf)) {
      this.seenWhenDeleting.set(
        key,
        new Set([...(this.seenWhenDeleting.get(key) ?? []), ...held.map(({ payload }) => payload.id)]),
      );
    }
  }

  noteReply(entries: readonly ChangeEntry[], { results, person }: PushReply): void {
    for (const [index, { id, status, reason }] of results.entries()) {
      const entry = entries[index] as ChangeEntry;
      if (status === 'rejected') {
        this.hasRejected = true;
        if (!this.hasRoleChanged) this.violations.push(`Entry ${id} was rejected: ${reason}`);
      } else if (status !== 'duplicate') {
        if (status === 'applied' && person?.role === 'Viewer')
          this.violations.push(`A Viewer's entry ${id} was applied.`);
        if (this.accepted.has(id)) this.violations.push(`Entry ${id} was accepted twice.`);
        this.accepted.set(id, entry);
        for (const key of recordsOf(entry).map(keyOf)) if (!this.arrivals.has(key)) this.arrivals.set(key, Date.now());
      }
    }
  }

  noteBackup(): void {
    this.backedUp = new Map(this.arrivals);
  }

  /** The server has forgotten some entries, and may rightly accept them again. */
  noteRestore(): void {
    this.accepted.clear();
    this.arrivals = new Map(this.backedUp);
    this.wasRestored = true;
  }
}
