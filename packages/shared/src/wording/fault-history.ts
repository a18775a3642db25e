import type { TrackedFault } from '../faults';
import { t } from '../i18n';
import { authorAndSender } from '../permissions';
import type { FaultEvent } from '../records';
import { formatDay, formatInstant, localDay } from '../utils/days';
import { dotted } from './dotted';

/** A line of a fault's history: an event, or the raising that comes before them all. */
export type Happening = Partial<Omit<FaultEvent, 'kind'>> &
  Pick<FaultEvent, 'id' | 'on' | 'createdAt' | 'createdBy'> & { kind: FaultEvent['kind'] | 'raised' };

/** It names the day only if that is not the day on which it was recorded. */
export function whatHappened({
  kind,
  severity,
  safeguard,
  fixBy,
  owner = '',
  workOrder = '',
  on,
  createdAt,
}: Happening): string {
  const isCleared = (kind === 'assigned' || kind === 'work-order') && !owner && !workOrder;
  const event = isCleared
    ? t(`faults.cleared.${kind}`)
    : t(`faults.event.${kind}`, {
        owner,
        workOrder,
        severity: severity ? t(`terms.severity.${severity}`).toLowerCase() : '',
        safeguard: safeguard ? t(`faults.safeguard.${safeguard}`).toLowerCase() : '',
        fixBy: fixBy ? formatDay(fixBy) : '',
      });
  return on === localDay(createdAt) ? event : t('faults.happenedOn', { event, day: formatDay(on) });
}

export function whoAndWhen({ createdBy, sentBy, createdAt }: Happening): string {
  return dotted(authorAndSender(createdBy, sentBy), formatInstant(createdAt));
}

/** Oldest first. */
export function happeningsOf(fault: TrackedFault): Happening[] {
  const { id, raisedOn: on, raisedAt: createdAt, raisedBy: createdBy, raisedSeverity: severity } = fault;
  return [{ id, kind: 'raised', on, createdAt, createdBy, severity }, ...fault.events];
}
