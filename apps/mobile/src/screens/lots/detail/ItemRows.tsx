import { listEquipment, type EquipmentFilter, type EquipmentSummary } from '@hei/register';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divided, QueryView } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { DueRow, type DueRowProps } from '../../../features/equipment/DueRow';

const ROWS_AT_A_TIME = 10;

interface Props extends Pick<DueRowProps, 'opens' | 'testID'> {
  filter: EquipmentFilter;
  /** In place of the next grade and due date. */
  badge?(summary: EquipmentSummary): ReactNode;
}

/** Some of a lot's equipment, a few rows at a time, since a lot can hold thousands. */
export function ItemRows({ filter, badge, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(listEquipment, filter);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);

  function showMore(loaded: number): void {
    if (shown + ROWS_AT_A_TIME > loaded) query.loadMore?.();
    setShown(shown + ROWS_AT_A_TIME);
  }

  return (
    <QueryView query={query}>
      {(items) => (
        <Divided>
          {items.slice(0, shown).map((summary) => (
            <DueRow key={summary.equipment.id} summary={summary} {...row}>
              {badge?.(summary)}
            </DueRow>
          ))}
          {(items.length > shown || query.loadMore) && (
            <Button variant="plain" label={t('lots.detail.showMore')} onPress={() => showMore(items.length)} />
          )}
        </Divided>
      )}
    </QueryView>
  );
}
