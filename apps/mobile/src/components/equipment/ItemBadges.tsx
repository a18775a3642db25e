import type { ReactElement } from 'react';
import type { EquipmentSummary } from '@hei/register';
import { t, type Severity } from '@hei/shared';
import { Badge } from '../Badge';
import { DeferredBadge, DueBadge } from '../StatusBadges';

interface Props {
  summary: EquipmentSummary;
}

/** Green only if the item is in date, has no open fault, and is known to be suitable. */
export function ItemDueBadge({ summary: { due, worstFault, suitability, isNotYetInstalled } }: Props): ReactElement {
  if (isNotYetInstalled) return <Badge icon="construct-outline" label={t('equipmentList.due.not-installed')} />;
  return <DueBadge due={due} isClear={!worstFault && suitability === 'suitable'} />;
}

export function WorstFaultBadge({ severity }: { severity: Severity }): ReactElement {
  return (
    <Badge
      tone={severity === 'high' ? 'fail' : 'warning'}
      icon="warning"
      label={t(`equipmentList.fault.${severity}`)}
    />
  );
}

type OpenIssues = Pick<EquipmentSummary, 'due' | 'deferral' | 'worstFault' | 'suitability'>;

/** What is open on an item: a deferral, its worst fault, and any doubt that it suits its area. Every list shows it. */
export function OpenIssueBadges({ summary }: { summary: OpenIssues }): ReactElement {
  const { due, deferral, worstFault, suitability } = summary;
  const isUnsuitable = suitability === 'unsuitable';
  return (
    <>
      {deferral && <DeferredBadge until={deferral.until} />}
      {worstFault && <WorstFaultBadge severity={worstFault} />}
      {due && suitability !== 'suitable' && (
        <Badge
          tone={isUnsuitable ? 'fail' : 'neutral'}
          icon={isUnsuitable ? 'close-circle' : 'help-circle'}
          label={t(`equipmentList.suitability.${suitability}`)}
          testID="suitability-badge"
        />
      )}
    </>
  );
}

/** When it is due, for which grade, and what is open on it. */
export function ItemBadges({ summary }: Props): ReactElement {
  return (
    <>
      <ItemDueBadge summary={summary} />
      {summary.due && <Badge tone="primary" label={t(`terms.grade.${summary.due.nextGrade}`)} />}
      <OpenIssueBadges summary={summary} />
    </>
  );
}
