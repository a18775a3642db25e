import type { Database } from '../database/database.types';
import { readSetting, writeSetting } from '../database/settings';
import type { Answers, ColumnUse, Layout, Reading } from './import.types';
import { plainWords } from './plain-words';
import { isMeaningId } from './questions';

const SETTING = 'importLayouts';
const MOST_REMEMBERED = 30;

/** What holds for the next file with the same headings. Its site, date order and risk scores may differ. */
interface RememberedLayout {
  headings: string;
  /** JSON writes a column that is left out as null. */
  columns?: (ColumnUse | null)[];
  meanings: Answers;
}

const headingsOf = ({ headers }: Layout): string => headers.map(plainWords).join('|');
const readAll = async (db: Database): Promise<RememberedLayout[]> => (await readSetting(db, SETTING)) ?? [];

export async function recallLayout(db: Database, layout: Layout): Promise<RememberedLayout | undefined> {
  const headings = headingsOf(layout);
  return (await readAll(db)).find((known) => known.headings === headings);
}

export async function rememberLayout(db: Database, { layout, choices }: Reading): Promise<void> {
  const meanings = Object.entries(choices.answers).filter(([id]) => isMeaningId(id));
  const columns = choices.columns || layout.isRemembered ? layout.columns : undefined;
  if (!columns && meanings.length === 0) return;
  const headings = headingsOf(layout);
  const others = (await readAll(db)).filter((known) => known.headings !== headings);
  const latest: RememberedLayout = { headings, columns, meanings: Object.fromEntries(meanings) };
  await writeSetting(db, SETTING, [latest, ...others].slice(0, MOST_REMEMBERED));
}

export const countLayouts = async (db: Database): Promise<number> => (await readAll(db)).length;
