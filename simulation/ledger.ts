import { keyOf, recordsOf, sha256Hex, type ChangeEntry, type EntryResult, type WrittenRecord } from '@hei/shared';

/** What people did, written down as they did it, apart from anything that sync later makes of it. */
export class Ledger {
  /** Every version that a person wrote, by record. */
  readonly versions = new Map<string, WrittenRecord[]>();
  readonly photos = new Map<string, Uint8Array>();
  /** What went wrong along the way. */
  readonly violations: string[] = [];
  /** The entries that the server has accepted since it was last restored. */
  readonly accepted = new Map<string, ChangeEntry>();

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

  noteResults(entries: readonly ChangeEntry[], results: readonly EntryResult[]): void {
    for (const [index, { id, status }] of results.entries()) {
      if (status === 'duplicate') continue;
      if (status === 'rejected') this.violations.push(`Entry ${id} was rejected.`);
      if (this.accepted.has(id)) this.violations.push(`Entry ${id} was accepted twice.`);
      this.accepted.set(id, entries[index] as ChangeEntry);
    }
  }

  /** The server has forgotten some entries, and may rightly accept them again. */
  noteRestore(): void {
    this.accepted.clear();
  }
}
