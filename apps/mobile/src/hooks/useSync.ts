import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { countUnsent, type SyncStatus, type UnsentCounts } from '@hei/register';
import { SYNC_STATUS_KEY, SyncContext, type Sync } from '../providers/SyncProvider';
import { useProvided } from './useProvided';
import { useRegisterQuery } from './useRegisterQuery';

export function useIsSynchronised(): boolean {
  return useContext(SyncContext) !== undefined;
}

export interface SyncView extends Sync {
  status: SyncStatus;
  /** Missing until it has been read. */
  unsent?: UnsentCounts;
}

/** For Synchronised mode only. */
export function useSync(): SyncView {
  const sync = useProvided(SyncContext, 'SyncProvider');
  const { getStatus } = sync.loop;
  const { data: status } = useQuery({
    queryKey: SYNC_STATUS_KEY,
    queryFn: getStatus,
    initialData: getStatus,
    staleTime: 0,
  });
  return { ...sync, status, unsent: useRegisterQuery(countUnsent).data };
}
