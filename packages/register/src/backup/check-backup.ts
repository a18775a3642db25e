import { ENTITIES } from '@hei/shared';
import type { z } from 'zod';
import { startedEarly } from '../database/read-ahead';
import type { BackupFile, BackupJob, BackupSummary, CheckedBackup } from './backup.types';
import { checkRecords, type RecordsFrame } from './check-records';
import { aboutSchema, endSchema, entityOf, FIRST_LABEL, jsonOf, photoHashOf } from './frame-contents';
import { LAST_LABEL, readFrames, type Frame } from './frames';
import { refusal, report } from './refusals';

function parse<Output>(schema: z.ZodType<Output>, frame: Frame): Output {
  const result = schema.safeParse(jsonOf(frame));
  if (!result.success) throw refusal('damaged');
  return result.data;
}

/** Runs `checkRecords`, here or on another thread. */
type Checker = (frame: RecordsFrame) => number | Promise<number>;

/**
 * Reads the whole file and checks every byte and record. It has no register, so a refusal can change nothing. The
 * checkers take the frames in turn, each one at a time.
 */
export async function checkBackup(
  file: BackupFile,
  job: BackupJob = {},
  checkers: Checker[] = [checkRecords],
): Promise<CheckedBackup> {
  const counts = Object.fromEntries(ENTITIES.map((entity) => [entity, 0])) as BackupSummary['counts'];
  let about: z.infer<typeof aboutSchema> | undefined;
  let end: z.infer<typeof endSchema> | undefined;
  const photoHashes: string[] = [];
  const checksums: number[] = [];
  const checks: Promise<void>[] = [];

  async function count(frame: RecordsFrame): Promise<void> {
    const live = await (checkers[checks.length % checkers.length] as Checker)(frame);
    counts[frame.label] += live;
  }

  for await (const frame of readFrames(file)) {
    await checks.at(-checkers.length);
    const entity = entityOf(frame);
    const hash = photoHashOf(frame);
    if (entity) checks.push(startedEarly(count({ label: entity, body: frame.body })));
    else if (hash) photoHashes.push(hash);
    else if (frame.label === FIRST_LABEL) about = parse(aboutSchema, frame);
    else if (frame.label === LAST_LABEL) end = parse(endSchema, frame);
    // Its checksum held, so it was written on purpose. Skipping it would lose data in silence.
    else throw refusal('newer');
    checksums.push(frame.checksum);
    report(job, 'checking', frame.fraction);
  }
  await Promise.all(checks);

  if (!about || !end) throw refusal('damaged');
  return { file, checksums, photoHashes, summary: { ...about, ...end, counts, photos: photoHashes.length } };
}
