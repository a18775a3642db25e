import { chunks, compareNames, groupBy, t } from '@hei/shared';
import { listedIn, selectDocs } from '../database/sql';
import { loadCycleEvidence, type CycleEvidence } from '../queries/lot-cycles';
import type { Reader } from '../register';
import { column, present, table, type TableColumn } from './blocks';
import type { Table } from './document.types';
import { TAGS_IN_A_ROW } from './common-parts';

/** A cycle with the names that it is printed under. */
export interface NamedCycle extends CycleEvidence {
  lotName: string;
  tagOf(id: string): string;
}

export async function loadNamedCycles({ db }: Reader, lotId: string, lotName: string): Promise<NamedCycle[]> {
  const cycles = await loadCycleEvidence(db, lotId);
  const ids = new Set(
    cycles.flatMap(({ pickIds, failedIds, unpickedIds }) => [...pickIds, ...failedIds, ...unpickedIds]),
  );
  const sql = `SELECT json_array(id, doc->>'tagNo') AS doc FROM ${listedIn('equipment', 'id')}`;
  const tags = new Map(await selectDocs<[string, string]>(db, sql, [JSON.stringify([...ids])]));
  return cycles.map((cycle) => ({ ...cycle, lotName, tagOf: (id) => tags.get(id) ?? t('common.notRecorded') }));
}

interface CycleRow {
  cycle: NamedCycle;
}

interface PickRow extends CycleRow {
  tagNo: string;
  result: 'pass' | 'fail' | undefined;
  visit: NamedCycle['visits'][number] | undefined;
}

interface UnpickedRow extends CycleRow {
  effect: 'covered' | 'waiting' | 'none';
  tags: string[];
}

const OUTCOME_TONES = { open: 'primary', clean: 'pass', failed: 'fail', cancelled: 'neutral' } as const;

const CYCLE_COLUMNS: TableColumn<CycleRow>[] = [
  column(t('documents.lot.outcome'), 14, ({ cycle }) => t(`lots.detail.outcome.${cycle.status}`), {
    toneOf: ({ cycle }) => OUTCOME_TONES[cycle.status],
  }),
  column(t('documents.lot.percent'), 12, ({ cycle: { percent } }) => t('documents.lot.percentOf', { percent }), {
    isNumber: true,
  }),
  column(t('documents.lot.members'), 12, ({ cycle }) => cycle.members, { isNumber: true }),
  column(t('documents.lot.picks'), 12, ({ cycle }) => cycle.picks, { isNumber: true }),
  column(t('documents.lot.covered'), 12, ({ cycle }) => cycle.coveredIds.length, { isNumber: true }),
];

const PICK_COLUMNS: TableColumn<PickRow>[] = [
  column(t('reports.column.tagNo'), 22, ({ tagNo }) => tagNo, { isStrong: true }),
  column(t('inspection.record.performed'), 13, ({ visit }) => visit?.day, { isDate: true }),
  column(t('reports.column.grade'), 12, ({ visit }) => visit && t(`terms.grade.${visit.grade}`)),
  column(
    t('reports.column.result'),
    15,
    ({ result }) => t(result ? `terms.answer.${result}` : 'lots.detail.notInspected'),
    {
      toneOf: ({ result }) => result,
    },
  ),
];

const UNPICKED_COLUMNS: TableColumn<UnpickedRow>[] = [
  column(t('documents.lot.effect'), 20, ({ effect }) => t(`documents.lot.effects.${effect}`)),
  column(t('documents.lot.items'), 8, ({ tags }) => tags.length, { isNumber: true }),
  column(t('documents.lot.tags'), 58, ({ tags }) => tags.join(', ')),
];

/** A member that failed the cycle is listed with its picks, even if it was not one. */
function pickRows(cycle: NamedCycle): PickRow[] {
  const [done, failed] = [new Set(cycle.doneIds), new Set(cycle.failedIds)];
  const visits = groupBy(cycle.visits, ({ equipmentId }) => equipmentId);
  return [...new Set([...cycle.pickIds, ...failed])]
    .map((id): PickRow => ({
      cycle,
      tagNo: cycle.tagOf(id),
      result: failed.has(id) ? 'fail' : done.has(id) ? 'pass' : undefined,
      visit: visits.get(id)?.find(({ failure }) => failure) ?? visits.get(id)?.[0],
    }))
    .sort((a, b) => compareNames(a.tagNo, b.tagNo));
}

function unpickedRows(cycle: NamedCycle): UnpickedRow[] {
  const covered = new Set(cycle.coveredIds);
  const effectOn = (id: string): UnpickedRow['effect'] =>
    covered.has(id) ? 'covered' : cycle.status === 'open' ? 'waiting' : 'none';
  return [...groupBy(cycle.unpickedIds, effectOn)].flatMap(([effect, ids]) => {
    const sorted = ids.map((id) => cycle.tagOf(id)).sort(compareNames);
    return [...chunks(sorted, TAGS_IN_A_ROW)].map((tags) => ({ cycle, effect, tags }));
  });
}

/** The cycles, their picks, and their other members. */
export function samplingTables(cycles: NamedCycle[], { namesLots }: { namesLots: boolean }): Table[] {
  const lead = present<TableColumn<CycleRow>>([
    namesLots && column(t('reports.column.lot'), 24, ({ cycle }) => cycle.lotName, { isGroup: true }),
    column(t('documents.lot.opened'), 15, ({ cycle }) => cycle.openedOn, { isDate: true }),
  ]);
  return [
    table(
      [...lead.map((each) => ({ ...each, isGroup: false })), ...CYCLE_COLUMNS],
      cycles.map((cycle) => ({ cycle })),
      { title: t('documents.lot.cycles'), empty: t('documents.lot.noCycles') },
    ),
    table<PickRow>([...lead, ...PICK_COLUMNS], cycles.flatMap(pickRows), { title: t('documents.lot.picks') }),
    table<UnpickedRow>([...lead, ...UNPICKED_COLUMNS], cycles.flatMap(unpickedRows), {
      title: t('documents.lot.unpicked'),
    }),
  ];
}
