import type { ReactElement } from 'react';
import { daysBetween, formatDay, t, type Band, type Day, type Due, type Severity } from '@hei/shared';
import { useToday } from '../hooks/useToday';
import type { Tone } from '../theme';
import { Badge } from './Badge';

const LEVEL_TONES: Record<Band, Tone> = { low: 'neutral', medium: 'warning', high: 'fail' };

interface DueProps {
  /** Without one, the equipment is removed. */
  due: Pick<Due, 'nextDueAt' | 'status'> | undefined;
  /** Nothing is open on the equipment. Only then is a later date green. */
  isClear?: boolean;
}

/** Overdue is solid and due soon is pale, since their two reds are hard to tell apart. */
export function DueBadge({ due, isClear }: DueProps): ReactElement {
  const today = useToday();
  if (!due) return <Badge icon="remove-circle-outline" label={t('common.due.removed')} />;
  const days = daysBetween(today, due.nextDueAt);
  if (due.status === 'overdue') {
    return <Badge solid tone="fail" icon="alert-circle" label={t('common.due.overdue', { count: -days })} />;
  }
  if (due.status === 'due-soon') {
    return <Badge tone="warning" icon="time" label={t('common.due.soon', { count: days })} />;
  }
  return <Badge tone={isClear ? 'pass' : 'neutral'} label={t('common.due.later', { day: formatDay(due.nextDueAt) })} />;
}

export function DeferredBadge({ until }: { until: Day }): ReactElement {
  return <Badge icon="hourglass" label={t('deferrals.badge', { day: formatDay(until) })} testID="deferred-badge" />;
}

export function BandBadge({ band }: { band: Band }): ReactElement {
  return <Badge tone={LEVEL_TONES[band]} label={t('common.bandBadge', { band: t(`terms.band.${band}`) })} />;
}

export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const label = t('common.severityBadge', { severity: t(`terms.severity.${severity}`) });
  return <Badge tone={LEVEL_TONES[severity]} icon={severity === 'high' ? 'warning' : undefined} label={label} />;
}

export function ResultBadge({ result }: { result: 'pass' | 'fail' }): ReactElement {
  return <Badge tone={result} icon={result === 'pass' ? 'checkmark' : 'close'} label={t(`terms.answer.${result}`)} />;
}
