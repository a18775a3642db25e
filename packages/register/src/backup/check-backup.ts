import { ENTITIES, overlongField, recordType, Refusal, t, type Entity } from '@hei/shared';
import { z } from 'zod';
import type { BackupFile, BackupJob, BackupSummary, CheckedBackup } from './backup.types';
import { aboutSchema, endSchema, entityOf, FIRST_LABEL, jsonOf, photoHashOf } from './frame-contents';
import { LAST_LABEL, readFrames, type Frame } from './frames';
import { refusal, report } from './refusals';

function parse<Output>(schema: z.ZodType<Output>, frame: Frame): Output {
  const result = schema.safeParse(jsonOf(frame));
  if (!result.success) throw refusal('damaged');
  return result.data;
}

function invalidRecord(entity: Entity, field: string): Refusal {
  return new Refusal([{ code: 'invalid', message: t('backup.refusals.invalid', { entity, field }) }]);
}

function countLiveRecords(entity: Entity, frame: Frame): number {
  let live = 0;
  for (const record of parse(z.array(z.unknown()), frame)) {
    const overlong = overlongField(record);
    if (overlong) throw invalidRecord(entity, overlong);
    const { data, error } = recordType(entity).schema.safeParse(record);
    if (error) throw invalidRecord(entity, error.issues[0]?.path.join('.') || 'id');
    if (!data.deleted) live += 1;
  }
  return live;
}

/** Reads the whole file and checks every byte and record. It has no register, so a refusal can change nothing. */
export async function checkBackup(file: BackupFile, job: BackupJob = {}): Promise<CheckedBackup> {
  const counts = Object.fromEntries(ENTITIES.map((entity) => [entity, 0])) as BackupSummary['counts'];
  let about: z.infer<typeof aboutSchema> | undefined;
  let end: z.infer<typeof endSchema> | undefined;
  const photoHashes: string[] = [];
  const checksums: number[] = [];

  for await (const frame of readFrames(file)) {
    const entity = entityOf(frame);
    const hash = photoHashOf(frame);
    if (entity) counts[entity] += countLiveRecords(entity, frame);
    else if (hash) photoHashes.push(hash);
    else if (frame.label === FIRST_LABEL) about = parse(aboutSchema, frame);
    else if (frame.label === LAST_LABEL) end = parse(endSchema, frame);
    // Its checksum held, so it was written on purpose. Skipping it would lose data in silence.
    else throw refusal('newer');
    checksums.push(frame.checksum);
    report(job, 'checking', frame.fraction);
  }

  if (!about || !end) throw refusal('damaged');
  return { file, checksums, photoHashes, summary: { ...about, ...end, counts, photos: photoHashes.length } };
}
