import { listEquipment, type EquipmentFilter, type EquipmentSummary } from '@hei/register';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Divided, DueBadge, LinkRow, QueryView, Row } from '../../../components';
import { dotted } from '../../../components/equipment/wording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

const ROWS_AT_A_TIME = 10;

interface Props {
  filter: EquipmentFilter;
  opens?: 'EquipmentDetail' | 'InspectionForm';
  /** In place of the next grade and due date. */
  badge?(summary: EquipmentSummary): ReactNode;
  testID?: string;
}

/** Some of a lot's equipment, a few rows at a time, since a lot can hold thousands. */
export function ItemRows({ filter, opens = 'EquipmentDetail', badge, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
          {items.slice(0, shown).map((summary) => {
            const { equipment, area, due } = summary;
            return (
              <LinkRow
                key={equipment.id}
                title={equipment.tagNo}
                subtitle={dotted(equipment.description, area?.name)}
                testID={testID}
                onPress={() => navigation.push(opens, { equipmentId: equipment.id })}
              >
                {badge?.(summary) ?? (
                  <Row gap="xs">
                    <DueBadge due={due} />
                    {due && <Badge label={t(`terms.grade.${due.nextGrade}`)} />}
                  </Row>
                )}
              </LinkRow>
            );
          })}
          {(items.length > shown || query.loadMore) && (
            <Button variant="plain" label={t('lots.detail.showMore')} onPress={() => showMore(items.length)} />
          )}
        </Divided>
      )}
    </QueryView>
  );
}
