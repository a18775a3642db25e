import {
  byId,
  compareText,
  dotted,
  relaxedBy,
  t,
  type Checklist,
  type DecisionKind,
  type Entity,
  type FaultEventKind,
  type Inspection,
  type TypedRecord,
} from '@hei/shared';
import { CREATED_AT } from '../database/activity-index';
import type { Database } from '../database/database.types';
import { readInBatches } from '../export/read-in-batches';
import type { OnProgress } from '../import/import.types';
import { between } from '../import/steps';
import type { Reader, Register } from '../register';
import type { Period } from '../reports/inspection-report';
import { placesAt } from '../reports/place-of-inspection';
import { findRecords, liveRecords } from '../store/read-records';
import { instantsAround } from './days-as-instants';
import { logLinesOf, type LogLine } from './log-lines';

export interface AuditScope extends Period {
  /** Left out, it is every site. */
  siteId?: string;
}

export interface Decision extends LogLine {
  kind: DecisionKind;
}

const EVENT_DECISIONS: Partial<Record<FaultEventKind, DecisionKind>> = {
  downgraded: 'severity',
  extended: 'extension',
  withdrawn: 'withdrawal',
};

/** Each type that can hold a decision, with the condition that its candidates meet. */
const SOURCES: [Entity, string][] = [
  ['revision', 'true'],
  ['faultEvent', `doc->>'kind' IN ('${Object.keys(EVENT_DECISIONS).join(`', '`)}')`],
  ['deferral', 'true'],
  ['inspection', `instr(doc, '"severityReason":') > 0`],
];

function kindOf({ entity, payload }: TypedRecord): DecisionKind | undefined {
  if (entity === 'revision') return relaxedBy(payload);
  if (entity === 'faultEvent') return EVENT_DECISIONS[payload.kind];
  return entity === 'deferral' ? 'deferral' : 'severity';
}

/** One for each failed check that the inspector graded below its suggested severity. */
function loweredIn(
  { remarks, checklistId = '' }: Inspection,
  decision: Decision,
  checklists: Map<string, Checklist>,
): Decision[] {
  const checks = checklists.get(checklistId)?.checks ?? [];
  return remarks.flatMap(({ checkId, text, severityReason: why }) => {
    const what = dotted(t('activity.loweredAtCheck'), text ?? checks.find(({ id }) => id === checkId)?.text);
    return why ? { ...decision, id: `${decision.id}/${checkId}`, what, why } : [];
  });
}

/** Puts each line about an item under the site that the item was on then, so that a move hides nothing from an audit. */
async function atSitesOfTheTime(db: Database, lines: LogLine[]): Promise<LogLine[]> {
  const places = await placesAt(
    db,
    lines.map(({ path }) => path.find(({ entity }) => entity === 'equipment')?.payload.id),
    lines.map(({ at }) => at),
  );
  const siteIds = places.flatMap(({ siteId }) => siteId ?? []);
  const sites = byId(await findRecords(db, 'site', 'id', siteIds));
  return lines.map((line, index) => {
    const site = sites.get(places[index]?.siteId ?? '');
    return site ? { ...line, siteId: site.id, siteName: site.name } : line;
  });
}

async function loadDecisions({ db }: Reader, entity: Entity, ids: string[]): Promise<Decision[]> {
  const payloads = await findRecords(db, entity, 'id', ids);
  const records = payloads.map((payload) => ({ entity, payload }) as TypedRecord).filter(kindOf);
  const checklists = byId(entity === 'inspection' ? await liveRecords(db, 'checklist') : []);
  const lines = await atSitesOfTheTime(db, await logLinesOf(db, records));
  return lines.flatMap((line, index) => {
    const record = records[index] as TypedRecord;
    const decision = { ...line, kind: kindOf(record) as DecisionKind };
    return record.entity === 'inspection' ? loweredIn(record.payload, decision, checklists) : decision;
  });
}

/**
 * Every decision of the period that relaxed something, oldest first. One that belongs to no site, such as a changed
 * certificate, is listed for each.
 */
export async function listDecisions(
  register: Register,
  scope: AuditScope,
  onProgress?: OnProgress,
): Promise<Decision[]> {
  const batches: Decision[][] = [];
  for (const [index, [entity, condition]] of SOURCES.entries()) {
    const sql = `${entity} WHERE ${CREATED_AT} >= ? AND ${CREATED_AT} < ? AND ${condition}`;
    const found = readInBatches(
      register,
      () => ({ from: { sql, params: instantsAround(scope) }, order: 'rowid' }),
      (reader, ids) => loadDecisions(reader, entity, ids),
      between(index / SOURCES.length, (index + 1) / SOURCES.length, onProgress),
    );
    for await (const batch of found)
      batches.push(batch.filter(({ siteId }) => !scope.siteId || !siteId || siteId === scope.siteId));
  }
  return batches.flat().sort((a, b) => compareText(a.at, b.at) || compareText(a.title, b.title));
}
