import { formatDay, groupBy, t } from '@hei/shared';
import type { Column, Row, Table } from '../document.types';
import { BODY, heightOf, INK, MARGIN, SUBHEADING, TONES, type Pages, type TextStyle, type TypesetText } from './pages';

const PADDING = 4;
const TICK_BOX = 9;
const CELL: TextStyle = { size: 7.5 };
const HEADING: TextStyle = { size: 7, bold: true, ink: INK.heading };
const GROUP_NAME: TextStyle = { ...HEADING, size: 8.5 };

interface PlacedColumn extends Column {
  /** Of its cell in each row. */
  index: number;
  left: number;
  /** By tone and value. Most cells repeat an earlier one, and typesetting is the slow part of a long table. */
  known: Map<string, TypesetText>;
}

/** The columns that are printed, with their widths in points. */
function placeColumns(pages: Pages, all: Column[]): PlacedColumn[] {
  const columns = all.map((column, index) => ({ ...column, index })).filter(({ isGroup }) => !isGroup);
  const shareOf = (some: Column[]): number => some.reduce((sum, { width }) => sum + width, 0);
  const scale = pages.width / shareOf(columns);
  return columns.map((column, place) => ({
    ...column,
    left: pages.left + shareOf(columns.slice(0, place)) * scale,
    width: column.width * scale,
    known: new Map(),
  }));
}

function typesetIn(pages: Pages, column: PlacedColumn, text: string, style: TextStyle): TypesetText {
  const { left, width, isNumber, isTickBox } = column;
  const align = isNumber ? 'right' : isTickBox ? 'center' : undefined;
  const offset = { left: PADDING, center: width / 2, right: width - PADDING }[align ?? 'left'];
  return pages.typeset(pages.wrap(text, width - PADDING * 1.5, style), left + offset, { ...style, align });
}

function cellOf(pages: Pages, column: PlacedColumn, { cells, tones }: Row): TypesetText {
  const [value, tone] = [String(cells[column.index] ?? ''), tones[column.index]];
  const key = `${tone} ${value}`;
  let cell = column.known.get(key);
  if (!cell) {
    const style = { ...CELL, bold: column.isStrong || !!tone, ink: tone && TONES[tone].ink };
    cell = typesetIn(pages, column, value && column.isDate ? formatDay(value) : value, style);
    column.known.set(key, cell);
  }
  return cell;
}

const linesIn = (cells: TypesetText[]): number => Math.max(1, ...cells.map(({ lines }) => lines.length));
const rowHeight = (lineCount: number, style = CELL): number => heightOf(lineCount, style) + 2 * PADDING;

function drawHeadings(pages: Pages, headings: TypesetText[], groupName: string | undefined): void {
  if (groupName) {
    pages.flow(groupName, GROUP_NAME);
    pages.y += PADDING;
  }
  const height = rowHeight(linesIn(headings), HEADING);
  pages.fill(pages.left, pages.y, pages.width, height, INK.wash);
  pages.writeTypeset(headings, pages.y + PADDING);
  pages.y += height;
}

/** A row moves whole to the next page, unless it takes more than half of one. */
function drawRow(pages: Pages, columns: PlacedColumn[], row: Row, turnPage: () => void): void {
  const cells = columns.map((column) => cellOf(pages, column, row));
  const lineCount = linesIn(cells);
  const isTall = rowHeight(lineCount) > (pages.bottom - MARGIN.top) / 2;
  if (pages.y + rowHeight(isTall ? 3 : lineCount) > pages.bottom) turnPage();
  for (const { isTickBox, index, left, width } of columns) {
    if (isTickBox && !row.cells[index])
      pages.frame(left + (width - TICK_BOX) / 2, pages.y + PADDING, TICK_BOX, TICK_BOX, INK.soft);
  }
  for (let from = 0; from < lineCount;) {
    if (from > 0) turnPage();
    const room = Math.round((pages.bottom - pages.y - 2 * PADDING) / heightOf(1, CELL));
    const to = Math.min(lineCount, from + Math.max(1, room));
    pages.writeTypeset(cells, pages.y + PADDING - heightOf(from, CELL), from, to);
    pages.y += rowHeight(to - from);
    from = to;
  }
  pages.rule(pages.y, INK.rule, 0.4);
}

export async function drawTable(pages: Pages, table: Table, advance: (rows: number) => Promise<void>): Promise<void> {
  const { rows, title, empty = '' } = table;
  if (title) {
    pages.need(rows.length > 0 ? 110 : 30);
    pages.flow(title, SUBHEADING);
    pages.y += PADDING;
  }
  if (rows.length === 0) return pages.flow(empty, { ...BODY, ink: INK.soft });

  const columns = placeColumns(pages, table.columns);
  const headings = columns.map((column) => typesetIn(pages, column, column.heading, HEADING));
  const groupAt = table.columns.findIndex(({ isGroup }) => isGroup);
  for (const [name, group] of groupBy(rows, ({ cells }) => cells[groupAt])) {
    const groupName = groupAt < 0 ? undefined : String(name ?? t('common.notRecorded'));
    const turnPage = (): void => {
      pages.need(Infinity);
      drawHeadings(pages, headings, groupName);
    };
    const first = group[0] as Row;
    if (first !== rows[0]) pages.y += 2 * PADDING;
    // Headings are not left alone at the foot of a page.
    const firstLines = linesIn(columns.map((column) => cellOf(pages, column, first)));
    pages.need(rowHeight(linesIn(headings) + (groupName ? 3 : 0)) + Math.min(rowHeight(firstLines), pages.bottom / 2));
    drawHeadings(pages, headings, groupName);
    for (const row of group) {
      drawRow(pages, columns, row, turnPage);
      await advance(1);
    }
  }
}
