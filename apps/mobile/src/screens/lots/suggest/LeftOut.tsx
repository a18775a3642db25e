import type { LotSuggestions } from '@hei/register';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided, RowsCard } from '../../../components';
import { Expandable } from '../detail/Expandable';
import { ItemRows } from '../detail/ItemRows';

/** The items in no lot and no suggestion, by reason. */
export function LeftOut({ groups }: { groups: LotSuggestions['leftOut'] }): ReactElement | null {
  const { t } = useTranslation();
  if (groups.length === 0) return null;
  const titleOf = ({ reason, ids }: (typeof groups)[number]): string =>
    t(`lots.suggest.reason.${reason}.title`, { count: ids.length });
  return (
    <RowsCard>
      <Expandable
        title={t('lots.suggest.leftOut', { count: groups.reduce((sum, { ids }) => sum + ids.length, 0) })}
        subtitle={groups.map(titleOf).join(', ')}
        testID="left-out"
      >
        <Divided>
          {groups.map((group) => (
            <Expandable
              key={group.reason}
              title={titleOf(group)}
              subtitle={t(`lots.suggest.reason.${group.reason}.why`)}
              testID={`left-out-${group.reason}`}
            >
              <ItemRows filter={{ ids: group.ids }} />
            </Expandable>
          ))}
        </Divided>
      </Expandable>
    </RowsCard>
  );
}
