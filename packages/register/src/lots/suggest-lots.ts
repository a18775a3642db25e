import {
  byId,
  chunks,
  compareNames,
  compareText,
  groupBy,
  LONGEST_LOT_MONTHS,
  lotSaving,
  MAX_LOT_MEMBERS,
  MAX_NAME_LENGTH,
  nameKey,
  t,
  type Area,
  type EquipmentType,
  type LotInput,
  type LotSaving,
} from '@hei/shared';
import { nextTask } from '../database/next-task';
import type { Register } from '../register';
import { findRecords } from '../store/read-records';
import { LEFT_OUT_REASONS, readCandidates, type Candidate, type Kind, type LeftOutReason } from './candidates';

const ITEMS_BETWEEN_PAUSES = 2000;
const ROOM_FOR_A_NUMBER = 8;

export const LOT_SPLITS = ['area', 'type', 'maker'] as const;
export type LotSplit = (typeof LOT_SPLITS)[number];

export interface SuggestionChoices {
  splitBy: readonly LotSplit[];
  samplePercent: number;
}

export interface SuggestedLot extends LotSaving {
  /** The same for the same group of items, whatever else has been accepted. */
  key: string;
  siteName: string;
  lot: LotInput;
}

export interface LotSuggestions {
  /** Those that save the most time come first. */
  lots: SuggestedLot[];
  leftOut: { reason: LeftOutReason; ids: string[] }[];
}

function groupKey(kind: Kind, splitBy: readonly LotSplit[]): string {
  const splits = { area: kind.areaId, type: kind.type, maker: kind.maker && nameKey(kind.maker) };
  return [kind.siteId, kind.zone, kind.environment, kind.protection, ...splitBy.map((by) => splits[by])].join();
}

function describe(kind: Kind, splitBy: readonly LotSplit[], area: Area | undefined): string {
  const splits = {
    area: area?.name,
    type: kind.type && t(`fields.type.${kind.type as EquipmentType}`),
    maker: kind.maker,
  };
  return [
    ...LOT_SPLITS.map((by) => splitBy.includes(by) && splits[by]),
    t('equipment.concepts', { codes: [...kind.protection].join(' ') }),
    t('terms.zone', { zone: kind.zone }),
    t(`terms.environment.${kind.environment}`),
  ]
    .filter(Boolean)
    .join(', ')
    .slice(0, MAX_NAME_LENGTH - ROOM_FOR_A_NUMBER);
}

/** Numbers the name if its site has it already, and adds it to `taken`. */
function claimName(taken: Set<string>, siteId: string, wanted: string): string {
  let name = wanted;
  for (let number = 2; taken.has(siteId + nameKey(name)); number++) name = `${wanted} (${number})`;
  taken.add(siteId + nameKey(name));
  return name;
}

/** A group too large for one lot is cut into even runs of tag numbers. */
function lotSized(items: Candidate[]): Iterable<Candidate[]> {
  items.sort((a, b) => compareText(a.tagKey, b.tagKey));
  return chunks(items, Math.ceil(items.length / Math.ceil(items.length / MAX_LOT_MEMBERS)));
}

/** The lots that the items in no lot could form, with what each would save, and why the rest are left out. */
export async function suggestLots(
  register: Register,
  { splitBy, samplePercent }: SuggestionChoices,
): Promise<LotSuggestions> {
  const kinds = await readCandidates(register, splitBy.includes('maker'));
  const siteIds = [...new Set(kinds.flatMap(({ siteId }) => siteId ?? []))];
  const areaIds = [...new Set(kinds.map(({ areaId }) => areaId))];
  const { today, sites, areas, existing } = await register.read(async ({ db, today }) => ({
    today,
    sites: byId(await findRecords(db, 'site', 'id', siteIds)),
    areas: byId(await findRecords(db, 'area', 'id', areaIds)),
    existing: await findRecords(db, 'lot', 'siteId', siteIds),
  }));
  const taken = new Set(existing.flatMap(({ deleted, siteId, name }) => (deleted ? [] : siteId + nameKey(name))));

  const lots: SuggestedLot[] = [];
  const left: Pick<Kind, 'bar' | 'items'>[] = kinds.filter(({ bar }) => bar);
  const free = kinds.filter(({ bar }) => !bar);
  let sincePause = 0;
  for (const group of groupBy(free, (kind) => groupKey(kind, splitBy)).values()) {
    const [kind] = group;
    const site = sites.get(kind.siteId ?? '');
    for (const items of lotSized(group.flatMap((each) => each.items))) {
      if (!site || items.length === 1) {
        left.push({ bar: 'alone', items });
        continue;
      }
      sincePause += items.length;
      if (sincePause > ITEMS_BETWEEN_PAUSES) {
        sincePause = items.length;
        await nextTask();
      }
      const saving = lotSaving(items, samplePercent, site, today);
      if (saving.inspectionsSaved <= 0 || saving.minutesSaved <= 0) {
        left.push({ bar: 'no-saving', items });
        continue;
      }
      const name = claimName(taken, site.id, describe(kind, splitBy, areas.get(kind.areaId)));
      const memberIds = items.map(({ id }) => id);
      const lot = { siteId: site.id, name, memberIds, samplePercent, intervalMonths: LONGEST_LOT_MONTHS };
      lots.push({ key: `${memberIds[0]} ${memberIds.length}`, siteName: site.name, lot, ...saving });
    }
  }

  lots.sort((a, b) => b.minutesSaved - a.minutesSaved || compareNames(a.lot.name, b.lot.name));
  const byReason = groupBy(left, ({ bar }) => bar);
  const leftOut = LEFT_OUT_REASONS.flatMap((reason) => {
    const ids = byReason.get(reason)?.flatMap(({ items }) => items.map(({ id }) => id));
    return ids ? { reason, ids } : [];
  });
  return { lots, leftOut };
}
