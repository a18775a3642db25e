import type { ComponentType, ReactElement, ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useIsWide } from '../../hooks/useIsWide';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { PagedList } from '../PagedList';
import type { TableColumn } from './columns';
import { TutorialTarget, type TargetName } from '../TutorialTarget';
import { DataHead, DataRow, leastWidth } from './DataRows';

export interface RowSelection {
  ids: ReadonlySet<string>;
  onToggle(id: string): void;
  /** The heading's checkbox, which stands for every row that matches, loaded or not. */
  all: { checked: boolean | 'mixed'; onToggle(): void };
}

export interface Sorting {
  /** A column's id, after a minus sign if descending. */
  sort?: string;
  onSort?(sort: string): void;
}

interface Props<Item> extends Sorting {
  query: PagedQuery<Item>;
  /** Keep the array the same between renders, or every row is drawn again. */
  columns: readonly TableColumn<Item>[];
  /** What an item's card holds on a phone. */
  Card: ComponentType<{ item: Item }>;
  keyOf(item: Item): string;
  /** Spoken with the row's checkbox. */
  nameOf?(item: Item): string;
  testIdOf(item: Item): string;
  /** Without it, the whole row is the checkbox. */
  onOpen?(item: Item): void;
  /** On a phone this makes each card a checkbox. */
  selection?: RowSelection;
  header?: ReactNode;
  empty: ReactElement;
  /** The step that points at the first row. */
  tutorialStep?: TargetName;
  testID?: string;
}

/** Cards on a phone, and a sortable table in a wide window. It fills a `Screen` that has `scroll={false}`. */
export function DataTable<Item>({
  columns,
  Card,
  nameOf,
  testIdOf,
  onOpen,
  sort,
  onSort,
  selection,
  tutorialStep,
  ...list
}: Props<Item>): ReactElement {
  const isWide = useIsWide();
  // The same functions each time, so that a keystroke does not draw the old rows again before the new ones.
  const open = useLatestCallback((item: Item) => onOpen?.(item));
  const toggle = useLatestCallback((item: Item) => selection?.onToggle(list.keyOf(item)));
  const isTable = isWide && !!list.query.data?.length;
  return (
    <PagedList
      {...list}
      joined={isWide}
      minWidth={isTable ? leastWidth(columns, !!selection) : undefined}
      head={isTable && <DataHead columns={columns} sort={sort} onSort={onSort} all={selection?.all} />}
      renderItem={(item, index) => {
        const row = (
          <DataRow
            item={item}
            columns={columns}
            Card={Card}
            name={nameOf?.(item) ?? ''}
            testID={testIdOf(item)}
            selected={selection?.ids.has(list.keyOf(item))}
            onOpen={onOpen && open}
            onToggle={toggle}
          />
        );
        return tutorialStep && index === 0 ? <TutorialTarget name={tutorialStep}>{row}</TutorialTarget> : row;
      }}
    />
  );
}
