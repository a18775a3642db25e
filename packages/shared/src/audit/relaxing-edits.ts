import { DEFAULT_FIX_DAYS } from '../faults';
import type { Entity, Revision } from '../records';
import { zoneLevel } from '../rules/risk';
import {
  DUST_GROUPS,
  ENVIRONMENTS,
  GAS_GROUPS,
  GRADES,
  SEVERITIES,
  TEMP_CLASSES,
  type Zone,
} from '../types/vocabulary.types';

export type DecisionKind =
  | 'risk'
  | 'zone'
  | 'void'
  | 'extension'
  | 'deferral'
  | 'deletion'
  | 'removal'
  | 'verdict'
  | 'severity'
  | 'withdrawal'
  | 'sampling'
  | 'competence'
  | 'conditions'
  | 'other';

type Test = (from: unknown, to: unknown) => boolean;

const fell: Test = (from, to) => (to as number | string) < (from as number | string);
const rose: Test = (from, to) => fell(to, from);
const isSet: Test = (_, to) => Boolean(to);
const lostText: Test = (from, to) => !String(to ?? '').includes(String(from ?? ''));
/** A blank counts as the least demanding. */
const fellIn =
  (order: readonly unknown[]): Test =>
  (from, to) =>
    order.indexOf(to) < order.indexOf(from);

/** By type and field, the changes that relax something, whether or not a date moved on that day. */
const RELAXING: Partial<Record<Entity, Record<string, [DecisionKind, Test]>>> = {
  equipment: {
    likelihood: ['risk', fell],
    consequence: ['risk', fell],
    movable: ['risk', fellIn(['yes', 'opened-often'])],
    status: ['removal', (_, to) => to === 'removed'],
    verdict: ['verdict', isSet],
    specialConditions: ['conditions', lostText],
  },
  area: {
    zone: ['zone', (from, to) => zoneLevel(to as Zone) > zoneLevel(from as Zone)],
    environment: ['zone', fellIn(ENVIRONMENTS)],
    gasGroup: ['zone', fellIn(GAS_GROUPS)],
    dustGroup: ['zone', fellIn(DUST_GROUPS)],
    tempClass: ['zone', fellIn(TEMP_CLASSES)],
    maxSurfaceTemp: ['zone', (from, to) => rose(from, to ?? Infinity)],
  },
  site: Object.fromEntries(
    SEVERITIES.map((severity) => {
      const usual = DEFAULT_FIX_DAYS[severity];
      return [`${severity}FixDays`, ['extension', (from, to) => rose(from ?? usual, to ?? usual)]];
    }),
  ),
  lot: { chosenPercent: ['sampling', fell], intervalMonths: ['sampling', rose] },
  cycle: { cancelledAt: ['sampling', isSet] },
  inspection: { voided: ['void', isSet] },
  qualification: {
    person: ['competence', isSet],
    otherNames: ['competence', (from, to) => lostText(to, from)],
    validFrom: ['competence', fell],
    expiresOn: ['competence', rose],
    highestGrade: ['competence', (from, to) => fellIn(GRADES)(to, from)],
  },
  certificate: { specialConditions: ['conditions', lostText] },
};

/** What an edit relaxed, if anything. One that was asked for a reason always did. */
export function relaxedBy({ entity, changes, reason }: Revision): DecisionKind | undefined {
  if (changes.some(({ field, to }) => field === 'deleted' && to)) return entity === 'workPack' ? undefined : 'deletion';
  for (const { field, from, to } of changes) {
    const [kind, relaxes] = RELAXING[entity]?.[field] ?? [];
    if (relaxes?.(from, to)) return kind;
  }
  return reason ? 'other' : undefined;
}
