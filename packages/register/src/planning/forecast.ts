// Reads the schedule cache in batches, and runs the rules forward once for each group of alike items. The result is
// kept until the register or the day changes, so that each filter and each bar's list is only a tally of it.

import {
  awaitsPick,
  eligibilityProblems,
  forecastItems,
  forecastLot,
  outOfLot,
  readOutlook,
  type Alike,
  type Concept,
  type Day,
  type ForecastVisit,
  type LotMember,
} from '@hei/shared';
import { nextTask } from '../database/next-task';
import { selectDocs } from '../database/sql';
import { inSteps } from '../import/steps';
import type { Reader, Register } from '../register';
import type { ScheduleRow } from '../schedule/schedule-rows';
import { readInBatches } from './read-in-batches';

const ITEMS_AT_ONCE = 5000;

export interface ForecastItem {
  id: string;
  areaId: string;
  /** Only a lot's members need one. */
  tagKey: string;
}

export interface Forecast {
  visits: ForecastVisit<ForecastItem>[];
  /** One member of each lot that is not eligible to be sampled. */
  unsampled: ForecastItem[];
}

type ByOutlook = Map<string, ForecastItem[]>;

interface LotInputs {
  id: string;
  siteId: string;
  samplePercent: number;
  picksLeft: number | null;
  members: ByOutlook;
  /** One of each kind of member, which is enough to judge its eligibility. */
  kinds: LotMember[];
}

interface Inputs {
  alone: ByOutlook;
  lots: LotInputs[];
}

type Kind = Pick<
  ScheduleRow,
  'areaId' | 'lotId' | 'siteId' | 'zone' | 'environment' | 'protection' | 'band' | 'lotBar'
>;

type Batch = (Kind & { items: [id: string, outlook: string, tagKey: string][] })[];

function readBatch({ db }: Reader, after: number, last: number): Promise<Batch> {
  return selectDocs(
    db,
    `SELECT json_object('areaId', areaId, 'lotId', lotId, 'siteId', siteId, 'zone', zone, 'environment', environment,
       'protection', protection, 'band', band, 'lotBar', lotBar,
       'items', json_group_array(json_array(id, outlook, iif(lotId IS NULL, '', tagKey)))) AS doc
     FROM schedule NOT INDEXED WHERE rowid > ? AND rowid <= ? AND dueOn IS NOT NULL
     GROUP BY areaId, lotId || zone || environment || protection || band || ifnull(lotBar, '')`,
    [after, last],
  );
}

async function readInputs(register: Register): Promise<Inputs> {
  const sql = `SELECT id, lot.siteId, samplePercent, openPicks - openPicksDone AS picksLeft
    FROM lot_state JOIN lot USING (id) WHERE NOT doc->>'deleted'`;
  const stored = await register.read(({ db }) => db.query<Omit<LotInputs, 'members' | 'kinds'>>(sql));
  const lots = new Map<string | null, LotInputs>(
    stored.map((lot) => [lot.id, { ...lot, members: new Map(), kinds: [] }]),
  );
  const alone: ByOutlook = new Map();
  function sort(batch: Batch): void {
    for (const { items, areaId, lotId, ...kind } of batch) {
      const lot = lots.get(lotId);
      lot?.kinds.push({
        ...kind,
        tagNo: '',
        siteId: kind.siteId ?? undefined,
        protection: [...kind.protection] as Concept[],
      });
      const groups = lot?.members ?? alone;
      for (const [id, outlook, tagKey] of items) {
        const alike = groups.get(outlook) ?? [];
        if (alike.push({ id, areaId, tagKey }) === 1) groups.set(outlook, alike);
      }
    }
  }

  await readInBatches(register, readBatch, sort);
  return { alone, lots: [...lots.values()] };
}

const alike = ([text, items]: [string, ForecastItem[]]): Alike<ForecastItem> => ({ outlook: readOutlook(text), items });
const countItems = (groups: Alike<ForecastItem>[]): number => groups.reduce((sum, { items }) => sum + items.length, 0);

async function runForward({ alone, lots }: Inputs, withLots: boolean, today: Day, until: Day): Promise<Forecast> {
  const span = { today, until };
  const forecast: Forecast = { visits: [], unsampled: [] };
  const add = (visits: Forecast['visits']): void => visits.forEach((visit) => forecast.visits.push(visit));
  for await (const step of inSteps([...alone], undefined, ITEMS_AT_ONCE)) add(forecastItems(step.map(alike), span));

  let sincePause = 0;
  for (const { siteId, samplePercent, picksLeft, members, kinds } of lots) {
    const groups = [...members].map(alike);
    if (!withLots) {
      const dissolved = groups.map(({ outlook, items }) => ({ outlook: outOfLot(outlook), items }));
      add(forecastItems(dissolved, span));
    } else if (eligibilityProblems(siteId, kinds).length > 0) {
      forecast.unsampled.push(...(groups[0]?.items.slice(0, 1) ?? []));
      add(forecastItems(groups, span));
    } else {
      // A cycle that has lost a pick can only be cancelled, and then covers nobody.
      const canFinish = countItems(groups.filter(({ outlook }) => awaitsPick(outlook))) === picksLeft;
      if (!canFinish) for (const { outlook } of groups) outlook.awaitedCover = undefined;
      add(forecastLot(groups, samplePercent, span));
    }
    sincePause += countItems(groups);
    if (sincePause < ITEMS_AT_ONCE) continue;
    sincePause = 0;
    await nextTask();
  }
  return forecast;
}

interface Kept {
  inputs: Promise<Inputs>;
  forecasts: Map<string, Promise<Forecast>>;
}

/** Enough for the Plan with lots, the Plan without them, and one shutdown. */
const FORECASTS_KEPT = 3;
const keptFor = new WeakMap<Register, Kept>();

function keep(register: Register): Kept {
  const kept = { inputs: readInputs(register), forecasts: new Map() };
  const forget = (): void => {
    if (keptFor.get(register) === kept) keptFor.delete(register);
    unsubscribe();
  };
  const unsubscribe = register.subscribe((kind) => kind !== 'draft' && forget());
  kept.inputs.catch(forget);
  keptFor.set(register, kept);
  return kept;
}

/** Every inspection from today to the day before `until`. */
export async function getForecast(register: Register, withLots: boolean, today: Day, until: Day): Promise<Forecast> {
  const current = (): Kept => keptFor.get(register) ?? keep(register);
  // Asked for twice, so that a write between two batches has them read again.
  await current().inputs;
  const { inputs, forecasts } = current();
  const key = `${withLots} ${today} ${until}`;
  const forecast = forecasts.get(key) ?? inputs.then((read) => runForward(read, withLots, today, until));
  forecasts.set(key, forecast);
  for (const oldest of [...forecasts.keys()].slice(0, -FORECASTS_KEPT)) forecasts.delete(oldest);
  return forecast;
}
