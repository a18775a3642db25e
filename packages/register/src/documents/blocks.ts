import type { ExportColumn } from '../export/table-file';
import type { Block, CaptionedPhoto, Column, Notice, Section, Table, Tone } from './document.types';

/** Lets a list hold `condition && item`. */
type Maybe<Item> = Item | false | '' | undefined | null;

export const present = <Item>(items: Maybe<Item>[]): Item[] => items.filter((item): item is Item => !!item);

export interface TableColumn<Item> extends Column, ExportColumn<Item> {
  toneOf?(item: Item): Maybe<Tone>;
}

export function column<Item>(
  heading: string,
  width: number,
  cellOf: TableColumn<Item>['cellOf'],
  options?: Partial<TableColumn<Item>>,
): TableColumn<Item> {
  return { heading, width, cellOf, ...options };
}

export function table<Item>(
  columns: TableColumn<Item>[],
  items: readonly Item[],
  options?: Pick<Table, 'title' | 'empty'>,
): Table {
  const rows = items.map((item) => ({
    cells: columns.map((each) => each.cellOf(item)),
    tones: columns.map((each) => each.toneOf?.(item) || undefined),
  }));
  return { kind: 'table', columns, rows, ...options };
}

/** Leaves out those with nothing to say. */
export function facts(...pairs: [label: string, text: Maybe<string | number>][]): Block {
  const said = pairs.filter(([, text]) => text || text === 0);
  return { kind: 'facts', facts: said.map(([label, text]) => ({ label, text: String(text) })) };
}

export function notice(tone: Tone, title: string, text?: string): Notice {
  return { kind: 'notice', tone, title, text };
}

export function captioned(hashes: Maybe<string>[] | undefined, caption: string): CaptionedPhoto[] {
  return present(hashes ?? []).map((hash) => ({ hash, caption }));
}

function hasContent(block: Block): boolean {
  if (block.kind === 'table') return block.rows.length > 0 || block.empty !== undefined;
  if (block.kind === 'facts') return block.facts.length > 0;
  return block.kind !== 'photos' || block.photos.length > 0;
}

/** One that is left with no blocks is not printed. */
export function section(title: string | undefined, ...blocks: Maybe<Block>[]): Section {
  return { title, blocks: present(blocks).filter(hasContent) };
}

export const lines = (...parts: Maybe<string>[]): string => present(parts).join('\n');
