import type { LotDetail } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../../components';
import { Expandable } from './Expandable';
import { ItemRows } from './ItemRows';

/** The members that a sample does not answer for. */
export function WatchLists({ detail }: { detail: LotDetail }): ReactElement | null {
  const { t } = useTranslation();
  const lists = { needDetailed: detail.needDetailedIds, longUnseen: detail.longUnseenIds };
  const names = (['needDetailed', 'longUnseen'] as const).filter((name) => lists[name].length > 0);
  if (names.length === 0) return null;
  return (
    <RowsCard>
      {names.map((name) => (
        <Expandable
          key={name}
          title={t(`lots.detail.${name}`, { count: lists[name].length })}
          subtitle={t(`lots.detail.${name}Why`)}
        >
          <ItemRows filter={{ ids: lists[name] }} />
        </Expandable>
      ))}
    </RowsCard>
  );
}
