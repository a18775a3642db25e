import { getCyclePicks, type CycleSummary } from '@hei/register';
import { formatDay, type RoundStatus } from '@hei/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, QueryView, RowsCard } from '../../../components';
import { useRegisterQuery } from '../../../hooks/useRegisterQuery';
import type { Tone } from '../../../theme';
import { Expandable } from './Expandable';
import { PickRows } from './PickRows';

const TONES: Record<RoundStatus, Tone> = { open: 'primary', clean: 'pass', failed: 'fail', cancelled: 'neutral' };

function Picks({ cycle }: { cycle: CycleSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useRegisterQuery(getCyclePicks, cycle.lotId, cycle.id)}>
      {(picks) => (
        <>
          <PickRows
            title={t('lots.detail.failedUnpicked')}
            ids={picks.failedIds.filter((id) => !picks.pickIds.includes(id))}
            results={picks}
          />
          <PickRows title={t('lots.detail.picks')} ids={picks.pickIds} results={picks} />
        </>
      )}
    </QueryView>
  );
}

/** Newest first. */
export function PastCyclesCard({ cycles }: { cycles: CycleSummary[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowsCard title={t('lots.detail.pastCycles')}>
      {cycles.map((cycle) => (
        <Expandable
          key={cycle.id}
          title={formatDay(cycle.openedOn)}
          subtitle={t('lots.detail.pastCycle', {
            picks: cycle.picks,
            members: cycle.members,
            percent: cycle.percent,
            count: cycle.saved,
          })}
          badge={<Badge tone={TONES[cycle.status]} label={t(`lots.detail.outcome.${cycle.status}`)} />}
          testID="past-cycle"
        >
          <Picks cycle={cycle} />
        </Expandable>
      ))}
    </RowsCard>
  );
}
