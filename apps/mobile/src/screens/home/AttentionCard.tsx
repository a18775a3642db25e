import type { ReactElement } from 'react';
import type { HomeCounts } from '@hei/register';
import { t } from '@hei/shared';
import { LinkRow, RowsCard, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsWide } from '../../hooks/useIsWide';
import { openTab } from '../../navigation/navigation-ref';

const LISTS = {
  lateFaults: { icon: 'alarm-outline', tone: 'fail', filter: undefined },
  unsuitable: { icon: 'close-circle-outline', tone: 'fail', filter: { suitability: 'unsuitable' } },
  needsAssessment: { icon: 'help-circle-outline', tone: 'warning', filter: { suitability: 'needs-assessment' } },
  notYetInstalled: { icon: 'construct-outline', tone: 'neutral', filter: { due: 'not-installed' } },
} as const;
type ListName = keyof typeof LISTS;

export function AttentionRow({ name, count }: { name: ListName; count: number }): ReactElement {
  const navigation = useAppNavigation();
  const { icon, filter } = LISTS[name];
  const tone = count > 0 ? LISTS[name].tone : 'neutral';
  return (
    <LinkRow
      icon={icon}
      tone={tone}
      title={name === 'lateFaults' ? t('dashboard.lateFaults') : t(`home.attention.${name}`)}
      testID={`count-${filter ? Object.values(filter).join() : 'late-faults'}`}
      onPress={() => (filter ? navigation.navigate('EquipmentList', filter) : openTab('Faults', { late: 'true' }))}
    >
      <Text variant="heading" tone={tone}>
        {count}
      </Text>
    </LinkRow>
  );
}

/** The items that the due counts would let pass unnoticed, less those that a wide window's dashboard shows. */
export function AttentionCard({ counts }: { counts: HomeCounts }): ReactElement | null {
  const names: ListName[] = useIsWide() ? ['notYetInstalled'] : ['unsuitable', 'needsAssessment', 'notYetInstalled'];
  const shown = names.filter((name) => counts[name] > 0);
  if (shown.length === 0) return null;
  return (
    <RowsCard testID="home-attention">
      {shown.map((name) => (
        <AttentionRow key={name} name={name} count={counts[name]} />
      ))}
    </RowsCard>
  );
}
