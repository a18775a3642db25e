import { addDays, addMonths, formatDay, localDay, parseOrRefuse, refuse, t, type Day } from '@hei/shared';
import { auditCompetence } from '../../audit/competence';
import { listDecisions } from '../../audit/decisions';
import { listedIn, selectDocs } from '../../database/sql';
import { countEquipment } from '../../queries/equipment-list';
import { selectFaults, summariseFaults } from '../../queries/faults';
import { getHomeCounts, listSites } from '../../queries/overview';
import type { Reader, Register } from '../../register';
import { periodSchema, selectPeriod, type Period } from '../../reports/inspection-report';
import { madeAtSite } from '../../reports/place-of-inspection';
import { notice, section } from '../blocks';
import type { DocumentJob, PrintedDocument, Section } from '../document.types';
import { partOf, readAll } from '../job';
import { listPackWarnings } from './device-warnings';
import { readGaps, readOverdue } from './item-tables';
import { areasTable, lotTables, openFaultsTable, periodEndSection } from './plant-tables';
import type { PackScope } from './scope';
import { chartsOf, figuresOf, METHOD, type Charted } from './summary';
import { competenceBlocks, decisionsTable } from './people-tables';

const STEPS = 7;

/** The twelve months that end today. */
export function usualPackPeriod(today: Day): Period {
  return { from: addDays(addMonths(today, -12), 1), to: today };
}

type Result = Charted['results'][number];

/** By where each was made, and not by where its item is now. */
function readResults(register: Register, scope: PackScope, job: DocumentJob): Promise<Result[]> {
  async function load({ db }: Reader, ids: string[]): Promise<Result[]> {
    const sql = `SELECT json_quote(iif(doc->>'voided' IS NULL, doc->>'result', 'voided')) AS doc
      FROM ${listedIn('inspection', 'id')}`;
    return selectDocs(db, sql, [JSON.stringify(await madeAtSite(db, ids, scope.siteId))]);
  }
  return readAll(register, () => selectPeriod(scope), load, job);
}

export async function describeAuditPack(
  register: Register,
  scope: PackScope,
  job: DocumentJob,
): Promise<PrintedDocument> {
  const { from, to } = parseOrRefuse(periodSchema, scope);
  const { siteId } = scope;
  const today = localDay(register.now());
  const sites = (await listSites(register)).filter(({ id }) => !siteId || id === siteId);
  if (siteId && sites.length === 0) refuse('gone', t('refusals.gone'));
  const onlySite = sites.length === 1 ? sites[0] : undefined;

  // Replaying a past day takes longer than all the rest.
  const presentShare = to < today ? 0.3 : 1;
  const step = (index: number): DocumentJob =>
    partOf(job, (presentShare * index) / STEPS, (presentShare * (index + 1)) / STEPS);
  const warnings = await listPackWarnings(register);
  const { equipment } = siteId && onlySite ? onlySite : await getHomeCounts(register);
  const dueSoon = await countEquipment(register, { siteId, due: 'due-soon' });
  const overdue = await readOverdue(register, scope, step(0));
  const faults = await readAll(register, selectFaults({ siteId, sort: 'fixBy' }), summariseFaults, step(1));
  const gaps = await readGaps(register, scope, step(2));
  const results = await readResults(register, scope, step(3));
  const competence = await auditCompetence(register, scope, step(4).onProgress);
  const decisions = await listDecisions(register, scope, step(5).onProgress);
  const severities = faults.map(({ fault }) => fault.severity);

  const summary = section(
    undefined,
    warnings.length > 0 && notice('warning', t('auditPack.incomplete.title'), warnings.join(' ')),
    figuresOf({
      equipment,
      overdue: overdue.ages.length,
      unsuitable: gaps.unsuitable.rows.length,
      needsAssessment: gaps.unassessed.rows.length,
      inspections: results.length,
      openFaults: faults.length,
      highFaults: severities.filter((severity) => severity === 'high').length,
      lateFaults: faults.filter(({ daysLate }) => daysLate > 0).length,
      neverInspected: gaps.neverInspected.rows.length,
      missed: gaps.missed.rows.length,
      lapses: competence.lapses.length,
      decisions: decisions.length,
    }),
    chartsOf({
      equipment,
      dueSoon,
      ages: overdue.ages,
      severities,
      results,
    }),
    { kind: 'contents' },
  );
  const chapters: Section[] = [
    { ...section(t('auditPack.section.method'), ...METHOD), startsPage: true },
    section(t('auditPack.section.areas'), await areasTable(register, sites)),
    section(t('auditPack.section.overdue'), overdue.table),
    section(t('auditPack.section.faults'), openFaultsTable(faults)),
    section(t('auditPack.section.gaps'), ...Object.values(gaps)),
    section(
      t('auditPack.section.lots'),
      { kind: 'text', text: t('auditPack.lotsIntro') },
      ...(await lotTables(register, scope, step(6))),
    ),
    section(t('auditPack.section.people'), ...competenceBlocks(competence)),
    section(t('auditPack.section.decisions'), decisionsTable(decisions)),
  ];
  if (to < today) chapters.push(await periodEndSection(register, scope, partOf(job, presentShare, 1)));

  const site = onlySite ?? { name: t('auditPack.allSites') };
  return {
    kindName: t('auditPack.title'),
    title: site.name,
    subtitle: t('auditPack.subtitle', { from: formatDay(from), to: formatDay(to), today: formatDay(today) }),
    site,
    fileName: `audit-pack-${to}-${site.name}`,
    sections: [
      summary,
      ...chapters.map((chapter, index) => ({
        ...chapter,
        title: t('auditPack.numbered', { number: index + 1, title: chapter.title ?? '' }),
      })),
    ],
  };
}
