import { useLayoutEffect, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

const indexOf = (cell: Element): number => Number(cell.getAttribute('data-index'));
const isBefore = (a: Element, b: Element): boolean =>
  !!(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

/** A cell that is moved loses the focus, so the others are moved around the one that has it. */
function putInOrder(list: Element): void {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const fixed = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[Math.floor(cells.length / 2)];
  if (!fixed) return;
  let [first, last] = [fixed, fixed];
  for (const cell of cells.slice(0, cells.indexOf(fixed)).reverse()) {
    if (!isBefore(cell, first)) first.before(cell);
    first = cell;
  }
  for (const cell of cells.slice(cells.indexOf(fixed) + 1)) {
    if (!isBefore(last, cell)) last.after(cell);
    last = cell;
  }
}

/**
 * After a sort or a scroll, FlashList draws its reused cells in new places but leaves their order in the page, which
 * the Tab key and screen readers follow.
 */
export function ListCell({
  index,
  ref,
  ...view
}: ViewProps & { index: number; ref: RefObject<View | null> }): ReactElement {
  useLayoutEffect(() => {
    const list = (ref.current as Element | null)?.parentElement;
    if (list) putInOrder(list);
  }, [index, ref]);
  return <View ref={ref} {...view} {...{ dataSet: { index } }} />;
}
