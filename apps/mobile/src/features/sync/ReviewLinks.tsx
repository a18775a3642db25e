import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Register } from '@hei/register';
import { LinkRow, RowsCard } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRegisterQuery } from '../../hooks/useRegisterQuery';

const LISTS = ['conflicts', 'duplicates'] as const;

interface Props {
  count(register: Register): Promise<{ conflicts: number; duplicates?: number }>;
}

/** Leads to what a restored backup left to settle. With nothing to settle it draws nothing. */
export function ReviewLinks({ count }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: counts } = useRegisterQuery(count);
  const lists = LISTS.filter((list) => counts?.[list]);
  if (lists.length === 0) return null;
  return (
    <RowsCard>
      {lists.map((list) => (
        <LinkRow
          key={list}
          icon="warning"
          tone="warning"
          title={t(`sync.count.${list}`, { count: counts?.[list] })}
          subtitle={t('backup.review.origin')}
          testID={`review-${list}`}
          onPress={() => navigation.navigate('Review', { list })}
        />
      ))}
    </RowsCard>
  );
}
