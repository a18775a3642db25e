import type { CyclePicks } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ResultBadge } from '../../../components';

export function PickResult({ cycle, itemId }: { cycle: CyclePicks; itemId: string }): ReactElement {
  const { t } = useTranslation();
  if (cycle.failedIds.includes(itemId)) return <ResultBadge result="fail" />;
  return cycle.doneIds.includes(itemId) ? (
    <ResultBadge result="pass" />
  ) : (
    <Badge label={t('lots.detail.notInspected')} />
  );
}
