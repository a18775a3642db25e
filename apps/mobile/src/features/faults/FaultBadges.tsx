import { daysBetween, formatDay, isLate, t, type FaultState, type TrackedFault } from '@hei/shared';
import type { ReactElement } from 'react';
import { Badge, Row, SeverityBadge, type IconName } from '../../components';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../theme';

interface Props {
  fault: TrackedFault;
}

/** Only a closed fault is green. */
const LOOKS: Record<FaultState, { tone: Tone; icon: IconName }> = {
  raised: { tone: 'neutral', icon: 'construct-outline' },
  'made-safe': { tone: 'primary', icon: 'shield-outline' },
  repaired: { tone: 'primary', icon: 'eye-outline' },
  'set-aside': { tone: 'neutral', icon: 'pause' },
  closed: { tone: 'pass', icon: 'checkmark' },
  withdrawn: { tone: 'neutral', icon: 'remove-circle-outline' },
};

export function FaultStateBadge({ fault: { state, raisedOn, ending } }: Props): ReactElement {
  const label =
    state === 'closed' && ending
      ? t('faults.closedAfter', { count: Math.max(0, daysBetween(raisedOn, ending.on)) })
      : t(`faults.state.${state}`);
  return <Badge {...LOOKS[state]} label={label} testID="fault-state" />;
}

export function DeadlineBadge({ fault }: Props): ReactElement | null {
  const today = useToday();
  if (!fault.isOpen) return null;
  if (isLate(fault, today)) {
    return (
      <Badge tone="fail" icon="alert-circle" label={t('faults.late', { count: daysBetween(fault.fixBy, today) })} />
    );
  }
  if (fault.fixBy === today) return <Badge tone="warning" icon="time" label={t('faults.fixToday')} />;
  return <Badge icon="time-outline" label={t('faults.fixBy', { day: formatDay(fault.fixBy) })} />;
}

export function FaultBadges({ fault }: Props): ReactElement {
  return (
    <Row gap="xs">
      <SeverityBadge severity={fault.severity} />
      <DeadlineBadge fault={fault} />
      {fault.state !== 'raised' && <FaultStateBadge fault={fault} />}
    </Row>
  );
}
