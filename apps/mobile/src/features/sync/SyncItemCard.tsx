import type { ReactElement } from 'react';
import { ChangeCard } from './ChangeCard';
import { ConflictCard } from './ConflictCard';
import { DuplicateCard } from './DuplicateCard';
import type { SyncItem } from './sync-lists';
import type { ConflictSelection } from './useConflictSelection';

export function SyncItemCard({ item, selection }: { item: SyncItem; selection: ConflictSelection }): ReactElement {
  if ('conflict' in item) return <ConflictCard conflict={item.conflict} selection={selection} />;
  return 'duplicate' in item ? <DuplicateCard duplicate={item.duplicate} /> : <ChangeCard change={item.change} />;
}
