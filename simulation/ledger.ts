import { keyOf, recordsOf, sha256Hex, type ChangeEntry, type EntryResult, type WrittenRecord } from '@hei/shared';

/** What people did, written down as they did it, apart from anything that sync later makes of it. */
export class Ledger {
  /** Every version that a person wrote, by record. */
  readonly versions = new Map<string, WrittenRecord[]>();
  readonly photos = new Map<string, Uint8Array>();
  /** Answers that the server should not have given. */
  readonly wrongAnswers: string[] = [];
  private readonly acceptedIds = new Set<string>();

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

  noteResults(results: readonly EntryResult[]): void {
    for (const { id, status } of results) {
      if (status === 'duplicate') continue;
      if (status === 'rejected') this.wrongAnswers.push(`Entry ${id} was rejected.`);
      if (this.acceptedIds.has(id)) this.wrongAnswers.push(`Entry ${id} was accepted twice.`);
      this.acceptedIds.add(id);
    }
  }

  /** The server has forgotten some entries, and may rightly accept them again. */
  noteRestore(): void {
    this.acceptedIds.clear();
  }
}
