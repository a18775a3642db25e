import type { CycleSummary } from '@hei/register';
import { formatDay, type RoundStatus } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, RowsCard } from '../../../components';
import type { Tone } from '../../../theme';
import { Expandable } from './Expandable';
import { ItemRows } from './ItemRows';
import { PickResult } from './PickResult';

const TONES: Record<RoundStatus, Tone> = { open: 'primary', clean: 'pass', failed: 'fail', cancelled: 'neutral' };

/** Newest first. */
export function PastCyclesCard({ cycles }: { cycles: CycleSummary[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard title={t('lots.detail.pastCycles')}>
      {cycles.map((cycle, index) => (
        <Expandable
          key={cycles.length - index}
          title={formatDay(cycle.openedOn)}
          subtitle={t('lots.detail.pastCycle', {
            picks: cycle.pickIds.length,
            members: cycle.members,
            percent: cycle.percent,
            count: cycle.saved,
          })}
          badge={<Badge tone={TONES[cycle.status]} label={t(`lots.detail.outcome.${cycle.status}`)} />}
          testID="past-cycle"
        >
          <ItemRows
            filter={{ ids: cycle.pickIds }}
            badge={({ equipment }) => <PickResult cycle={cycle} itemId={equipment.id} />}
          />
        </Expandable>
      ))}
    </RowsCard>
  );
}
