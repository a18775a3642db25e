import type { Entity, TypedRecord } from '@hei/shared';
import type { CheckedBackup } from './backup.types';
import { entityOf, jsonOf, photoHashOf } from './frame-contents';
import { readFrames } from './frames';
import { refusal } from './refusals';

/** Each statement copies most of a large register's index pages, so fewer is faster. Larger batches strain the heap. */
const BATCH_BYTES = 4 * 1024 * 1024;

interface Batch {
  entity: Entity;
  records: TypedRecord[];
  size: number;
}

/** What a checked file holds, in its order: photos, and records in batches of several frames. */
export async function* restoreBatches(
  backup: CheckedBackup,
  onProgress: (fraction: number) => void,
): AsyncGenerator<Batch | { hash: string; bytes: Uint8Array }> {
  let batch: Batch | undefined;
  let index = 0;
  for await (const frame of readFrames(backup.file)) {
    // The same checksum means the same records, so they need not be validated again.
    if (frame.checksum !== backup.checksums[index++]) throw refusal('changed');
    const entity = entityOf(frame);
    const hash = photoHashOf(frame);
    // The last frame holds no records, so it ends the last batch.
    if (batch && (batch.entity !== entity || batch.size >= BATCH_BYTES)) {
      yield batch;
      batch = undefined;
    }
    if (entity) {
      batch ??= { entity, records: [], size: 0 };
      for (const payload of jsonOf(frame) as unknown[]) batch.records.push({ entity, payload } as TypedRecord);
      batch.size += frame.body.length;
    } else if (hash) yield { hash, bytes: frame.body };
    onProgress(frame.fraction);
  }
}
