import type { ReactElement } from 'react';
import type { EquipmentSummary } from '@hei/register';
import { assessSuitability, t } from '@hei/shared';
import { Badge } from '../Badge';

/** A warning, so suitable and removed equipment has none. */
export function SuitabilityBadge({ summary: { equipment, area } }: { summary: EquipmentSummary }): ReactElement | null {
  const { status } = assessSuitability(equipment, area);
  if (status === 'suitable' || equipment.status === 'removed') return null;
  const look =
    status === 'unsuitable' ? ({ tone: 'fail', icon: 'close-circle' } as const) : ({ icon: 'help-circle' } as const);
  return <Badge {...look} label={t(`suitability.badge.${status}`)} testID="suitability-badge" />;
}
