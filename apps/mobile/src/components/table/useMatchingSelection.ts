import type { Register } from '@hei/register';
import { useCommand } from '../../hooks/useCommand';
import type { RowSelection } from './DataTable';

export interface Selection {
  ids: ReadonlySet<string>;
  onChange(ids: Set<string>): void;
}

export interface MatchingSelection extends RowSelection {
  /** Acts on everything that matches the filter, loaded or not. */
  setAll(selected: boolean): void;
}

/** Adds to a selection the ways to change it from a filtered list. Items that the filter hides stay selected. */
export function useMatchingSelection(
  { ids, onChange }: Selection,
  listMatchingIds: (register: Register) => Promise<string[]>,
  loadedIds: readonly string[],
  total: number,
): MatchingSelection {
  const command = useCommand();

  function set(changed: readonly string[], selected: boolean): void {
    const next = new Set(ids);
    for (const id of changed) {
      if (selected) next.add(id);
      else next.delete(id);
    }
    onChange(next);
  }

  function setAll(selected: boolean): void {
    void command.run(async (register) => set(await listMatchingIds(register), selected));
  }

  const hasAll = ids.size >= total && loadedIds.every((id) => ids.has(id));
  return {
    ids,
    setAll,
    onToggle: (id) => set([id], !ids.has(id)),
    all: { checked: hasAll || (ids.size > 0 && 'mixed'), onToggle: () => setAll(!hasAll) },
  };
}
