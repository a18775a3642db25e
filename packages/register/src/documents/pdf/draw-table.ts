import { chunks, formatDay, groupBy, t } from '@hei/shared';
import { autoTable, type CellHookData, type CellInput, type Styles } from 'jspdf-autotable';
import type { Column, Row, Table } from '../document.types';
import { BODY, FONT, heightOf, INK, MARGIN, SUBHEADING, TONES, type Pages, type TextStyle } from './pages';

const ROWS_AT_ONCE = 150;
const PADDING = 4;
const TICK_BOX = 9;
const HEADING: TextStyle = { size: 7, bold: true, ink: INK.heading };

const alignmentOf = ({ isNumber, isTickBox }: Column): TextStyle['align'] =>
  isNumber ? 'right' : isTickBox ? 'center' : undefined;

function cellsOf(pages: Pages, columns: Column[], { cells, tones }: Row): CellInput[] {
  return cells.flatMap((cell = '', index): CellInput[] => {
    if (columns[index]?.isGroup) return [];
    const content = cell && columns[index]?.isDate ? formatDay(String(cell)) : pages.printable(String(cell));
    const tone = tones[index];
    return [tone ? { content, styles: { textColor: TONES[tone].ink, fontStyle: 'bold' } } : content];
  });
}

type Advance = (rows: number) => Promise<void>;

/** A long table is set in pieces, so that Cancel works. Its headings are drawn here, or each piece would repeat them. */
async function drawRows(pages: Pages, table: Table, rows: Row[], advance: Advance): Promise<void> {
  const columns = table.columns.filter(({ isGroup }) => !isGroup);
  const scale = pages.width / columns.reduce((sum, { width }) => sum + width, 0);
  const headings = columns.map(({ heading, width }) => pages.wrap(heading, width * scale - PADDING * 1.5, HEADING));
  const headHeight = heightOf(Math.max(...headings.map(({ length }) => length)), HEADING) + 2 * PADDING;
  const styles = columns.map((column): Partial<Styles> => ({
    cellWidth: column.width * scale,
    halign: alignmentOf(column) ?? 'left',
    fontStyle: column.isStrong ? 'bold' : 'normal',
  }));

  let headedPage = 0;
  function drawHeadings({ cell, column: { index } }: CellHookData): void {
    if (index > 0 || headedPage === pages.number) return;
    headedPage = pages.number;
    const top = cell.y - headHeight;
    pages.fill(pages.left, top, pages.width, headHeight, INK.wash);
    let x = pages.left;
    columns.forEach((column, place) => {
      const [width, align] = [column.width * scale, alignmentOf(column)];
      const offset = { left: PADDING, center: width / 2, right: width - PADDING }[align ?? 'left'];
      pages.write(headings[place] ?? [], x + offset, top + PADDING, { ...HEADING, align });
      x += width;
    });
    // The library has already chosen the font for this cell.
    pages.use({ size: cell.styles.fontSize, bold: cell.styles.fontStyle === 'bold' });
  }
  function drawTickBox({ cell: { x, y, width, raw }, column: { index } }: CellHookData): void {
    if (columns[index]?.isTickBox && !raw)
      pages.frame(x + (width - TICK_BOX) / 2, y + PADDING, TICK_BOX, TICK_BOX, INK.soft);
  }

  pages.need(headHeight + 30);
  pages.y += headHeight;
  for (const piece of chunks(rows, ROWS_AT_ONCE)) {
    autoTable(pages.pdf, {
      body: piece.map((row) => cellsOf(pages, table.columns, row)),
      theme: 'plain',
      startY: pages.y,
      margin: { top: MARGIN.top + headHeight, bottom: MARGIN.bottom, horizontal: MARGIN.side },
      tableWidth: 'wrap',
      rowPageBreak: 'avoid',
      styles: {
        font: FONT,
        fontSize: 7.5,
        textColor: INK.text,
        cellPadding: PADDING,
        lineColor: INK.rule,
        lineWidth: { bottom: 0.4 },
      },
      columnStyles: Object.fromEntries(styles.entries()),
      willDrawCell: drawHeadings,
      didDrawCell: drawTickBox,
      didDrawPage: ({ cursor }) => {
        pages.y = cursor?.y ?? pages.y;
      },
    });
    await advance(piece.length);
  }
}

export async function drawTable(pages: Pages, table: Table, advance: Advance): Promise<void> {
  const { columns, rows, title, empty = '' } = table;
  if (title) {
    pages.need(rows.length > 0 ? 110 : 30);
    pages.flow(title, SUBHEADING);
    pages.y += PADDING;
  }
  if (rows.length === 0) return pages.flow(empty, { ...BODY, ink: INK.soft });

  const groupAt = columns.findIndex(({ isGroup }) => isGroup);
  for (const [name, group] of groupBy(rows, ({ cells }) => cells[groupAt])) {
    if (groupAt >= 0) {
      if (group[0] !== rows[0]) pages.y += 2 * PADDING;
      pages.need(85);
      pages.flow(String(name ?? t('common.notRecorded')), { ...HEADING, size: 8.5 });
      pages.y += PADDING;
    }
    await drawRows(pages, table, group, advance);
  }
}
