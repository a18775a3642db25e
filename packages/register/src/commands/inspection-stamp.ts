import { assessRisk, computeSchedule, dueAsOf, openPickOf, termsAt, type Inspection } from '@hei/shared';
import type { Transaction } from '../register';
import type { ItemFacts } from '../schedule/load-facts';

type Circumstances = Pick<Inspection, 'place' | 'unit'>;

/** Where the item is and what it is. An inspection keeps both, so that later edits rewrite no report and no cycle. */
export function circumstancesOf({ equipment, area, site, lot, factors, surroundings }: ItemFacts): Circumstances {
  const { zone, environment } = surroundings;
  return {
    place: area && { siteId: area.siteId, siteName: site?.name, areaId: area.id, areaName: area.name, zone: area.zone },
    unit: {
      zone,
      environment,
      protection: equipment.protection,
      band: assessRisk(factors, surroundings).band,
      isOffLotSite: (lot && lot.siteId !== area?.siteId) || undefined,
    },
  };
}

type Stamp = Circumstances &
  Pick<
    Inspection,
    'dueGrade' | 'performedAt' | 'performedOn' | 'orderAt' | 'cycleId' | 'recallIds' | 'installationId' | 'terms'
  >;

/** The fields that the schedule needs on an inspection that is made now. */
export function inspectionStamp({ now, today, orderAt }: Transaction, facts: ItemFacts): Stamp {
  const schedule = computeSchedule(facts);
  return {
    dueGrade: dueAsOf(schedule, today).nextGrade,
    performedAt: new Date(now).toISOString(),
    performedOn: today,
    orderAt,
    cycleId: openPickOf(facts)?.id,
    recallIds: schedule.recallIds.length > 0 ? schedule.recallIds : undefined,
    installationId: facts.installations.at(-1)?.id,
    terms: termsAt(facts, { day: today, order: orderAt }),
    ...circumstancesOf(facts),
  };
}
