import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeCounts } from '@hei/register';
import { dotted, Tiles } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { openTab } from '../../navigation/navigation-ref';

export const DueCounts = memo(function DueCounts({ counts }: { counts: HomeCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { overdue, dueSoon, openFaults, highFaults, lateFaults } = counts;
  return (
    <Tiles
      testID="home-counts"
      tiles={[
        {
          label: t('home.overdue'),
          value: overdue,
          tone: overdue > 0 ? 'fail' : 'pass',
          testID: 'count-overdue',
          onPress: () => navigation.navigate('EquipmentList', { due: 'overdue' }),
        },
        {
          label: t('home.dueSoon'),
          value: dueSoon,
          tone: dueSoon > 0 ? 'warning' : 'pass',
          testID: 'count-due-soon',
          onPress: () => navigation.navigate('EquipmentList', { due: 'due-soon' }),
        },
        {
          label: t('home.openFaults'),
          value: openFaults,
          note:
            openFaults > 0
              ? dotted(t('home.highFaults', { count: highFaults }), t('home.lateFaults', { count: lateFaults }))
              : undefined,
          tone: highFaults + lateFaults > 0 ? 'fail' : openFaults > 0 ? 'primary' : 'pass',
          testID: 'count-faults',
          onPress: () => openTab('Faults', {}),
        },
      ]}
    />
  );
});
