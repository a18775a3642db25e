import { listMyWork } from '@hei/register';
import { formatDay, t } from '@hei/shared';
import type { ReactElement } from 'react';
import { dotted, LinkRow, Row, RowsCard, ShortList } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';
import { PackBadge } from './PackProgress';

/** Draws nothing unless this person has an unfinished work pack. */
export function MyWorkCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const packs = useRegisterQuery(listMyWork).data;
  if (!packs?.length) return null;
  return (
    <RowsCard title={t('packs.mine')} testID="my-work">
      <ShortList>
        {packs.map((pack) => (
          <LinkRow
            key={pack.id}
            icon="briefcase-outline"
            title={pack.name}
            subtitle={dotted(
              t('packs.by', { day: formatDay(pack.finishBy) }),
              t('packs.left', { count: pack.waiting }),
            )}
            testID="my-pack"
            onPress={() => navigation.navigate('WorkPack', { packId: pack.id })}
          >
            {pack.status === 'late' && (
              <Row>
                <PackBadge pack={pack} />
              </Row>
            )}
          </LinkRow>
        ))}
      </ShortList>
    </RowsCard>
  );
}

export function PlanLinksCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <LinkRow
        icon="calendar-outline"
        title={t('plan.title')}
        subtitle={t('plan.homeHint')}
        testID="home-plan"
        onPress={() => navigation.navigate('Plan')}
      />
      <LinkRow
        icon="briefcase-outline"
        title={t('packs.title')}
        subtitle={t('packs.homeHint')}
        testID="home-packs"
        onPress={() => navigation.navigate('WorkPacks')}
      />
    </RowsCard>
  );
}
