/**
 * A fault's state is worked out from what was found and from its events, which are only ever added. An event that
 * relaxes the fault overrides only what its author knew of. So when two devices disagree, in whatever order their
 * events arrive, the fault stays open, at the higher severity and with the earlier deadline.
 */
import { photosIn } from '../checklists/findings';
import { authorAndSender } from '../permissions/actions';
import type { Fault, FaultEvent, FaultEventKind } from '../records';
import { SEVERITIES, type Day, type Severity } from '../types/vocabulary.types';
import { addDays } from '../utils/days';
import { DEFAULT_FIX_DAYS, type FixDays } from './deadlines';
import { defectOf } from './defects';
import { orderEvents, type EventOrder } from './event-order';

/** A repaired fault is still open: it awaits its re-check, or closing. */
export const OPEN_FAULT_STATES = ['raised', 'made-safe', 'repaired'] as const;
/** A fault is set aside only while its item is out of service. */
export const FAULT_STATES = [...OPEN_FAULT_STATES, 'set-aside', 'closed', 'withdrawn'] as const;
export type FaultState = (typeof FAULT_STATES)[number];

type AsFound = Pick<
  Fault,
  'id' | 'equipmentId' | 'inspectionId' | 'checkId' | 'description' | 'note' | 'raisedAt' | 'raisedOn'
>;

export interface TrackedFault extends AsFound {
  /** What is wrong. */
  title: string;
  photos: string[];
  raisedBy: string;
  raisedSeverity: Severity;
  /** The last day on which the defect was seen. */
  lastFoundOn: Day;
  severity: Severity;
  state: FaultState;
  isOpen: boolean;
  fixBy: Day;
  /** Before any regrading, extension or change of its site's periods. */
  firstFixBy: Day;
  owner: string | undefined;
  workOrder: string | undefined;
  /** The events that stand, of those that made it safe, repaired it and ended it. */
  madeSafe: FaultEvent | undefined;
  repair: FaultEvent | undefined;
  ending: FaultEvent | undefined;
  /** It is open because one device ended it while another found it worse, or still there. */
  isDisputed: boolean;
  /** Oldest first. */
  events: FaultEvent[];
}

export interface FaultContext {
  /** Its site's periods. */
  fixDays?: FixDays;
  /** Its item is removed or deleted. */
  isOutOfService?: boolean;
  /** For a fault of format 1, which kept only the wording of its check. */
  checkId?: string;
}

const ENDINGS: FaultEventKind[] = ['closed', 'replaced', 'retired', 'withdrawn'];
const SIGHTINGS: FaultEventKind[] = ['confirmed', 'recheck-failed', 'reopened'];
/** Each says that the defect is still there, or is worse than was thought. */
const OBJECTIONS: FaultEventKind[] = [...SIGHTINGS, 'upgraded'];

export function severityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

export function worstSeverity(severities: readonly Severity[]): Severity | undefined {
  return SEVERITIES.findLast((severity) => severities.includes(severity));
}

const closureId = (fault: Fault): string => `${fault.id}:closure`;

/** Format 1 closed a fault by editing it. */
function storedClosure(fault: Fault): FaultEvent[] {
  if (fault.status === 'open') return [];
  const { equipmentId, version, updatedAt, updatedBy } = fault;
  return [
    {
      id: closureId(fault),
      version,
      createdAt: fault.closedAt ?? updatedAt,
      createdBy: fault.closedBy ?? updatedBy,
      updatedAt,
      updatedBy,
      sentBy: fault.editSentBy,
      deleted: false,
      faultId: fault.id,
      equipmentId,
      kind: 'closed',
      on: fault.closedOn ?? fault.raisedOn,
      note: fault.rectification,
      after: [],
    },
  ];
}

function ofKind({ events }: EventOrder, ...kinds: FaultEventKind[]): FaultEvent[] {
  return events.filter(({ kind }) => kinds.includes(kind));
}

/** Those of the candidates that no event of these kinds was made in knowledge of. */
function notOverridden(order: EventOrder, candidates: FaultEvent[], ...kinds: FaultEventKind[]): FaultEvent[] {
  const overriding = ofKind(order, ...kinds);
  return candidates.filter((event) => !overriding.some((later) => order.knewOf(later, event)));
}

/** The events of these kinds whose authors knew of every event of the opposing kinds. */
function madeAfterAll(order: EventOrder, kinds: FaultEventKind[], opposingKinds: FaultEventKind[]): FaultEvent[] {
  const opposing = ofKind(order, ...opposingKinds);
  return ofKind(order, ...kinds).filter((event) => opposing.every((earlier) => order.knewOf(event, earlier)));
}

function severityOf(fault: Fault, order: EventOrder): Severity {
  const gradings = notOverridden(order, ofKind(order, 'confirmed', 'upgraded', 'downgraded'), 'downgraded');
  const isDowngraded = gradings.some(({ kind, severity }) => kind === 'downgraded' && severity);
  const severities = gradings.flatMap(({ severity }) => severity ?? []);
  return worstSeverity(isDowngraded ? severities : [fault.severity, ...severities]) ?? fault.severity;
}

/** A closure is judged on what its author knew: if the fault was high then, a re-check must have passed. */
function isEarned(fault: Fault, order: EventOrder, ending: FaultEvent): boolean {
  // Format 1 had no re-check, and what it closed stays closed.
  const isFromFormat1 = ending.id === closureId(fault) && fault.defect === undefined && !fault.needsRecheck;
  if (ending.kind !== 'closed' || isFromFormat1) return true;
  const known = { ...order, events: order.events.filter((event) => order.knewOf(ending, event)) };
  return severityOf(fault, known) !== 'high' || madeAfterAll(known, ['recheck-passed'], OBJECTIONS).length > 0;
}

/** A withdrawal says that there never was a defect, so any other ending made apart from it prevails. */
function endingOf(fault: Fault, order: EventOrder): FaultEvent | undefined {
  const earned = madeAfterAll(order, ENDINGS, OBJECTIONS).filter((ending) => isEarned(fault, order, ending));
  const latest = earned.filter((ending) => !earned.some((later) => order.knewOf(later, ending)));
  return latest.find(({ kind }) => kind !== 'withdrawn') ?? latest[0];
}

/** An extension lapses if the fault turns out worse than its engineer knew. */
function extendedTo(order: EventOrder, severity: Severity): Day | undefined {
  return notOverridden(order, ofKind(order, 'extended'), 'extended')
    .filter((event) => severityRank(event.severity ?? 'low') >= severityRank(severity))
    .flatMap(({ fixBy }) => fixBy ?? [])
    .sort()[0];
}

function isDisputed(order: EventOrder): boolean {
  const unopposed = madeAfterAll(order, ENDINGS, OBJECTIONS);
  return notOverridden(order, ofKind(order, ...ENDINGS), ...OBJECTIONS).some((ending) => !unopposed.includes(ending));
}

export function trackFault(fault: Fault, events: readonly FaultEvent[], context: FaultContext = {}): TrackedFault {
  const { fixDays = DEFAULT_FIX_DAYS, isOutOfService = false } = context;
  const order = orderEvents([...storedClosure(fault), ...events]);
  const severity = severityOf(fault, order);
  const ending = endingOf(fault, order);
  // A closure that lacks its re-check still tells of a repair.
  const repair =
    madeAfterAll(order, ['repaired'], SIGHTINGS).at(-1) ?? madeAfterAll(order, ['closed'], SIGHTINGS).at(-1);
  const madeSafe = madeAfterAll(order, ['made-safe'], ['safeguard-lifted', 'reopened', ...ENDINGS]).at(-1);
  const isSetAside = isOutOfService && madeAfterAll(order, ['set-aside'], ['kept', ...OBJECTIONS]).length > 0;

  let state: FaultState = 'raised';
  if (ending) state = ending.kind === 'withdrawn' ? 'withdrawn' : 'closed';
  else if (isSetAside) state = 'set-aside';
  else if (repair) state = 'repaired';
  else if (madeSafe) state = 'made-safe';

  const dueBy = addDays(fault.raisedOn, fixDays[severity]);
  const extension = extendedTo(order, severity);
  const checkId = fault.checkId ?? context.checkId;
  return {
    id: fault.id,
    equipmentId: fault.equipmentId,
    inspectionId: fault.inspectionId,
    checkId,
    description: fault.description,
    title: fault.defect ?? defectOf({ id: checkId, text: fault.description }),
    note: fault.note,
    photos: photosIn(fault),
    raisedAt: fault.raisedAt,
    raisedOn: fault.raisedOn,
    raisedBy: authorAndSender(fault.createdBy, fault.sentBy),
    raisedSeverity: fault.severity,
    lastFoundOn: ofKind(order, ...SIGHTINGS).reduce((last, { on }) => (on > last ? on : last), fault.raisedOn),
    severity,
    state,
    isOpen: !ending && !isSetAside,
    fixBy: extension && extension > dueBy ? extension : dueBy,
    firstFixBy: fault.firstFixBy ?? addDays(fault.raisedOn, DEFAULT_FIX_DAYS[fault.severity]),
    owner: ofKind(order, 'assigned').at(-1)?.owner,
    workOrder: ofKind(order, 'work-order').at(-1)?.workOrder,
    madeSafe,
    repair,
    ending,
    isDisputed: !ending && isDisputed(order),
    events: order.events,
  };
}
