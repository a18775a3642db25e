import { addDays, checklistFor, Refusal, t, type AnswerInput, type Grade } from '@hei/shared';
import { generateSample } from '../commands/cycles';
import { submitInspection } from '../commands/inspections';
import { createLot, updateLot } from '../commands/lots';
import { readSetting, SAMPLE_SETTING, writeSetting } from '../database/settings';
import { selectCount } from '../database/sql';
import { createWorkPack, deferInspections } from '../planning';
import type { Register, Transaction } from '../register';
import { commit } from '../store/commit';
import { created, type Edit } from '../store/edits';
import { fileSamplePapers, signOffSoFar } from './sample-audit';
import { SAMPLE_FAULTS, takeFaultStep } from './sample-faults';
import { SAMPLE_HISTORY } from './sample-history';
import { SAMPLE_SITES } from './sample-sites';
import type { Finding, SampleEvent, SampleItem, SampleSite } from './sample.types';

const ENGINEER = 'Inspection engineer';
const INSPECTOR = 'Day shift inspector';
const FIELD_WORK = ['inspect', 'raise', 'make-safe', 'repair', 'close'];

/** Oldest first. */
const EVENTS = [
  ...SAMPLE_HISTORY,
  ...SAMPLE_FAULTS.map(([daysAgo, tag, step]): SampleEvent => ({ daysAgo, does: 'fault', tag, step })),
].sort((a, b) => b.daysAgo - a.daysAgo);

/** By a site's or lot's name, or an item's tag. */
type Ids = Map<string, string>;

function backdated(tx: Transaction, daysAgo: number, author: string, step = 0): Transaction {
  const today = addDays(tx.today, -daysAgo);
  const now = new Date(`${today}T10:00:00`).getTime() + step;
  return { ...tx, author, today, now, orderAt: new Date(now).toISOString() };
}

/** Lets the real commands run inside a transaction that is already open. */
function within(register: Register, tx: Transaction): Register {
  return { ...register, write: (work) => work(tx) };
}

function planSite(tx: Transaction, site: SampleSite, ids: Ids): Edit[] {
  const remember = (name: string): string => ids.set(name, tx.newId()).get(name) as string;
  const siteId = remember(site.name);
  const planItem = (
    areaId: string,
    { tagNo, description, nameplate, risk, detailedDaysAgo, extra }: SampleItem,
  ): Edit =>
    created('equipment', remember(tagNo), {
      areaId,
      tagNo,
      description,
      ...nameplate,
      serial: `${nameplate.model}/0${tagNo.slice(-4)}`,
      likelihood: risk[0],
      consequence: risk[1],
      status: 'active',
      createdOn: addDays(tx.today, -site.enteredDaysAgo),
      enteredDetailedAt: detailedDaysAgo === undefined ? undefined : addDays(tx.today, -detailedDaysAgo),
      ...extra,
    });
  return [
    created('site', siteId, { name: site.name, crewHours: site.crewHours }),
    ...site.areas.flatMap(({ items, ...area }) => {
      const areaId = tx.newId();
      return [created('area', areaId, { ...area, siteId }), ...items.map((item) => planItem(areaId, item))];
    }),
  ];
}

function answersFor(tag: string, grade: Grade, finding?: Finding): Record<string, AnswerInput> {
  const items = SAMPLE_SITES.flatMap((site) => site.areas).flatMap((area) => area.items);
  const { nameplate } = items.find((item) => item.tagNo === tag) as SampleItem;
  return Object.fromEntries(
    checklistFor(nameplate, grade).map(({ id }): [string, AnswerInput] => [
      id,
      id === finding?.checkId
        ? { answer: 'fail', note: finding.note }
        : { answer: id === 'duct-seals' ? 'na' : 'pass' },
    ]),
  );
}

async function replay(register: Register, tx: Transaction, event: SampleEvent, ids: Ids): Promise<void> {
  const idOf = (name: string): string => ids.get(name) as string;
  const isFieldWork = FIELD_WORK.includes(event.does === 'fault' ? event.step.does : event.does);
  const then = backdated(tx, event.daysAgo, isFieldWork ? INSPECTOR : ENGINEER, EVENTS.indexOf(event));
  const past = within(register, then);
  switch (event.does) {
    case 'make-lot': {
      const { lot: name, site, tags, samplePercent, intervalMonths } = event;
      const input = { siteId: idOf(site), name, memberIds: tags.map(idOf), samplePercent, intervalMonths };
      ids.set(name, await createLot(past, input, { tightenLot: true }));
      break;
    }
    case 'ease-lot':
      await updateLot(past, idOf(event.lot), { intervalMonths: event.intervalMonths }, { reason: event.reason });
      break;
    case 'sample':
      await generateSample(past, idOf(event.lot));
      break;
    case 'inspect':
      for (const tag of event.tags) {
        const { grade, finding } = event;
        const answers = answersFor(tag, grade, finding);
        await submitInspection(past, { id: tx.newId(), equipmentId: idOf(tag), grade, answers, fromScan: false });
      }
      break;
    case 'pack': {
      const pack = { name: event.name, inspector: INSPECTOR, finishBy: addDays(then.today, event.days) };
      await createWorkPack(past, pack, event.tags.map(idOf));
      break;
    }
    case 'defer':
      await deferInspections(past, [idOf(event.tag)], { ...event, until: addDays(then.today, event.days) });
      break;
    case 'file-papers':
      await fileSamplePapers(past, then, INSPECTOR);
      break;
    case 'sign-off':
      await signOffSoFar(past, then);
      break;
    case 'fault':
      await takeFaultStep(past, then, idOf(event.tag), event.step);
  }
}

/** Fills an empty register with a plant whose history leads up to today. Loading it again does nothing. */
export function loadSamplePlant(register: Register): Promise<void> {
  return register.write(async (tx) => {
    if (await readSetting(tx.db, SAMPLE_SETTING)) return;
    if ((await selectCount(tx.db, 'site')) > 0) {
      throw new Refusal([{ code: 'not-empty', message: t('refusals.sampleNeedsEmpty') }]);
    }
    const ids: Ids = new Map();
    for (const site of SAMPLE_SITES)
      await commit(backdated(tx, site.enteredDaysAgo, ENGINEER), [planSite(tx, site, ids)]);
    for (const event of EVENTS) await replay(register, tx, event, ids);
    await writeSetting(tx.db, SAMPLE_SETTING, true);
  });
}

export function holdsSampleData(register: Register): Promise<boolean> {
  return register.read(async ({ db }) => (await readSetting<boolean>(db, SAMPLE_SETTING)) ?? false);
}
