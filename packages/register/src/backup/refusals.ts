import { Refusal, t } from '@hei/shared';
import type { BackupJob, BackupProgress } from './backup.types';

type Cause =
  | 'foreign'
  | 'newer'
  | 'truncated'
  | 'damaged'
  | 'changed'
  | 'gone'
  | 'miswritten'
  | 'sample'
  | 'occupied'
  | 'cancelled';

export function refusal(cause: Cause): Refusal {
  return new Refusal([{ code: cause, message: t(`backup.refusals.${cause}`) }]);
}

/** Each report is also a point where the job can stop. */
export function report(job: BackupJob, step: BackupProgress['step'], fraction: number): void {
  if (job.signal?.aborted) throw refusal('cancelled');
  job.onProgress?.({ step, fraction });
}
