import type { BackupProgress } from '@hei/register';
import { useJob, type JobState } from '../../hooks/useJob';

export type BackupJobState = JobState<BackupProgress>;

export const useBackupJob = useJob<BackupProgress>;
