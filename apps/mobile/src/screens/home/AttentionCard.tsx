import type { ReactElement } from 'react';
import type { HomeCounts } from '@hei/register';
import { t } from '@hei/shared';
import { LinkRow, RowsCard, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LISTS = [
  { count: 'unsuitable', icon: 'close-circle-outline', tone: 'fail', filter: { suitability: 'unsuitable' } },
  {
    count: 'needsAssessment',
    icon: 'help-circle-outline',
    tone: 'warning',
    filter: { suitability: 'needs-assessment' },
  },
  { count: 'notYetInstalled', icon: 'construct-outline', tone: 'neutral', filter: { due: 'not-installed' } },
] as const;

/** The items that the due counts would let pass unnoticed. It is left out while there are none. */
export function AttentionCard({ counts }: { counts: HomeCounts }): ReactElement | null {
  const navigation = useAppNavigation();
  const lists = LISTS.filter(({ count }) => counts[count] > 0);
  if (lists.length === 0) return null;
  return (
    <RowsCard testID="home-attention">
      {lists.map(({ count, icon, tone, filter }) => (
        <LinkRow
          key={count}
          icon={icon}
          tone={tone}
          title={t(`home.attention.${count}`)}
          testID={`count-${Object.values(filter).join()}`}
          onPress={() => navigation.navigate('EquipmentList', filter)}
        >
          <Text variant="heading" tone={tone}>
            {counts[count]}
          </Text>
        </LinkRow>
      ))}
    </RowsCard>
  );
}
