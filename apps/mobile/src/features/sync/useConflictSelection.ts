import { useState } from 'react';

export interface ConflictSelection {
  ids: ReadonlySet<string>;
  set(ids: Iterable<string>): void;
  mark(id: string, selected: boolean): void;
}

/** The conflicts that a person has ticked, to settle them at once. */
export function useConflictSelection(): ConflictSelection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    ids,
    set: (chosen) => setIds(new Set(chosen)),
    mark: (id, selected) => setIds((last) => new Set(selected ? [...last, id] : [...last].filter((one) => one !== id))),
  };
}
