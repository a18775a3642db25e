import { useMemo, type ReactNode } from 'react';
import { getColumnChoice, saveColumnChoice } from '@hei/register';
import { useCommand } from '../../hooks/useCommand';
import { useIsWide } from '../../hooks/useIsWide';
import { SKIP, useRegisterQuery } from '../../hooks/useRegisterQuery';

export interface TableColumn<Item> {
  /** Names it in a sort and in the remembered choice. */
  id: string;
  label: string;
  /** Its least width, and its share of any room left over. */
  width: number;
  /** A string or number is shown as plain text. */
  cell(item: Item): ReactNode;
  sortable?: boolean;
  /** Shown only once someone chooses it. */
  optional?: boolean;
  /** It cannot be hidden. Nor can the first column. */
  always?: boolean;
}

export interface ColumnChoice<Item> {
  all: readonly TableColumn<Item>[];
  shown: readonly TableColumn<Item>[];
  /** Null goes back to the usual columns. */
  choose(ids: string[] | null): void;
}

/** The columns chosen for this table, which the device remembers. */
export function useColumnChoice<Item>(table: string, all: readonly TableColumn<Item>[]): ColumnChoice<Item> {
  const command = useCommand();
  const stored = useRegisterQuery(getColumnChoice, useIsWide() ? table : SKIP);
  const ids = stored.data;
  return {
    all,
    shown: useMemo(
      () =>
        all.filter(({ id, optional, always }, index) => index === 0 || always || (ids ? ids.includes(id) : !optional)),
      [all, ids],
    ),
    choose: (next) =>
      void command.run((register) => saveColumnChoice(register, table, next)).then(() => stored.refetch()),
  };
}
