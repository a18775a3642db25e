import type { ReactElement } from 'react';
import { ChangeCard } from './ChangeCard';
import { ConflictCard } from './ConflictCard';
import { DuplicateCard } from './DuplicateCard';
import type { SyncItem } from './sync-lists';

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  if ('conflict' in item) return <ConflictCard conflict={item.conflict} />;
  return 'duplicate' in item ? <DuplicateCard duplicate={item.duplicate} /> : <ChangeCard change={item.change} />;
}
