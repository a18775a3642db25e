import { countListed, type CyclePicks } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Heading, ResultBadge, Text } from '../../../components';
import type { DueRowProps } from '../../../features/equipment/DueRow';
import { SKIP, useRegisterQuery } from '../../../hooks/useRegisterQuery';
import { ItemRows } from './ItemRows';

function PickResult({ cycle, itemId }: { cycle: CyclePicks; itemId: string }): ReactElement {
  const { t } = useTranslation();
  if (cycle.failedIds.includes(itemId)) return <ResultBadge result="fail" />;
  return cycle.doneIds.includes(itemId) ? (
    <ResultBadge result="pass" />
  ) : (
    <Badge label={t('lots.detail.notInspected')} />
  );
}

interface Props extends Pick<DueRowProps, 'opens' | 'testID'> {
  title: string;
  ids: string[];
  /** Shows each item's result in this cycle, in place of its due date. */
  results?: CyclePicks;
}

/** Some of a cycle's items. A deleted one has no row, so it is counted beneath them. */
export function PickRows({ title, ids, results, ...row }: Props): ReactElement | null {
  const { t } = useTranslation();
  const listed = useRegisterQuery(countListed, ids.length > 0 ? { ids } : SKIP).data;
  if (ids.length === 0) return null;
  const deleted = listed ? ids.length - listed.equipment - listed.removed : 0;
  return (
    <View>
      <Heading level={3} variant="label" tone="secondary">
        {title}
      </Heading>
      <ItemRows
        {...row}
        filter={{ ids }}
        badge={results && (({ equipment }) => <PickResult cycle={results} itemId={equipment.id} />)}
      />
      {deleted > 0 && <Text testID="deleted-picks">{t('lots.detail.deletedItems', { count: deleted })}</Text>}
    </View>
  );
}
